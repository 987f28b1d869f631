import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {commonStyles} from '../styles/commonStyles';
import {AppText} from './AppText';
import {IconButton} from './IconButton';
import {AddIcon, MinusIcon} from './icons';

const MIN_WIDTH = 138;

export interface NumberInputProps {
  label: string;
  value: number;
  /** The selectable values in ascending order, including `value`. */
  values: readonly number[];
  onChange(value: number): void;
}

export function Stepper({label, value, values, onChange}: NumberInputProps) {
  const {fontScale} = useWindowDimensions();

  function getStepProps(offset: number) {
    const target = values[values.indexOf(value) + offset];
    return target === undefined
      ? {disabled: true}
      : {onPress: () => onChange(target)};
  }

  return (
    <View
      style={[
        commonStyles.pill,
        styles.stepper,
        {flexBasis: MIN_WIDTH * fontScale},
      ]}>
      <IconButton
        isPlain
        label={`Decrease ${label.toLowerCase()}`}
        icon={MinusIcon}
        {...getStepProps(-1)}
      />
      <AppText
        variant="caption"
        tone="secondary"
        aria-live="polite"
        style={[commonStyles.fill, commonStyles.centerText]}>
        {label} <AppText variant="heading">{value}</AppText>
      </AppText>
      <IconButton
        isPlain
        label={`Increase ${label.toLowerCase()}`}
        icon={AddIcon}
        {...getStepProps(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
  },
});
