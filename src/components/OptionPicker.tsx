import {Picker} from '@react-native-picker/picker';
import {
  Platform,
  StyleSheet,
  type StyleProp,
  type TextStyle,
} from 'react-native';
import {colors, fonts} from '../styles/theme';
import type {Option} from './SegmentedControl';

/** The picker is an inline wheel on iOS. Elsewhere it is a field that opens a list. */
export const IS_PICKER_WHEEL = Platform.OS === 'ios';

export interface OptionPickerProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
  disabled?: boolean;
}

export function OptionPicker<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  disabled = false,
  style,
}: OptionPickerProps<Value> & {style?: StyleProp<TextStyle>}) {
  function selectIndex(index: number) {
    const option = options[index];
    if (option) {
      onChange(option.value);
    }
  }

  return (
    <Picker
      accessibilityLabel={label}
      prompt={label}
      enabled={!disabled}
      selectedValue={value}
      onValueChange={(_value, index) => selectIndex(index)}
      itemStyle={styles.item}
      style={[styles.picker, style]}>
      {options.map(option => (
        <Picker.Item key={option.value} {...option} />
      ))}
    </Picker>
  );
}

const styles = StyleSheet.create({
  picker: {color: colors.text, backgroundColor: colors.sheet},
  item: {color: colors.text, fontFamily: fonts.medium},
});
