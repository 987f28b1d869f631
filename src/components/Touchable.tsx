import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** Accessible name. */
  label: string;
  /** Offered to screen readers as the alternative to a gesture. */
  secondaryAction?: {label: string; onActivate(): void};
  style?: StyleProp<ViewStyle>;
}

export function Touchable({
  label,
  secondaryAction,
  role = 'button',
  style,
  ...pressableProps
}: TouchableProps) {
  return (
    <Pressable
      {...pressableProps}
      role={role}
      aria-label={label}
      accessibilityActions={
        secondaryAction && [{name: 'secondary', label: secondaryAction.label}]
      }
      onAccessibilityAction={secondaryAction?.onActivate}
      style={({pressed}) => [
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: {opacity: 0.65},
  disabled: {opacity: 0.45},
});
