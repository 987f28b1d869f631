import {useState} from 'react';
import {ContentList} from '../../components/ContentList';
import {EmptyState} from '../../components/EmptyState';
import {SubtitlesIcon} from '../../components/icons';
import {DeletableRow} from '../../components/DeletableRow';
import {useRecords} from '../../hooks/useRecords';
import type {ScreenProps} from '../../types/navigation';
import type {SubtitleFile} from '../../types/subtitle';
import {DeleteFileDialog} from '../shared/DeleteFileDialog';
import {FileSummary} from '../shared/FileSummary';
import {Screen} from '../shared/Screen';
import {ScreenHeader} from '../shared/ScreenHeader';
import {JobList} from './JobList';

export function LibraryScreen({navigation}: ScreenProps<'Library'>) {
  const files = useRecords(stores => stores.files);
  const [fileToDelete, setFileToDelete] = useState<SubtitleFile>();

  function renderFile({item: file}: {item: SubtitleFile}) {
    return (
      <DeletableRow
        itemId={file.id}
        testID="library-row"
        onPress={() => navigation.navigate('FileDetail', {fileId: file.id})}
        onDelete={() => setFileToDelete(file)}>
        <FileSummary file={file} />
      </DeletableRow>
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
