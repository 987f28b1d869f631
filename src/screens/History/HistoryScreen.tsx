import {useState} from 'react';
import {AppText} from '../../components/AppText';
import {ConfirmDialog} from '../../components/ConfirmDialog';
import {ContentList} from '../../components/ContentList';
import {EmptyState} from '../../components/EmptyState';
import {HistoryIcon} from '../../components/icons';
import {SectionHeader} from '../../components/SectionHeader';
import {SegmentedControl, type Option} from '../../components/SegmentedControl';
import {TextButton} from '../../components/TextButton';
import {TextPair} from '../../components/TextPair';
import {showErrorToast} from '../../components/Toast';
import {TouchableCard} from '../../components/Touchable';
import {useCore} from '../../hooks/useCore';
import {useRecords} from '../../hooks/useRecords';
import {commonStyles} from '../../styles/commonStyles';
import type {ScreenProps} from '../../types/navigation';
import {Screen} from '../shared/Screen';
import {ScreenHeader} from '../shared/ScreenHeader';
import {
  describeEntry,
  groupByDay,
  type HistoryEntry,
  type HistoryItem,
} from './historyItems';

type Segment = 'searches' | 'downloads';

const SEGMENTS: Option<Segment>[] = [
  {value: 'searches', label: 'Searches'},
  {value: 'downloads', label: 'Downloads'},
];

export function HistoryScreen({navigation}: ScreenProps<'History'>) {
  const {stores} = useCore();
  const [segment, setSegment] = useState<Segment>('searches');
  const [isClearDialogOpen, setIsClearDialogOpen] = useState(false);
  const searches = useRecords(() => stores.searches);
  const downloads = useRecords(() => stores.downloads);
  const entries = segment === 'searches' ? searches : downloads;

  function openEntry(entry: HistoryEntry) {
    if ('query' in entry) {
      navigation.navigate('TitleMatches', {text: entry.query, kind: 'all'});
    } else if (entry.fileId !== undefined) {
      navigation.navigate('FileDetail', {fileId: entry.fileId});
    }
  }

  function renderItem({item}: {item: HistoryItem}) {
    if (typeof item === 'string') {
      return <SectionHeader title={item} />;
    }
    const {title, detail, time} = describeEntry(item);
    return (
      <TouchableCard
        testID="history-row"

        onPress={() => openEntry(item)}
        style={[commonStyles.card, commonStyles.row]}>
        <TextPair title={title} detail={detail} />
        <AppText variant="caption" tone="secondary">
          {time}
        </AppText>
      </TouchableCard>
    );
  }

  return (
    <Screen
      header={
        <>
          <ScreenHeader
            title="History"
            trailing={
              entries.length > 0 && (
                <TextButton
                  label="Clear"
                  onPress={() => setIsClearDialogOpen(true)}
                />
              )
            }
          />
          <SegmentedControl
            label="History type"
            options={SEGMENTS}
            value={segment}
            onChange={setSegment}
          />
        </>
      }>
      <ContentList
        data={groupByDay(entries)}
        renderItem={renderItem}
        keyExtractor={item => (typeof item === 'string' ? item : item.id)}
        getItemType={item => typeof item}
        scrollResetKey={segment}
        ListEmptyComponent={
          <EmptyState
            icon={HistoryIcon}
            title={`No ${segment} yet.`}
            hint={`Your ${segment} are listed here, on this device only.`}
          />
        }
      />
      {isClearDialogOpen && (
        <ConfirmDialog
          title={`Clear all ${segment}?`}
          message="This empties the list. Your Library and recent titles stay as they are."
          actions={[
            {
              label: `Clear ${segment}`,
              isDestructive: true,
              onPress: () =>
                stores[segment].deleteAllRecords().catch(showErrorToast),
            },
          ]}
          onClose={() => setIsClearDialogOpen(false)}
        />
      )}
    </Screen>
  );
}
