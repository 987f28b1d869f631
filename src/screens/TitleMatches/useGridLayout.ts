import clamp from 'lodash/clamp';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {spacing} from '../../styles/theme';

const COLUMN_GAP = 10;
const MIN_CARD_WIDTH = 100;
const MAX_COLUMN_COUNT = 5;

/** Larger text gets fewer, wider columns. */
export function useGridLayout(width: number) {
  const {fontScale} = useWindowDimensions();
  const rowWidth = width - 2 * spacing.md + COLUMN_GAP;
  const minColumnWidth = MIN_CARD_WIDTH * Math.max(1, fontScale) + COLUMN_GAP;
  const columnCount = clamp(
    Math.floor(rowWidth / minColumnWidth),
    2,
    MAX_COLUMN_COUNT,
  );
  return {columnCount, cardWidth: rowWidth / columnCount - COLUMN_GAP};
}

export const gridStyles = StyleSheet.create({
  row: {flexDirection: 'row', gap: COLUMN_GAP, paddingBottom: spacing.sm},
});
