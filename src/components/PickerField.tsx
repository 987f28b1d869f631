import {useState, type ReactNode} from 'react';
import {Platform, StyleSheet, View} from 'react-native';
import {commonStyles} from '../styles/commonStyles';
import {Button} from './Button';
import {
  IS_PICKER_WHEEL,
  OptionPicker,
  type OptionPickerProps,
} from './OptionPicker';
import {Sheet} from './Sheet';
import {Touchable} from './Touchable';

/** Makes `children` open the platform's picker when pressed. */
export function PickerField<Value extends string | number>({
  children,
  ...pickerProps
}: OptionPickerProps<Value> & {children: ReactNode}) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  if (!IS_PICKER_WHEEL) {
    return (
      <View style={commonStyles.equalWidth}>
        <View aria-hidden style={commonStyles.grow}>
          {children}
        </View>
        <OptionPicker {...pickerProps} style={styles.transparentOverlay} />
      </View>
    );
  }

  const {label, options, value, disabled} = pickerProps;
  const closeSheet = () => setIsSheetOpen(false);
  return (
    <>
      <Touchable
        label={label}
        aria-valuetext={options.find(option => option.value === value)?.label}
        disabled={disabled}
        onPress={() => setIsSheetOpen(true)}
        style={commonStyles.equalWidth}>
        {children}
      </Touchable>
      {isSheetOpen && (
        <Sheet title={label} onClose={closeSheet}>
          <OptionPicker {...pickerProps} />
          <Button label="Done" variant="confirm" onPress={closeSheet} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  transparentOverlay: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    // TalkBack skips a view whose opacity is 0.
    opacity: Platform.OS === 'android' ? 0.01 : 0,
  },
});
