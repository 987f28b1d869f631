import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

export interface TouchableCardProps extends Omit<PressableProps, 'style'> {
  /** Offered to screen readers as the alternative to a gesture. */
  secondaryAction?: {label: string; onActivate(): void};
  style?: StyleProp<ViewStyle>;
}

export interface TouchableProps extends TouchableCardProps {
  /** Accessible name. It must contain the visible text, so that voice control finds it. */
  label: string;
}

export function Touchable({label, ...props}: TouchableProps) {
  return <TouchableCard {...props} aria-label={label} />;
}

/** A pressable whose accessible name is the text that it contains. */
export function TouchableCard({
  secondaryAction,
  role = 'button',
  style,
  ...pressableProps
}: TouchableCardProps) {
  return (
    <Pressable
      {...pressableProps}
      role={role}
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
