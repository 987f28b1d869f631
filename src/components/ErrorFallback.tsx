import {StyleSheet, View} from 'react-native';
import {colors, spacing} from '../styles/theme';
import type {Action} from './Button';
import {EmptyState} from './EmptyState';
import {DangerTriangleIcon} from './icons';

/** Replaces a screen that threw, or the whole app if it could not start. */
export function ErrorFallback({action}: {action: Action}) {
  return (
    <View style={styles.container}>
      <EmptyState
        icon={DangerTriangleIcon}
        title="Something went wrong"
        hint="Your subtitles and settings haven’t been changed."
        action={action}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1, padding: spacing.md, backgroundColor: colors.page},
});
