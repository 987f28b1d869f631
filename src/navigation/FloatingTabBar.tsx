import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../components/AppText';
import {Gradient} from '../components/Gradient';
import {Touchable} from '../components/Touchable';
import {useTabBarLayout} from '../components/useTabBarLayout';
import {useIsKeyboardVisible} from '../hooks/useIsKeyboardVisible';
import {commonStyles} from '../styles/commonStyles';
import {colors, sizes, spacing} from '../styles/theme';
import {TABS} from './tabs';

export function FloatingTabBar({state, navigation}: BottomTabBarProps) {
  const {isCompact, height, bottom} = useTabBarLayout();
  const isKeyboardVisible = useIsKeyboardVisible();

  function selectTab(index: number) {
    const route = state.routes[index];
    if (route) {
      // The focused tab's stack handles this event by returning to its first screen.
      navigation.emit({
        type: 'tabPress',
        target: route.key,
        canPreventDefault: true,
      });
      navigation.navigate(route.name);
    }
  }

  if (isKeyboardVisible) {
    return null;
  }
  return (
    <View style={[styles.container, {paddingBottom: bottom}]}>
      <View
        style={[
          StyleSheet.absoluteFill,
          styles.fade,
          {borderBottomWidth: bottom},
        ]}>
        <Gradient
          direction="down"
          startColor={colors.page}
          startOpacity={0}
          endColor={colors.page}
        />
      </View>
      <View role="tablist" style={[commonStyles.pill, styles.bar, {height}]}>
        {TABS.map(({screen, icon, activeIcon}, index) => {
          const isSelected = index === state.index;
          const TabIcon = isSelected ? activeIcon : icon;
          const tone = isSelected ? 'text' : 'secondary';
          return (
            <Touchable
              key={screen}
              role="tab"
              label={screen}
              aria-selected={isSelected}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={screen}
              onPress={() => selectTab(index)}
              style={[styles.tab, isCompact && commonStyles.row]}>
              <TabIcon size={22} color={colors[tone]} />
              <AppText variant="badge" tone={tone} allowFontScaling={false}>
                {screen}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  fade: {borderColor: colors.page, pointerEvents: 'none'},
  bar: {
    width: '100%',
    maxWidth: sizes.maxOverlayWidth,
    flexDirection: 'row',
    paddingHorizontal: spacing.sm,
    backgroundColor: colors.overlay,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
});
