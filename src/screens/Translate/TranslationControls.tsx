import {useNavigation} from '@react-navigation/native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {TranslationIcon} from '../../components/icons';
import {Notice} from '../../components/Notice';
import {showErrorToast} from '../../components/Toast';
import {isJobActive} from '../../core/jobProgress';
import {useCore} from '../../hooks/useCore';
import {useRecords} from '../../hooks/useRecords';
import {commonStyles} from '../../styles/commonStyles';
import type {StackNavigation} from '../../types/navigation';
import type {SubtitleFile} from '../../types/subtitle';
import type {LanguagePair} from '../../types/translation';
import {JobProgress} from './JobProgress';
import {ModelCard} from './ModelCard';
import {ModelDownloadControls} from './ModelDownloadControls';

interface TranslationControlsProps {
  file: SubtitleFile;
  pair: LanguagePair;
}

/** The models of a language pair, followed by the next step: download, start or cancel. */
export function TranslationControls({file, pair}: TranslationControlsProps) {
  const navigation = useNavigation<StackNavigation>();
  const {services, translationQueue} = useCore();
  const records = useRecords(stores => stores.models);
  const job = useRecords(stores => stores.jobs).find(
    ({fileId, targetLang}) =>
      fileId === file.id && targetLang === pair.targetLang,
  );
  const steps =
    services.modelCatalog.findRoute(pair.sourceLang, pair.targetLang) ?? [];
  const models = steps.map(({model}) => ({
    model,
    record: records.find(({lang}) => lang === model.lang),
  }));
  const missingModels = models.filter(({record}) => record?.status !== 'ready');

  function renderAction() {
    if (job && isJobActive(job)) {
      return <JobProgress job={job} />;
    }
    if (missingModels.length > 0) {
      return <ModelDownloadControls models={missingModels} />;
    }
    return (
      <>
        {job?.status === 'cancelled' && (
          <Notice
            tone="info"
            message="Translation cancelled. Nothing was saved."
          />
        )}
        {job?.error !== undefined && (
          <Notice tone="error" message={job.error} />
        )}
        <Button
          label={job?.status === 'failed' ? 'Retry' : 'Start'}
          variant="primary"
          icon={TranslationIcon}
          onPress={() =>
            translationQueue.addJob(file, pair).catch(showErrorToast)
          }
        />
        {job?.status === 'done' && (
          <Button
            label="Open the saved translation"
            onPress={() => navigation.replace('FileDetail', {fileId: job.id})}
          />
        )}
      </>
    );
  }

  return (
    <>
      {models.length > 1 && (
        <AppText tone="secondary" style={commonStyles.centerText}>
          This pair translates through English, with two models.
        </AppText>
      )}
      {models.map(modelState => (
        <ModelCard key={modelState.model.lang} {...modelState} />
      ))}
      {renderAction()}
    </>
  );
}
