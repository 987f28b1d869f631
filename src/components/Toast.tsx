import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import Toast, {type ToastConfigParams} from 'react-native-toast-message';
import {getUserMessage} from '../services/errors';
import {commonStyles} from '../styles/commonStyles';
import {colors, sizes, spacing} from '../styles/theme';
import {AppText} from './AppText';
import type {Action} from './Button';
import {CheckCircleBoldIcon, DangerTriangleIcon} from './icons';
import {TextButton} from './TextButton';
import {useTabBarLayout} from './useTabBarLayout';

const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 6000;

type ToastParams = ToastConfigParams<{action?: Action}>;

export function showToast(message: string, action?: Action): void {
  displayToast('success', message, action);
}

export function showFailureToast(message: string): void {
  displayToast('error', message);
}

export function showErrorToast(error: unknown): void {
  showFailureToast(getUserMessage(error));
}

function displayToast(
  type: 'success' | 'error',
  message: string,
  action?: Action,
) {
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({
    type,
    text1: message,
    props: {action},
    visibilityTime:
      action || type === 'error' ? LONG_DURATION_MS : SHORT_DURATION_MS,
  });
}

function renderToast({type, text1, isVisible, hide, props}: ToastParams) {
  // The library keeps a hidden toast mounted, where screen readers would find it.
  if (!isVisible) {
    return null;
  }
  const {action} = props;
  return (
    <View style={[commonStyles.card, commonStyles.row, styles.toast]}>
      {type === 'error' ? (
        <DangerTriangleIcon size={sizes.icon} color={colors.error} />
      ) : (
        <CheckCircleBoldIcon size={sizes.icon} color={colors.success} />
      )}
      <AppText variant="control" style={styles.message}>
        {text1}
      </AppText>
      {action && (
        <TextButton
          label={action.label}
          tone="info"
          onPress={() => {
            hide();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

const TOAST_CONFIG = {success: renderToast, error: renderToast};

/** Clips toasts at the tab bar, so that one sliding in does not intercept a press on a tab. */
export function ToastHost() {
  const {inset: tabBarInset} = useTabBarLayout();
  return (
    <View style={[StyleSheet.absoluteFill, styles.host, {bottom: tabBarInset}]}>
      <Toast
        config={TOAST_CONFIG}
        position="bottom"
        bottomOffset={spacing.md}
        keyboardOffset={spacing.md - tabBarInset}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  host: {overflow: 'hidden', pointerEvents: 'box-none'},
  toast: {
    width: '90%',
    maxWidth: sizes.maxOverlayWidth,
    paddingVertical: spacing.xs,
    backgroundColor: colors.overlay,
  },
  message: {flex: 1, paddingVertical: 12},
});
