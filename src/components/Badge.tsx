import {StyleSheet, View} from 'react-native';
import {colors, getToneFill, radii, type StatusTone} from '../styles/theme';
import {SOURCE_NAMES} from '../text/format';
import type {SourceId} from '../types/subtitle';
import {AppText} from './AppText';

const SOURCE_TONES: Record<SourceId, StatusTone> = {
  general1: 'info',
  general2: 'success',
  hebrew: 'warning',
};

export function Badge({label, tone}: {label: string; tone?: StatusTone}) {
  const backgroundColor = tone ? getToneFill(tone) : colors.glassBorder;
  return (
    <View style={[styles.badge, {backgroundColor}]}>
      <AppText variant="badge" tone={tone}>
        {label}
      </AppText>
    </View>
  );
}

export function SourceBadge({sourceId}: {sourceId: SourceId}) {
  return <Badge label={SOURCE_NAMES[sourceId]} tone={SOURCE_TONES[sourceId]} />;
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    borderRadius: radii.sm,
    paddingHorizontal: 7,
    paddingVertical: 3,
  },
});
