import type {ReactNode} from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  StyleSheet,
  TouchableWithoutFeedback,
  View,
} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {commonStyles} from '../styles/commonStyles';
import {colors, radii, sizes, spacing} from '../styles/theme';
import {HeaderText} from './HeaderText';
import {IconButton} from './IconButton';
import {CloseIcon} from './icons';

interface SheetProps {
  title: string;
  detail?: string;
  onClose(): void;
  /** Content that can overflow must be a scroll view. */
  children: ReactNode;
  footer?: ReactNode;
}

/** A modal bottom sheet that is open while it is mounted. */
export function Sheet({title, detail, onClose, children, footer}: SheetProps) {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const margins = {
    marginTop: insets.top + spacing.sm,
    marginBottom: insets.bottom + spacing.sm,
  };

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={isMotionReduced ? 'none' : 'fade'}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}>
      <TouchableWithoutFeedback
        accessible={false}
        focusable={false}
        onPress={onClose}>
        <View style={[StyleSheet.absoluteFill, styles.scrim]} />
      </TouchableWithoutFeedback>
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <View
          onAccessibilityEscape={onClose}
          style={[commonStyles.card, styles.sheet, margins]}>
          <View style={commonStyles.row}>
            <HeaderText title={title} detail={detail} />
            <IconButton label="Close" icon={CloseIcon} onPress={onClose} />
          </View>
          {children}
          {footer && <View style={commonStyles.wrapRow}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {backgroundColor: colors.scrim},
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.sm,
    pointerEvents: 'box-none',
  },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.maxOverlayWidth,
    gap: 12,
    borderRadius: radii.xl,
    backgroundColor: colors.sheet,
  },
});
