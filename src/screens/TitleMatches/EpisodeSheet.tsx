import {useState} from 'react';
import {ScrollView} from 'react-native';
import {Button} from '../../components/Button';
import {HistoryIcon} from '../../components/icons';
import {NumberWheel} from '../../components/NumberWheel';
import {Sheet} from '../../components/Sheet';
import {useRecords} from '../../hooks/useRecords';
import {useSeasons} from '../../hooks/useSeasons';
import {getEpisodeRef} from '../../search/episodes';
import {commonStyles} from '../../styles/commonStyles';
import {
  formatCount,
  formatEpisode,
  joinDetails,
  KIND_NAMES,
} from '../../text/format';
import type {EpisodeRef, TitleRef} from '../../types/title';
import {EpisodeInputs} from '../shared/EpisodeInputs';

interface EpisodeSheetProps {
  show: TitleRef;
  preset: Partial<EpisodeRef>;
  onConfirm(episode: EpisodeRef): void;
  onClose(): void;
}

export function EpisodeSheet({
  show,
  preset,
  onConfirm,
  onClose,
}: EpisodeSheetProps) {
  const [episode, setEpisode] = useState({
    season: preset.season ?? 1,
    episode: preset.episode ?? 1,
  });
  const seasonCount = useSeasons(show)?.filter(({season}) => season > 0).length;
  const lastEpisode = getEpisodeRef(
    useRecords(stores => stores.recents).find(
      recent => recent.titleId === show.id,
    ),
  );

  return (
    <Sheet
      title={show.name}
      detail={joinDetails(
        show.year,
        KIND_NAMES.show,
        seasonCount && formatCount(seasonCount, 'season'),
      )}
      onClose={onClose}
      footer={
        <Button
          label="Find subtitles"
          variant="confirm"
          onPress={() => onConfirm(episode)}
          style={commonStyles.grow}
        />
      }>
      <ScrollView contentContainerStyle={commonStyles.stack}>
        <EpisodeInputs
          show={show}
          value={episode}
          onChange={setEpisode}
          input={NumberWheel}
        />
        {lastEpisode && (
          <Button
            label={`Continue at ${formatEpisode(lastEpisode)}`}
            icon={HistoryIcon}
            onPress={() => onConfirm(lastEpisode)}
          />
        )}
      </ScrollView>
    </Sheet>
  );
}
