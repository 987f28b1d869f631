import {useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {sizes, spacing} from '../styles/theme';

const MIN_REGULAR_HEIGHT = 500;

/**
 * Geometry of the floating tab bar. `inset` is the distance from its top to the
 * bottom of the window. Content needs `clearance` below it to scroll clear.
 */
export function useTabBarLayout() {
  const insets = useSafeAreaInsets();
  const isCompact = useWindowDimensions().height < MIN_REGULAR_HEIGHT;
  const height = isCompact ? sizes.touchTarget + 2 : sizes.tabBar;
  const bottom = Math.max(
    insets.bottom + spacing.xs,
    isCompact ? spacing.sm : spacing.lg,
  );
  const inset = bottom + height;
  return {isCompact, height, bottom, inset, clearance: inset + spacing.md};
}
