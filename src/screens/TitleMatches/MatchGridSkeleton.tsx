import range from 'lodash/range';
import {StyleSheet, View} from 'react-native';
import {Skeleton} from '../../components/Skeleton';
import {commonStyles} from '../../styles/commonStyles';
import {spacing} from '../../styles/theme';
import {gridStyles, useGridLayout} from './useGridLayout';

const ROW_COUNT = 2;

export function MatchGridSkeleton({width}: {width: number}) {
  const {columnCount, cardWidth} = useGridLayout(width);
  return (
    <View accessible role="progressbar" aria-label="Loading titles">
      <Skeleton style={styles.heading} />
      {range(ROW_COUNT).map(rowIndex => (
        <View key={rowIndex} style={gridStyles.row}>
          {range(columnCount).map(columnIndex => (
            <View
              key={columnIndex}
              style={[commonStyles.stack, {width: cardWidth}]}>
              <Skeleton style={styles.poster} />
              <Skeleton style={styles.name} />
              <Skeleton style={styles.detail} />
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {width: 120, height: 16, marginVertical: 14},
  poster: {aspectRatio: 2 / 3},
  name: {width: '80%', height: 14},
  detail: {width: '55%', height: 12, marginBottom: spacing.sm},
});
