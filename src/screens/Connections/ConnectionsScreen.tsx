import {useState} from 'react';
import {AppText} from '../../components/AppText';
import {CheckCircleBoldIcon, LinkIcon} from '../../components/icons';
import {ScrollContent} from '../../components/ScrollContent';
import {TileButton} from '../../components/Tile';
import {useConnections} from '../../hooks/useConnections';
import {CONNECTION_IDS, type ConnectionId} from '../../services/Connections';
import {Screen} from '../shared/Screen';
import {ScreenHeader} from '../shared/ScreenHeader';
import {ConnectionSheet} from './ConnectionSheet';
import {CONNECTION_NAMES} from './connectionText';

export function ConnectionsScreen() {
  const {verifyConnection, getHost} = useConnections();
  const [editedId, setEditedId] = useState<ConnectionId>();
  // Held here, so that closing the sheet does not lose a typed address.
  const [drafts, setDrafts] = useState<Partial<Record<ConnectionId, string>>>(
    {},
  );

  return (
    <Screen needsNetwork header={<ScreenHeader title="Connections" />}>
      <ScrollContent>
        <AppText tone="secondary">
          Cuelight only talks to services that you choose. An address can hold a
          personal key, so only its host is shown once it’s saved.
        </AppText>
        {CONNECTION_IDS.map(id => {
          const host = getHost(id);
          return (
            <TileButton
              key={id}
              icon={host ? CheckCircleBoldIcon : LinkIcon}
              iconTone={host ? 'success' : 'secondary'}
              label={CONNECTION_NAMES[id]}
              value={host ? `Connected to ${host}` : 'Not connected'}
              onPress={() => setEditedId(id)}
            />
          );
        })}
      </ScrollContent>
      {editedId && verifyConnection && (
        <ConnectionSheet
          id={editedId}
          verifyConnection={verifyConnection}
          address={drafts[editedId] ?? ''}
          onChangeAddress={address =>
            setDrafts({...drafts, [editedId]: address})
          }
          onClose={() => setEditedId(undefined)}
        />
      )}
    </Screen>
  );
}
