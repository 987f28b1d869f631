import {StyleSheet, Text, type TextProps} from 'react-native';
import {colors, typography, type TextTone} from '../styles/theme';

interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  tone?: TextTone;
}

export function AppText({
  variant = 'body',
  tone = 'text',
  style,
  ...textProps
}: AppTextProps) {
  return (
    <Text
      {...textProps}
      style={[styles.text, typography[variant], {color: colors[tone]}, style]}
    />
  );
}

const styles = StyleSheet.create({
  // The default, 'auto', would right-align a Hebrew name inside the English layout.
  text: {textAlign: 'left'},
});
