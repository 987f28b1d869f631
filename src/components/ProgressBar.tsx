import {StyleSheet, View} from 'react-native';
import {colors, radii} from '../styles/theme';
import {Gradient} from './Gradient';

export function ProgressBar({
  label,
  percent,
}: {
  label: string;
  percent: number;
}) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, styles.track]}>
      <View style={[styles.bar, {width: `${percent}%`}]}>
        <Gradient />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {height: 10, borderRadius: radii.pill, overflow: 'hidden'},
  track: {backgroundColor: colors.glassBorder},
});
