import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {ProgressBar} from '../../components/ProgressBar';
import {getJobPercent} from '../../core/jobProgress';
import {useCore} from '../../hooks/useCore';
import {commonStyles} from '../../styles/commonStyles';
import type {TranslationJob} from '../../types/translation';
import {describeJobProgress} from '../shared/describeJobProgress';

export function JobProgress({job}: {job: TranslationJob}) {
  const {translationQueue} = useCore();
  const percent = getJobPercent(job);
  return (
    <>
      <View style={[commonStyles.card, commonStyles.stack]}>
        <AppText variant="display" style={commonStyles.tabularNumbers}>
          {percent}%
        </AppText>
        <ProgressBar label="Translation progress" percent={percent} />
        <AppText style={commonStyles.tabularNumbers}>
          {describeJobProgress(job)}
        </AppText>
        <AppText variant="caption" tone="secondary">
          Translation runs on this device. Nothing is uploaded.
        </AppText>
      </View>
      <Button
        label="Cancel"
        onPress={() => translationQueue.cancelJobs(({id}) => id === job.id)}
      />
    </>
  );
}
