import {Notice} from '../../components/Notice';
import {SwitchRow} from '../../components/SwitchRow';
import {Tile} from '../../components/Tile';
import {showErrorToast} from '../../components/Toast';
import {useConnections} from '../../hooks/useConnections';
import {useCore} from '../../hooks/useCore';
import {useSettings} from '../../hooks/useSettings';
import {setSourceEnabled} from '../../store/settings';
import {SOURCE_NAMES} from '../../text/format';
import {SOURCE_IDS} from '../../types/subtitle';

export function SourceSwitches() {
  const {stores} = useCore();
  const {enabledSources} = useSettings().settings;
  const {isConnected} = useConnections();
  return (
    <>
      <Tile>
        {SOURCE_IDS.map(sourceId => (
          <SwitchRow
            key={sourceId}
            label={SOURCE_NAMES[sourceId]}
            detail={isConnected(sourceId) ? undefined : 'Not connected'}
            isOn={enabledSources.includes(sourceId)}
            onChange={isOn =>
              setSourceEnabled(stores, sourceId, isOn).catch(showErrorToast)
            }
          />
        ))}
      </Tile>
      {enabledSources.length === 0 && (
        <Notice tone="warning" message="Enable at least one source" />
      )}
    </>
  );
}
