import {Badge} from '../../components/Badge';
import type {LanguageModel} from '../../types/translation';

export function ModelStatus({record}: {record: LanguageModel | undefined}) {
  switch (record?.status) {
    case 'ready':
      return <Badge label="Ready" tone="success" />;
    case 'downloading':
      return <Badge label={`Downloading ${record.progress}%`} tone="info" />;
    case 'failed':
      return <Badge label="Failed" tone="error" />;
    default:
      return <Badge label="Not downloaded" />;
  }
}
