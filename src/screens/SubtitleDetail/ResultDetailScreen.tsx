import {useState} from 'react';
import {Button} from '../../components/Button';
import {DownloadMinimalisticIcon} from '../../components/icons';
import {ScrollContent} from '../../components/ScrollContent';
import {showToast} from '../../components/Toast';
import {getDownloadFileId} from '../../core/downloads';
import {useDownload} from '../../hooks/useDownload';
import {useNetwork} from '../../hooks/useNetwork';
import {useFile} from '../../hooks/useRecords';
import {getLanguageName, getLanguageTag} from '../../languages/languages';
import {getTitleHue} from '../../styles/titleHue';
import {
  formatEpisode,
  formatInteger,
  joinDetails,
  SOURCE_NAMES,
} from '../../text/format';
import type {ScreenProps} from '../../types/navigation';
import type {SubtitleFile} from '../../types/subtitle';
import {Screen} from '../shared/Screen';
import {ScreenHeader} from '../shared/ScreenHeader';
import {ArchiveSheet} from './ArchiveSheet';
import {FileDetail} from './FileDetailScreen';
import {MetadataCard} from './MetadataCard';

/** Subtitle Detail for a search result. It shows the file once that is downloaded. */
export function ResultDetailScreen({
  navigation,
  route,
}: ScreenProps<'ResultDetail'>) {
  const {title, result, targetLang} = route.params;
  const {isOnline} = useNetwork();
  const [fileId, setFileId] = useState(() =>
    getDownloadFileId({title, result}),
  );
  const file = useFile(fileId);
  const download = useDownload({title, result}, handleSaved);

  function handleSaved(savedFile: SubtitleFile) {
    setFileId(savedFile.id);
    showToast('Saved to Library');
    if (targetLang && navigation.isFocused()) {
      navigation.navigate('Translate', {fileId: savedFile.id, targetLang});
    }
  }

  if (file) {
    return <FileDetail file={file} targetLang={targetLang} />;
  }
  return (
    <Screen
      needsNetwork
      glowHue={getTitleHue(title.id)}
      header={
        <ScreenHeader
          title={joinDetails(title.name, formatEpisode(result))}
          detail="Not downloaded yet"
        />
      }>
      <ScrollContent>
        <MetadataCard
          release={result.release}
          fields={{
            Language: getLanguageName(getLanguageTag(result)),
            Format: result.format.toUpperCase(),
            Source: SOURCE_NAMES[result.sourceId],
            Downloads:
              result.downloads !== undefined && formatInteger(result.downloads),
            'Hearing impaired': result.hearingImpaired ? 'Yes' : 'No',
            Forced: result.forced && 'Foreign dialogue and signs only',
          }}
        />
        <Button
          label={targetLang ? 'Download and translate' : 'Download'}
          variant="primary"
          icon={DownloadMinimalisticIcon}
          isBusy={download.isDownloading}
          disabled={!isOnline}
          onPress={download.startDownload}
        />
      </ScrollContent>
      {download.archiveChoice && <ArchiveSheet {...download.archiveChoice} />}
    </Screen>
  );
}
