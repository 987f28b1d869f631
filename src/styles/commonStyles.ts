import {StyleSheet} from 'react-native';
import {colors, radii, sizes, spacing} from './theme';

const glass = {
  backgroundColor: colors.glass,
  borderColor: colors.glassBorder,
  borderWidth: 1,
  borderBottomWidth: 0,
};

export const commonStyles = StyleSheet.create({
  fill: {flex: 1},
  grow: {flexGrow: 1},
  shrink: {flexShrink: 1},
  /** Shares a row equally. Unlike `fill`, it keeps its content height in a column. */
  equalWidth: {width: '100%', flexShrink: 1},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  mediaRow: {flexDirection: 'row', alignItems: 'center', gap: 12},
  wrapRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  stack: {gap: spacing.sm},
  gutter: {paddingHorizontal: spacing.md},
  centerText: {textAlign: 'center'},
  tabularNumbers: {fontVariant: ['tabular-nums']},
  pill: {...glass, borderRadius: radii.pill, minHeight: sizes.touchTarget},
  card: {...glass, borderRadius: radii.lg, padding: spacing.md},
  mediaCard: {...glass, borderRadius: radii.lg, padding: 10},
  selected: {
    backgroundColor: colors.selected,
    borderColor: colors.selectedBorder,
  },
});
