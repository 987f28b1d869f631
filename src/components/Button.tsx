import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {commonStyles} from '../styles/commonStyles';
import {colors, radii, sizes, spacing} from '../styles/theme';
import {AppText} from './AppText';
import {Gradient} from './Gradient';
import type {Icon} from './icons';
import {Touchable, type TouchableProps} from './Touchable';

export interface Action {
  label: string;
  onPress(): void;
}

interface ButtonProps extends Action, Pick<TouchableProps, 'style'> {
  /** `primary` marks the one main action of a screen; `confirm` that of a sheet. */
  variant?: 'primary' | 'confirm' | 'danger' | 'quiet';
  icon?: Icon;
  isBusy?: boolean;
  disabled?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'quiet',
  icon: ButtonIcon,
  isBusy = false,
  disabled = false,
  style,
}: ButtonProps) {
  const tone = variant === 'quiet' ? 'text' : 'page';
  return (
    <Touchable
      label={label}
      onPress={isBusy ? undefined : onPress}
      disabled={disabled}
      aria-busy={isBusy}
      style={[styles[variant], styles.button, style]}>
      {variant === 'primary' && <Gradient />}
      <View style={commonStyles.row}>
        {isBusy ? (
          <ActivityIndicator aria-hidden color={colors[tone]} />
        ) : (
          ButtonIcon && (
            <ButtonIcon
              size={sizes.icon}
              color={colors[tone]}
              strokeWidth={2}
            />
          )
        )}
        <AppText
          variant="heading"
          tone={tone}
          style={[commonStyles.shrink, commonStyles.centerText]}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    maxWidth: '100%',
    paddingHorizontal: 20,
    paddingVertical: spacing.sm,
    borderRadius: radii.xl,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  primary: {backgroundColor: colors.accentStart},
  confirm: {backgroundColor: colors.text},
  danger: {backgroundColor: colors.error},
  quiet: commonStyles.pill,
});
