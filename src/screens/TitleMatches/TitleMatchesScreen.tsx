import {useState} from 'react';
import {Keyboard, View} from 'react-native';
import {EmptyState} from '../../components/EmptyState';
import {DangerTriangleIcon} from '../../components/icons';
import {ScrollContent} from '../../components/ScrollContent';
import {TextField} from '../../components/TextField';
import {useNetwork} from '../../hooks/useNetwork';
import {useSearchHistoryEntry} from '../../hooks/useSearchHistoryEntry';
import {useTitleMatches} from '../../hooks/useTitleMatches';
import {useTitleQueryInput} from '../../hooks/useTitleQueryInput';
import {commonStyles} from '../../styles/commonStyles';
import type {ScreenProps} from '../../types/navigation';
import type {EpisodeRef, TitleKindFilter, TitleRef} from '../../types/title';
import {BackButton} from '../shared/BackButton';
import {OfflineState} from '../shared/blockedStates';
import {KindToggle} from '../shared/KindToggle';
import {QueryHint, TITLE_FIELD_LABEL} from '../shared/QueryHint';
import {Screen} from '../shared/Screen';
import {EpisodeSheet} from './EpisodeSheet';
import {MatchGrid} from './MatchGrid';
import {MatchGridSkeleton} from './MatchGridSkeleton';
import {NoMatchesState} from './NoMatchesState';

export function TitleMatchesScreen({
  navigation,
  route,
}: ScreenProps<'TitleMatches'>) {
  const {isOnline} = useNetwork();
  const {recordSubmit, recordPick} = useSearchHistoryEntry(route.params.text);
  const {text, query, queryError, changeText, submitText} = useTitleQueryInput(
    route.params.text,
    recordSubmit,
  );
  const {data: matches, isError, isFetching, refetch} = useTitleMatches(query);
  const [kind, setKind] = useState(route.params.kind);
  const [pickedShow, setPickedShow] = useState<TitleRef>();
  const [width, setWidth] = useState(0);

  const filterMatches = (filter: TitleKindFilter) =>
    matches?.filter(({title}) => filter === 'all' || title.kind === filter) ??
    [];
  const visibleMatches = filterMatches(kind);

  function openResults(title: TitleRef, episode?: EpisodeRef) {
    setPickedShow(undefined);
    recordPick(query.text, title, episode);
    const {releaseGroup} = query;
    navigation.navigate('Results', {title, episode, releaseGroup});
  }

  function pickTitle(title: TitleRef) {
    Keyboard.dismiss();
    if (title.kind === 'show') {
      setPickedShow(title);
    } else {
      openResults(title);
    }
  }

  function renderPlaceholder() {
    if (!isOnline) {
      return <OfflineState />;
    }
    if (isError) {
      return (
        <EmptyState
          icon={DangerTriangleIcon}
          title="Couldn’t search for titles"
          hint="The title search didn’t answer."
          action={{label: 'Retry', onPress: () => refetch()}}
        />
      );
    }
    if (!matches || isFetching) {
      return <MatchGridSkeleton width={width} />;
    }
    return (
      <NoMatchesState
        kind={kind}
        otherKindCount={matches.length}
        onChangeKind={setKind}
      />
    );
  }

  return (
    <Screen
      needsNetwork
      header={
        <>
          <View style={commonStyles.row}>
            <BackButton />
            <View style={commonStyles.fill}>
              <TextField
                label={TITLE_FIELD_LABEL}
                value={text}
                editable={isOnline}
                isBusy={isFetching}
                onChangeText={changeText}
                onSubmitEditing={submitText}
              />
            </View>
          </View>
          {queryError && <QueryHint error={queryError} />}
          <KindToggle
            value={kind}
            onChange={setKind}
            getCount={matches && (filter => filterMatches(filter).length)}
          />
        </>
      }>
      <View
        style={commonStyles.fill}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}>
        {visibleMatches.length > 0 && width > 0 ? (
          <MatchGrid
            matches={visibleMatches}
            width={width}
            onPick={pickTitle}
          />
        ) : (
          <ScrollContent>{width > 0 && renderPlaceholder()}</ScrollContent>
        )}
      </View>
      {pickedShow && (
        <EpisodeSheet
          show={pickedShow}
          preset={query}
          onConfirm={episode => openResults(pickedShow, episode)}
          onClose={() => setPickedShow(undefined)}
        />
      )}
    </Screen>
  );
}
