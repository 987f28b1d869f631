import {StyleSheet, View} from 'react-native';
import {commonStyles} from '../styles/commonStyles';
import {colors, radii, sizes} from '../styles/theme';
import {TextPair} from './TextPair';
import {Touchable} from './Touchable';

interface SwitchRowProps {
  label: string;
  detail?: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the switch, so that it is one large target with one label. */
export function SwitchRow({label, detail, isOn, onChange}: SwitchRowProps) {
  return (
    <Touchable
      role="switch"
      label={label}
      accessibilityHint={detail}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={[commonStyles.mediaRow, styles.row]}>
      <TextPair title={label} detail={detail} />
      <View style={[styles.track, isOn && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {minHeight: sizes.control},
  track: {
    width: 50,
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.selected,
  },
  trackOn: {backgroundColor: colors.accentStart, alignItems: 'flex-end'},
  thumb: {
    width: 24,
    height: 24,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
});
