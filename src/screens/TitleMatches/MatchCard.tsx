import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {Poster} from '../../components/Poster';
import {Touchable} from '../../components/Touchable';
import {useRecords} from '../../hooks/useRecords';
import {spacing} from '../../styles/theme';
import {formatEpisode, joinDetails, KIND_NAMES} from '../../text/format';
import type {TitleRef} from '../../types/title';

interface MatchCardProps {
  title: TitleRef;
  width: number;
  onPress(): void;
}

export function MatchCard({title, width, onPress}: MatchCardProps) {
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
    <Touchable
      testID="title-match"
      label={joinDetails(title.name, detail, activity)}
      onPress={onPress}
      style={[styles.card, {width}]}>
      <Poster title={title} width={width} />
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
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {gap: 2, paddingBottom: spacing.sm},
  name: {marginTop: spacing.xs},
});
