import type {ComponentType} from 'react';
import {View} from 'react-native';
import type {NumberInputProps} from '../../components/Stepper';
import {useSeasons} from '../../hooks/useSeasons';
import {changeSeason, listEpisodeOptions} from '../../search/episodes';
import {commonStyles} from '../../styles/commonStyles';
import type {EpisodeRef, TitleRef} from '../../types/title';

interface EpisodeInputsProps {
  show: TitleRef;
  value: EpisodeRef;
  onChange(value: EpisodeRef): void;
  input: ComponentType<NumberInputProps>;
}

/** A season input and an episode input, bounded by the show's seasons once they are known. */
export function EpisodeInputs({
  show,
  value,
  onChange,
  input: NumberInput,
}: EpisodeInputsProps) {
  const seasons = useSeasons(show);
  const {seasonNumbers, episodeNumbers} = listEpisodeOptions(value, seasons);
  return (
    <View style={commonStyles.wrapRow}>
      <NumberInput
        label="Season"
        value={value.season}
        values={seasonNumbers}
        onChange={season => onChange(changeSeason(value, season, seasons))}
      />
      <NumberInput
        label="Episode"
        value={value.episode}
        values={episodeNumbers}
        onChange={episode => onChange({...value, episode})}
      />
    </View>
  );
}
