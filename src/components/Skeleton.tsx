import range from 'lodash/range';
import {useEffect} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {commonStyles} from '../styles/commonStyles';
import {colors, radii} from '../styles/theme';

const SHIMMER_DURATION_MS = 1500;
const ROW_COUNT = 5;

/** A loading placeholder. Reanimated skips the shimmer when reduced motion is on. */
export function Skeleton({style}: {style: StyleProp<ViewStyle>}) {
  const offsetPercent = useSharedValue(-100);
  useEffect(() => {
    offsetPercent.set(
      withRepeat(withTiming(250, {duration: SHIMMER_DURATION_MS}), -1),
    );
  }, [offsetPercent]);
  const shimmerStyle = useAnimatedStyle(() => ({
    transform: [{translateX: `${offsetPercent.get()}%`}],
  }));

  return (
    <View style={[styles.skeleton, style]}>
      <Animated.View style={[styles.shimmer, shimmerStyle]} />
    </View>
  );
}

export function SkeletonRows({label}: {label: string}) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      style={commonStyles.stack}>
      {range(ROW_COUNT).map(index => (
        <Skeleton key={index} style={styles.row} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: {
    backgroundColor: colors.glass,
    borderRadius: radii.md,
    overflow: 'hidden',
  },
  row: {height: 78, borderRadius: radii.lg},
  shimmer: {flex: 1, width: '40%', backgroundColor: colors.glass, opacity: 0.4},
});
