import {useEffect} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {ContentList} from '../../components/ContentList';
import {Poster} from '../../components/Poster';
import {Stepper} from '../../components/Stepper';
import {showErrorToast} from '../../components/Toast';
import {useCore} from '../../hooks/useCore';
import {useFilteredResults} from '../../hooks/useFilteredResults';
import {useLanguageFilter} from '../../hooks/useLanguageFilter';
import {useSubtitleResults} from '../../hooks/useSubtitleResults';
import {hasReleaseGroup} from '../../search/releaseGroup';
import {getResultKey} from '../../search/results';
import {saveRecentTitle} from '../../store/searchActivity';
import {commonStyles} from '../../styles/commonStyles';
import {getTitleHue} from '../../styles/titleHue';
import {formatEpisode, joinDetails, KIND_NAMES} from '../../text/format';
import type {ScreenProps} from '../../types/navigation';
import type {SubtitleResult} from '../../types/subtitle';
import type {EpisodeRef} from '../../types/title';
import {EpisodeInputs} from '../shared/EpisodeInputs';
import {Screen} from '../shared/Screen';
import {ScreenHeader} from '../shared/ScreenHeader';
import {LanguageBar} from './LanguageBar';
import {ResultNotices} from './ResultNotices';
import {ResultRow} from './ResultRow';
import {ResultsPlaceholder} from './ResultsPlaceholder';

/** In a shorter window, relative to the text size, the controls scroll with the rows. */
const MIN_HEIGHT_FOR_FIXED_CONTROLS = 640;

export function ResultsScreen({navigation, route}: ScreenProps<'Results'>) {
  const {title, episode, releaseGroup} = route.params;
  const {stores} = useCore();
  const filter = useLanguageFilter();
  const search = useSubtitleResults(title.id, episode, filter.selection);
  const filtered = useFilteredResults(search.results, filter.selection);
  const state = {filter, search, filtered};
  const {height, fontScale} = useWindowDimensions();
  const areControlsFixed = height / fontScale >= MIN_HEIGHT_FOR_FIXED_CONTROLS;

  useEffect(() => {
    saveRecentTitle(stores, title, episode).catch(showErrorToast);
  }, [stores, title, episode]);

  function setEpisode(nextEpisode: EpisodeRef) {
    navigation.setParams({episode: nextEpisode});
  }

  function renderRow({item: result}: {item: SubtitleResult}) {
    const targetLang = filter.translation?.targetLang;
    return (
      <ResultRow
        result={result}
        matchesVideo={
          releaseGroup !== undefined &&
          hasReleaseGroup(result.release, releaseGroup)
        }
        onPress={() =>
          navigation.navigate('ResultDetail', {title, result, targetLang})
        }
      />
    );
  }

  const controls = (
    <View style={commonStyles.stack}>
      {episode && (
        <EpisodeInputs
          show={title}
          value={episode}
          onChange={setEpisode}
          input={Stepper}
        />
      )}
      <LanguageBar {...state} />
    </View>
  );

  return (
    <Screen
      needsNetwork
      glowHue={getTitleHue(title.id)}
      header={
        <ScreenHeader
          title={title.name}
          detail={joinDetails(
            title.year,
            KIND_NAMES[title.kind],
            formatEpisode(episode),
          )}
          leading={<Poster title={title} width={40} />}
        />
      }>
      {areControlsFixed && <View style={commonStyles.gutter}>{controls}</View>}
      <ContentList
        data={filtered.rows}
        renderItem={renderRow}
        keyExtractor={getResultKey}
        scrollResetKey={`${formatEpisode(episode)}:${filter.selection.join()}`}
        ListHeaderComponent={
          <>
            {!areControlsFixed && controls}
            <ResultNotices {...state} />
          </>
        }
        ListEmptyComponent={
          <ResultsPlaceholder
            {...state}
            title={title}
            episode={episode}
            onChangeEpisode={setEpisode}
          />
        }
      />
    </Screen>
  );
}
