import {StyleSheet} from 'react-native';
import {commonStyles} from '../styles/commonStyles';
import {colors, sizes, type TextTone} from '../styles/theme';
import type {Icon} from './icons';
import {Touchable, type TouchableProps} from './Touchable';

interface IconButtonProps extends TouchableProps {
  icon: Icon;
  tone?: TextTone;
  /** Omits the glass background, for use inside another control. */
  isPlain?: boolean;
}

export function IconButton({
  icon: ButtonIcon,
  tone = 'text',
  isPlain = false,
  ...touchableProps
}: IconButtonProps) {
  return (
    <Touchable
      {...touchableProps}
      style={[!isPlain && commonStyles.pill, styles.button]}>
      <ButtonIcon size={sizes.icon} color={colors[tone]} strokeWidth={1.8} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
