import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Poster} from '../../components/Poster';
import {TextPair} from '../../components/TextPair';
import {getLanguageName, getLanguageTag} from '../../languages/languages';
import {commonStyles} from '../../styles/commonStyles';
import {
  formatBytes,
  formatTitleWithEpisode,
  joinDetails,
} from '../../text/format';
import type {SubtitleFile} from '../../types/subtitle';

export function describeFile(file: SubtitleFile): string {
  return joinDetails(
    getLanguageName(getLanguageTag(file)),
    file.format.toUpperCase(),
    formatBytes(file.sizeBytes),
  );
}

export function FileSummary({file}: {file: SubtitleFile}) {
  const {titleId, titleName, posterUrl} = file;
  return (
    <View style={[commonStyles.mediaCard, commonStyles.mediaRow]}>
      <Poster title={{id: titleId, name: titleName, posterUrl}} />
      <TextPair title={formatTitleWithEpisode(file)}>
        <AppText>
          {describeFile(file)}
          {file.origin === 'translated' && (
            <AppText tone="info"> · Translated</AppText>
          )}
        </AppText>
        <AppText variant="caption" tone="secondary">
          {file.release}
        </AppText>
      </TextPair>
    </View>
  );
}
