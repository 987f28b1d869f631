import {StyleSheet, View} from 'react-native';
import {colors, radii, sizes} from '../styles/theme';
import {CheckIcon} from './icons';

/** Has the same size in both states, so toggling it moves nothing. */
export function CheckMark({isChecked}: {isChecked: boolean}) {
  return (
    <View style={[styles.circle, isChecked && styles.checked]}>
      {isChecked && <CheckIcon size={14} color={colors.page} strokeWidth={3} />}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: sizes.icon,
    height: sizes.icon,
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: colors.selectedBorder,
    alignItems: 'center',
    justifyContent: 'center',
  },
  checked: {backgroundColor: colors.text, borderColor: colors.text},
});
