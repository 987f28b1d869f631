import {View} from 'react-native';
import {commonStyles} from '../styles/commonStyles';
import {AppText} from './AppText';
import {IS_PICKER_WHEEL, OptionPicker} from './OptionPicker';
import {PickerField} from './PickerField';
import type {NumberInputProps} from './Stepper';
import {ValueTile} from './ValueTile';

export function NumberWheel({values, ...inputProps}: NumberInputProps) {
  const {label, value} = inputProps;
  const options = values.map(option => ({
    value: option,
    label: String(option),
  }));

  return (
    <View style={commonStyles.fill}>
      {IS_PICKER_WHEEL ? (
        <>
          <AppText tone="secondary" style={commonStyles.centerText}>
            {label}
          </AppText>
          <OptionPicker {...inputProps} options={options} />
        </>
      ) : (
        <PickerField {...inputProps} options={options}>
          <ValueTile isEditable caption={label} value={value} />
        </PickerField>
      )}
    </View>
  );
}
