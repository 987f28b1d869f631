import {useState} from 'react';
import {ContentList} from '../../components/ContentList';
import {EmptyState} from '../../components/EmptyState';
import {SubtitlesIcon} from '../../components/icons';
import {SwipeToDelete} from '../../components/SwipeToDelete';
import {Touchable} from '../../components/Touchable';
import {useRecords} from '../../hooks/useRecords';
import {formatTitleWithEpisode, joinDetails} from '../../text/format';
import type {ScreenProps} from '../../types/navigation';
import type {SubtitleFile} from '../../types/subtitle';
import {DeleteFileDialog} from '../shared/DeleteFileDialog';
import {describeFile, FileSummary} from '../shared/FileSummary';
import {Screen} from '../shared/Screen';
import {ScreenHeader} from '../shared/ScreenHeader';
import {JobList} from './JobList';

export function LibraryScreen({navigation}: ScreenProps<'Library'>) {
  const files = useRecords(stores => stores.files);
  const [fileToDelete, setFileToDelete] = useState<SubtitleFile>();

  function renderFile({item: file}: {item: SubtitleFile}) {
    const confirmDelete = () => setFileToDelete(file);
    return (
      <SwipeToDelete itemId={file.id} onSwipe={confirmDelete}>
        <Touchable
          testID="library-row"
          label={joinDetails(
            formatTitleWithEpisode(file),
            describeFile(file),
            file.origin,
            file.release,
          )}
          secondaryAction={{label: 'Delete', onActivate: confirmDelete}}
          onPress={() => navigation.navigate('FileDetail', {fileId: file.id})}>
          <FileSummary file={file} />
        </Touchable>
      </SwipeToDelete>
    );
  }

  return (
    <Screen header={<ScreenHeader title="Library" />}>
      <ContentList
        data={files}
        renderItem={renderFile}
        keyExtractor={file => file.id}
        ListHeaderComponent={JobList}
        ListEmptyComponent={
          <EmptyState
            icon={SubtitlesIcon}
            title="No downloaded subtitles yet."
            hint="Find one under Search. Saved files open and translate offline."
          />
        }
      />
      {fileToDelete && (
        <DeleteFileDialog
          file={fileToDelete}
          onClose={() => setFileToDelete(undefined)}
        />
      )}
    </Screen>
  );
}
