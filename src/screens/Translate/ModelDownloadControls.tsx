import sumBy from 'lodash/sumBy';
import {useState} from 'react';
import {Button} from '../../components/Button';
import {ConfirmDialog} from '../../components/ConfirmDialog';
import {CloudCrossIcon, DownloadMinimalisticIcon} from '../../components/icons';
import {Notice} from '../../components/Notice';
import {showErrorToast} from '../../components/Toast';
import {useConnections} from '../../hooks/useConnections';
import {useCore} from '../../hooks/useCore';
import {useNetwork} from '../../hooks/useNetwork';
import {formatBytes} from '../../text/format';
import {SetupState} from '../shared/blockedStates';
import type {ModelState} from './ModelCard';

/** `models` are those of the route that are not ready. */
export function ModelDownloadControls({models}: {models: ModelState[]}) {
  const {modelManager} = useCore();
  const {isOnline, isMetered} = useNetwork();
  const {isConnected} = useConnections();
  const [isWarningOpen, setIsWarningOpen] = useState(false);
  const statuses = models.map(({record}) => record?.status);
  const totalSize = formatBytes(sumBy(models, ({model}) => model.sizeBytes));
  const downloadLabel =
    models.length > 1 ? 'Download models' : 'Download model';

  function startDownload() {
    modelManager
      .downloadModels(models.map(({model}) => model))
      .catch(showErrorToast);
  }

  function cancelDownload() {
    for (const {model} of models) {
      modelManager.deleteModel(model.lang).catch(showErrorToast);
    }
  }

  if (statuses.every(status => status === 'downloading')) {
    return <Button label="Cancel download" onPress={cancelDownload} />;
  }
  if (!isConnected('models')) {
    return (
      <SetupState
        title="Connect a model address"
        hint="Cuelight downloads each language model once, then translates offline."
      />
    );
  }
  return (
    <>
      {!isOnline && (
        <Notice
          tone="warning"
          icon={CloudCrossIcon}
          message="You’re offline. Downloading a model needs a connection."
        />
      )}
      <Button
        label={statuses.includes('failed') ? 'Retry' : downloadLabel}
        variant="primary"
        icon={DownloadMinimalisticIcon}
        disabled={!isOnline}
        onPress={isMetered ? () => setIsWarningOpen(true) : startDownload}
      />
      {isWarningOpen && (
        <ConfirmDialog
          title="Download on a metered network?"
          message={`This download is about ${totalSize} and may count against your data plan.`}
          actions={[{label: 'Download anyway', onPress: startDownload}]}
          onClose={() => setIsWarningOpen(false)}
        />
      )}
    </>
  );
}
