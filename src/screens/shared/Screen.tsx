import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Glow} from '../../components/Glow';
import {CloudCrossIcon} from '../../components/icons';
import {Notice} from '../../components/Notice';
import {useNetwork} from '../../hooks/useNetwork';
import {commonStyles} from '../../styles/commonStyles';
import {colors, sizes, spacing} from '../../styles/theme';

interface ScreenLayoutProps {
  /** Stays in view above the scrolling `children`. */
  header: ReactNode;
  glowHue?: number;
  /** Shows the offline banner while there is no connection. */
  needsNetwork?: boolean;
  children: ReactNode;
}

export function Screen({
  header,
  glowHue,
  needsNetwork = false,
  children,
}: ScreenLayoutProps) {
  const {top, left, right} = useSafeAreaInsets();
  const {isOnline} = useNetwork();
  return (
    <View
      style={[
        styles.screen,
        {paddingTop: top, paddingLeft: left, paddingRight: right},
      ]}>
      <Glow hue={glowHue} />
      <View style={styles.column}>
        <View style={[commonStyles.gutter, commonStyles.stack, styles.header]}>
          {header}
          {needsNetwork && !isOnline && (
            <Notice
              tone="warning"
              icon={CloudCrossIcon}
              message="You’re offline. Search and downloads need a connection."
            />
          )}
        </View>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, alignItems: 'center', backgroundColor: colors.page},
  column: {flex: 1, width: '100%', maxWidth: sizes.maxContentWidth},
  header: {paddingTop: spacing.md, paddingBottom: spacing.sm},
});
