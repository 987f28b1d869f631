import compact from 'lodash/compact';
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
  const badgeLabels = compact([
    result.format.toUpperCase(),
    hearingImpaired && 'HI',
    forced && 'Forced',
  ]);
  const summary = joinDetails(
    getLanguageName(getLanguageTag(result)),
    formatShortEpisode(result),
  );

  return (
    <Touchable
      testID="subtitle-row"
      label={joinDetails(
        matchesVideo && VIDEO_MATCH_LABEL,
        release,
        summary,
        ...badgeLabels,
        SOURCE_NAMES[sourceId],
        downloads !== undefined && `${formatCompactCount(downloads)} downloads`,
        hearingImpaired && 'for the hearing impaired',
      )}
      onPress={onPress}
      style={[commonStyles.card, styles.row]}>
      {matchesVideo && (
        <View style={[commonStyles.row, styles.iconLabel]}>
          <CheckCircleBoldIcon size={sizes.smallIcon} color={colors.success} />
          <AppText variant="label" tone="success">
            {VIDEO_MATCH_LABEL}
          </AppText>
        </View>
      )}
      <AppText variant="label">{release}</AppText>
      <View style={commonStyles.row}>
        <View style={[commonStyles.wrapRow, styles.badges]}>
          <AppText>{summary}</AppText>
          {badgeLabels.map(label => (
            <Badge key={label} label={label} />
          ))}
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
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {gap: spacing.sm, paddingVertical: 14},
  badges: {flex: 1, gap: 6},
  iconLabel: {gap: spacing.xs},
});
