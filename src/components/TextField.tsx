import {useRef, useState, type ComponentRef} from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  TextInput,
  View,
  type TextInputProps,
} from 'react-native';
import {commonStyles} from '../styles/commonStyles';
import {colors, fonts, sizes, spacing, typography} from '../styles/theme';
import {IconButton} from './IconButton';
import {CloseCircleBoldIcon, MagnifierIcon, type Icon} from './icons';

interface TextFieldProps extends TextInputProps {
  label: string;
  value: string;
  onChangeText(text: string): void;
  icon?: Icon;
  isBusy?: boolean;
}

export function TextField({
  label,
  icon: FieldIcon = MagnifierIcon,
  isBusy = false,
  editable = true,
  ...inputProps
}: TextFieldProps) {
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
  const [isFocused, setIsFocused] = useState(false);

  function clearText() {
    inputProps.onChangeText('');
    inputRef.current?.focus();
  }

  return (
    <View
      style={[
        commonStyles.pill,
        commonStyles.row,
        styles.field,
        isFocused && styles.focused,
        !editable && styles.disabled,
      ]}>
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors.secondary} />
      ) : (
        <FieldIcon size={sizes.icon} color={colors.secondary} />
      )}
      <TextInput
        ref={inputRef}
        aria-label={label}
        aria-disabled={!editable}
        placeholder={label}
        placeholderTextColor={colors.secondary}
        selectionColor={colors.accentStart}
        keyboardAppearance="dark"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        readOnly={!editable}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
        {...inputProps}
      />
      {editable && inputProps.value !== '' && (
        <IconButton
          isPlain
          label="Clear text"
          icon={CloseCircleBoldIcon}
          tone="secondary"
          onPress={clearText}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {paddingLeft: spacing.md, paddingRight: spacing.xs},
  focused: {borderColor: colors.selectedBorder},
  disabled: {opacity: 0.45},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control,
    padding: 0,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: typography.large.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
