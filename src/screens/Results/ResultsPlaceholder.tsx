import {EmptyState} from '../../components/EmptyState';
import {DangerTriangleIcon, SubtitlesIcon} from '../../components/icons';
import {SkeletonRows} from '../../components/Skeleton';
import {useNetwork} from '../../hooks/useNetwork';
import {useSeasons} from '../../hooks/useSeasons';
import {useSettings} from '../../hooks/useSettings';
import {suggestNextSeason} from '../../search/episodes';
import {formatShortEpisode} from '../../text/format';
import type {EpisodeRef, TitleRef} from '../../types/title';
import {OfflineState, SearchBlockedState} from '../shared/blockedStates';
import {MissingLanguageState} from './MissingLanguageState';
import type {ResultsState} from './ResultsState';

interface ResultsPlaceholderProps extends ResultsState {
  title: TitleRef;
  episode: EpisodeRef | undefined;
  onChangeEpisode(episode: EpisodeRef): void;
}

/** Explains why the list has no rows, and offers the next step. */
export function ResultsPlaceholder({
  title,
  episode,
  onChangeEpisode,
  ...state
}: ResultsPlaceholderProps) {
  const {search, filtered} = state;
  const {failedSources} = search;
  const {isOnline} = useNetwork();
  const {saveSettings} = useSettings();
  const seasons = useSeasons(title);
  const isRetryingAll =
    search.hasFailed && failedSources.some(source => source.isRetrying);

  if (!search.hasActiveSource) {
    return <SearchBlockedState />;
  }
  if (!isOnline) {
    return <OfflineState />;
  }
  if (search.isLoading || isRetryingAll) {
    return <SkeletonRows label="Loading subtitles" />;
  }
  if (search.hasFailed) {
    return (
      <EmptyState
        icon={DangerTriangleIcon}
        title="Couldn’t reach any source"
        hint="Check your connection, or try again in a moment."
        action={{
          label: 'Retry',
          onPress: () =>
            failedSources.forEach(({sourceId}) => search.retrySource(sourceId)),
        }}
      />
    );
  }
  if (filtered.hiddenCount > 0) {
    return (
      <EmptyState
        icon={SubtitlesIcon}
        title="Your hearing-impaired filter hides every match"
        action={{
          label: 'Turn the filter off',
          onPress: () => saveSettings({hiFilter: 'all'}),
        }}
      />
    );
  }
  if (search.results.length > 0) {
    return <MissingLanguageState {...state} />;
  }
  if (failedSources.length > 0) {
    return (
      <EmptyState
        icon={SubtitlesIcon}
        title="Nothing from the sources that answered"
        hint="An unavailable source may still have subtitles."
      />
    );
  }

  const nextSeason = episode && suggestNextSeason(episode, seasons);
  return (
    <EmptyState
      icon={SubtitlesIcon}
      title="No subtitles found"
      hint={
        nextSeason
          ? 'The season may have ended.'
          : 'None of your sources has any yet. Try again later, or turn on another source in Settings.'
      }
      action={
        nextSeason && {
          label: `Try ${formatShortEpisode(nextSeason)}`,
          onPress: () => onChangeEpisode(nextSeason),
        }
      }
    />
  );
}
