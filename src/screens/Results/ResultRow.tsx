import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Badge, SourceBadge} from '../../components/Badge';
import {
  CheckCircleBoldIcon,
  DownloadMinimalisticIcon,
} from '../../components/icons';
import {Touchable} from '../../components/Touchable';
import {getLanguageName, getLanguageTag} from '../../languages/languages';
import {commonStyles} from '../../styles/commonStyles';
import {colors, sizes, spacing} from '../../styles/theme';
import {
  formatCompactCount,
  formatCount,
  formatShortEpisode,
  joinDetails,
  SOURCE_NAMES,
} from '../../text/format';
import type {SubtitleResult} from '../../types/subtitle';

const VIDEO_MATCH_LABEL = 'Matches your video';

interface ResultRowProps {
  result: SubtitleResult;
  matchesVideo: boolean;
  onPress(): void;
}

export function ResultRow({result, matchesVideo, onPress}: ResultRowProps) {
  const {release, sourceId, downloads, hearingImpaired, forced} = result;
  const format = result.format.toUpperCase();
  const summary = joinDetails(
    getLanguageName(getLanguageTag(result)),
    formatShortEpisode(result),
  );

  return (
    <Touchable
      testID="subtitle-row"
      label={joinDetails(
        release,
        summary,
        format,
        SOURCE_NAMES[sourceId],
        hearingImpaired && 'Hearing impaired',
        forced && 'Forced',
        matchesVideo && VIDEO_MATCH_LABEL,
        downloads !== undefined && formatCount(downloads, 'download'),
      )}
      onPress={onPress}
      style={[commonStyles.card, styles.row]}>
      <AppText variant="label">{release}</AppText>
      <View style={commonStyles.row}>
        <View style={[commonStyles.wrapRow, styles.badges]}>
          <AppText>{summary}</AppText>
          <Badge label={format} />
          {hearingImpaired && <Badge label="HI" />}
          {forced && <Badge label="Forced" />}
          <SourceBadge sourceId={sourceId} />
        </View>
        {downloads !== undefined && (
          <View style={[commonStyles.row, styles.iconLabel]}>
            <DownloadMinimalisticIcon
              size={sizes.smallIcon}
              color={colors.secondary}
            />
            <AppText variant="caption" tone="secondary">
              {formatCompactCount(downloads)}
            </AppText>
          </View>
        )}
      </View>
      {matchesVideo && (
        <View style={[commonStyles.row, styles.iconLabel]}>
          <CheckCircleBoldIcon size={sizes.smallIcon} color={colors.success} />
          <AppText variant="label" tone="success">
            {VIDEO_MATCH_LABEL}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {gap: spacing.sm, paddingVertical: 14},
  badges: {flex: 1, gap: 6},
  iconLabel: {gap: spacing.xs},
});
