import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {ProgressBar} from '../../components/ProgressBar';
import type {ModelInfo} from '../../services/ModelStore';
import {commonStyles} from '../../styles/commonStyles';
import {formatBytes} from '../../text/format';
import type {LanguageModel} from '../../types/translation';
import {ModelStatus} from '../shared/ModelStatus';

export interface ModelState {
  model: ModelInfo;
  record: LanguageModel | undefined;
}

export function ModelCard({model, record}: ModelState) {
  const size =
    record?.sizeBytes === undefined
      ? `About ${formatBytes(model.sizeBytes)}`
      : `${formatBytes(record.sizeBytes)} · works offline`;
  return (
    <View style={[commonStyles.card, commonStyles.stack]}>
      <AppText variant="heading">{model.name} model</AppText>
      <View style={commonStyles.wrapRow}>
        <AppText tone="secondary" style={commonStyles.grow}>
          {size}
        </AppText>
        <ModelStatus record={record} />
      </View>
      {record?.status === 'downloading' && (
        <ProgressBar
          label={`${model.name} download`}
          percent={record.progress}
        />
      )}
      {record?.error !== undefined && (
        <AppText aria-live="polite" tone="error">
          {record.error}
        </AppText>
      )}
    </View>
  );
}
