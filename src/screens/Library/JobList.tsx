import {useNavigation} from '@react-navigation/native';
import sortBy from 'lodash/sortBy';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {ProgressBar} from '../../components/ProgressBar';
import {SectionHeader} from '../../components/SectionHeader';
import {TextButton} from '../../components/TextButton';
import {showErrorToast} from '../../components/Toast';
import {Touchable} from '../../components/Touchable';
import {getJobPercent} from '../../core/jobProgress';
import {useCore} from '../../hooks/useCore';
import {useFile, useRecords} from '../../hooks/useRecords';
import {getLanguageName} from '../../languages/languages';
import {commonStyles} from '../../styles/commonStyles';
import {formatTitleWithEpisode} from '../../text/format';
import type {StackNavigation} from '../../types/navigation';
import type {TranslationJob} from '../../types/translation';
import {describeJobProgress} from '../shared/describeJobProgress';

const LISTED_STATUSES = ['running', 'queued', 'failed'];

export function JobList() {
  const jobs = sortBy(
    useRecords(stores => stores.jobs).filter(job =>
      LISTED_STATUSES.includes(job.status),
    ),
    [job => LISTED_STATUSES.indexOf(job.status), job => job.startedAt],
  );
  if (jobs.length === 0) {
    return null;
  }
  return (
    <View>
      <SectionHeader title="Translations" />
      <View style={commonStyles.stack}>
        {jobs.map(job => (
          <JobRow key={job.id} job={job} />
        ))}
      </View>
      <SectionHeader title="Files" />
    </View>
  );
}

function JobRow({job}: {job: TranslationJob}) {
  const navigation = useNavigation<StackNavigation>();
  const {stores, translationQueue} = useCore();
  const {fileId, targetLang} = job;
  const file = useFile(fileId);
  if (!file) {
    return null;
  }

  const title = `${formatTitleWithEpisode(file)} → ${getLanguageName(targetLang)}`;
  if (job.status === 'failed') {
    return (
      <View style={[commonStyles.card, commonStyles.stack]}>
        <AppText variant="heading">{title}</AppText>
        <AppText tone="error">Failed. {job.error}</AppText>
        <View style={commonStyles.wrapRow}>
          <TextButton
            label="Retry"
            tone="info"
            onPress={() =>
              translationQueue.addJob(file, job).catch(showErrorToast)
            }
          />
          <TextButton
            label="Dismiss"
            tone="secondary"
            onPress={() =>
              stores.jobs.deleteRecords([job.id]).catch(showErrorToast)
            }
          />
        </View>
      </View>
    );
  }

  const progress = describeJobProgress(job);
  return (
    <Touchable
      label={`${title}, ${progress}`}
      onPress={() => navigation.navigate('Translate', {fileId, targetLang})}
      style={[commonStyles.card, commonStyles.stack]}>
      <AppText variant="heading">{title}</AppText>
      <ProgressBar label={title} percent={getJobPercent(job)} />
      <AppText tone="secondary" style={commonStyles.tabularNumbers}>
        {progress}
      </AppText>
    </Touchable>
  );
}
