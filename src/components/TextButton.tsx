import {StyleSheet} from 'react-native';
import {sizes, spacing, type TextTone} from '../styles/theme';
import {AppText} from './AppText';
import {Touchable, type TouchableProps} from './Touchable';

interface TextButtonProps extends TouchableProps {
  /** Visible text, when it is shorter than the accessible `label`. */
  text?: string;
  tone?: TextTone;
}

export function TextButton({text, tone, ...touchableProps}: TextButtonProps) {
  return (
    <Touchable {...touchableProps} style={styles.button}>
      <AppText variant="label" tone={tone}>
        {text ?? touchableProps.label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
