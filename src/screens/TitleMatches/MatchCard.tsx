import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Poster} from '../../components/Poster';
import {TouchableCard} from '../../components/Touchable';
import {useRecords} from '../../hooks/useRecords';
import {colors, radii, spacing} from '../../styles/theme';
import {formatEpisode, joinDetails, KIND_NAMES} from '../../text/format';
import type {TitleRef} from '../../types/title';

interface MatchCardProps {
  title: TitleRef;
  width: number;
  /** True when another match has the same name. The poster then carries the year. */
  hasDuplicateName: boolean;
  onPress(): void;
}

export function MatchCard({
  title,
  width,
  hasDuplicateName,
  onPress,
}: MatchCardProps) {
  const hasTitleId = (record: {titleId: string}) => record.titleId === title.id;
  const fileCount = useRecords(stores => stores.files).filter(
    hasTitleId,
  ).length;
  const lastEpisode = formatEpisode(
    useRecords(stores => stores.recents).find(hasTitleId),
  );
  const detail = joinDetails(title.year, KIND_NAMES[title.kind]);
  const activity = joinDetails(
    lastEpisode && `Left off at ${lastEpisode}`,
    fileCount > 0 && `${fileCount} in Library`,
  );

  return (
    <TouchableCard
      testID="title-match"

      onPress={onPress}
      style={[styles.card, {width}]}>
      <Poster title={title} width={width} />
      {hasDuplicateName && (
        <View aria-hidden style={styles.yearTag}>
          <AppText variant="label" tone="page">
            {title.year ?? KIND_NAMES[title.kind]}
          </AppText>
        </View>
      )}
      <AppText variant="label" style={styles.name}>
        {title.name}
      </AppText>
      <AppText variant="caption" tone="secondary">
        {detail}
      </AppText>
      {activity !== '' && (
        <AppText variant="badge" tone="success">
          {activity}
        </AppText>
      )}
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: {gap: 2, paddingBottom: spacing.sm},
  yearTag: {
    position: 'absolute',
    top: 6,
    left: 6,
    paddingHorizontal: spacing.sm,
    paddingVertical: 1,
    borderRadius: radii.sm,
    backgroundColor: colors.text,
  },
  name: {marginTop: spacing.xs},
});
