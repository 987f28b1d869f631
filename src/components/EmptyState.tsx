import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {commonStyles} from '../styles/commonStyles';
import {colors, spacing} from '../styles/theme';
import {AppText} from './AppText';
import {Button, type Action} from './Button';
import type {Icon} from './icons';

interface EmptyStateProps {
  icon: Icon;
  title: string;
  hint?: string;
  action?: Action;
  children?: ReactNode;
}

export function EmptyState({
  icon: StateIcon,
  title,
  hint,
  action,
  children,
}: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <View style={styles.icon}>
        <StateIcon size={72} color={colors.text} strokeWidth={1.1} />
      </View>
      <AppText
        variant="heading"
        aria-live="polite"
        style={commonStyles.centerText}>
        {title}
      </AppText>
      {hint !== undefined && (
        <AppText
          tone="secondary"
          style={[commonStyles.centerText, styles.hint]}>
          {hint}
        </AppText>
      )}
      {action && <Button {...action} variant="primary" style={styles.action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.lg,
  },
  icon: {opacity: 0.28, marginBottom: spacing.xs},
  hint: {maxWidth: 320},
  action: {marginTop: spacing.sm, minWidth: 160},
});
