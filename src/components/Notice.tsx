import {StyleSheet, View} from 'react-native';
import {commonStyles} from '../styles/commonStyles';
import {colors, getToneFill, radii, sizes, spacing} from '../styles/theme';
import {AppText} from './AppText';
import type {Action} from './Button';
import {DangerTriangleIcon, InfoCircleIcon, type Icon} from './icons';
import {TextButton} from './TextButton';

interface NoticeProps {
  tone: 'info' | 'warning' | 'error';
  message: string;
  icon?: Icon;
  action?: Action & {disabled?: boolean};
}

export function Notice({tone, message, icon, action}: NoticeProps) {
  const NoticeIcon =
    icon ?? (tone === 'info' ? InfoCircleIcon : DangerTriangleIcon);
  return (
    <View
      style={[
        commonStyles.row,
        styles.notice,
        {backgroundColor: getToneFill(tone)},
      ]}>
      <NoticeIcon size={sizes.icon} color={colors[tone]} />
      <AppText aria-live="polite" tone={tone} style={styles.message}>
        {message}
      </AppText>
      {action && <TextButton {...action} tone={tone} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {borderRadius: radii.md, paddingLeft: 12, paddingRight: spacing.sm},
  message: {flex: 1, paddingVertical: 12},
});
