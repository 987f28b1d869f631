import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {View} from 'react-native';
import {Button} from '../../components/Button';
import {IconButton} from '../../components/IconButton';
import {ShareBoldIcon, TrashBinTrashIcon} from '../../components/icons';
import {Notice} from '../../components/Notice';
import {ScrollContent} from '../../components/ScrollContent';
import {SkeletonRows} from '../../components/Skeleton';
import {showErrorToast} from '../../components/Toast';
import {shareSubtitle} from '../../core/shareSubtitle';
import {useCore} from '../../hooks/useCore';
import {usePreview} from '../../hooks/usePreview';
import {getUserMessage} from '../../services/errors';
import {commonStyles} from '../../styles/commonStyles';
import {getTitleHue} from '../../styles/titleHue';
import {
  formatCount,
  formatInteger,
  formatTitleWithEpisode,
  SOURCE_NAMES,
} from '../../text/format';
import type {LanguageTag} from '../../types/language';
import type {ScreenProps, StackNavigation} from '../../types/navigation';
import type {SubtitleFile} from '../../types/subtitle';
import {DeleteFileDialog} from '../shared/DeleteFileDialog';
import {describeFile} from '../shared/FileSummary';
import {RequireFile} from '../shared/RequireFile';
import {Screen} from '../shared/Screen';
import {ScreenHeader} from '../shared/ScreenHeader';
import {CuePreview} from './CuePreview';
import {MetadataCard} from './MetadataCard';

/** Subtitle Detail for a saved file. */
export function FileDetailScreen({route}: ScreenProps<'FileDetail'>) {
  return (
    <RequireFile fileId={route.params.fileId}>
      {file => <FileDetail file={file} />}
    </RequireFile>
  );
}

interface FileDetailProps {
  file: SubtitleFile;
  targetLang?: LanguageTag;
}

export function FileDetail({file, targetLang}: FileDetailProps) {
  const navigation = useNavigation<StackNavigation>();
  const {device} = useCore();
  const preview = usePreview(file);
  const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false);

  return (
    <Screen
      glowHue={getTitleHue(file.titleId)}
      header={
        <ScreenHeader
          title={formatTitleWithEpisode(file)}
          detail={describeFile(file)}
          trailing={
            <IconButton
              label="Delete"
              icon={TrashBinTrashIcon}
              onPress={() => setIsDeleteDialogOpen(true)}
            />
          }
        />
      }>
      <ScrollContent>
        {file.origin === 'translated' && (
          <Notice
            tone="info"
            message="Machine translation. Review names, slang and idioms before you rely on it."
          />
        )}
        {file.untranslatedCueCount ? (
          <Notice
            tone="warning"
            message={`The model couldn’t translate everything. Some original text remains in ${formatCount(file.untranslatedCueCount, 'cue')}.`}
          />
        ) : null}
        {preview.isError ? (
          <Notice tone="error" message={getUserMessage(preview.error)} />
        ) : (
          <View style={commonStyles.wrapRow}>
            <Button
              label="Share / Open with"
              variant="primary"
              icon={ShareBoldIcon}
              onPress={() => shareSubtitle(device, file).catch(showErrorToast)}
              style={commonStyles.grow}
            />
            <Button
              label="Translate"
              onPress={() =>
                navigation.navigate('Translate', {fileId: file.id, targetLang})
              }
              style={commonStyles.grow}
            />
          </View>
        )}
        <MetadataCard
          release={file.release}
          fields={{
            Source: SOURCE_NAMES[file.sourceId],
            Cues: formatInteger(file.cueCount),
          }}
        />
        {preview.isPending && <SkeletonRows label="Loading preview" />}
        {preview.data && <CuePreview file={file} cues={preview.data} />}
      </ScrollContent>
      {isDeleteDialogOpen && (
        <DeleteFileDialog
          file={file}
          onClose={() => setIsDeleteDialogOpen(false)}
          onConfirm={() => navigation.goBack()}
        />
      )}
    </Screen>
  );
}
