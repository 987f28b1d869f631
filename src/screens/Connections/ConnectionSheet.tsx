import {ScrollView} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {LinkIcon} from '../../components/icons';
import {Notice} from '../../components/Notice';
import {Sheet} from '../../components/Sheet';
import {TextField} from '../../components/TextField';
import {showErrorToast} from '../../components/Toast';
import {useConnections, useSaveConnection} from '../../hooks/useConnections';
import {useCore} from '../../hooks/useCore';
import type {ConnectionId, VerifyConnection} from '../../services/Connections';
import {getUserMessage} from '../../services/errors';
import {commonStyles} from '../../styles/commonStyles';
import {CONNECTION_HINTS, CONNECTION_NAMES} from './connectionText';

interface ConnectionSheetProps {
  id: ConnectionId;
  verifyConnection: VerifyConnection;
  address: string;
  onChangeAddress(address: string): void;
  onClose(): void;
}

export function ConnectionSheet({
  id,
  verifyConnection,
  address,
  onChangeAddress,
  onClose,
}: ConnectionSheetProps) {
  const {stores} = useCore();
  const {isConnected} = useConnections();
  const {mutate, isPending, error} = useSaveConnection(id, verifyConnection);

  function saveAddress() {
    mutate(address, {
      onSuccess() {
        onChangeAddress('');
        onClose();
      },
    });
  }

  function removeConnection() {
    onClose();
    stores.connections.deleteRecords([id]).catch(showErrorToast);
  }

  return (
    <Sheet
      title={CONNECTION_NAMES[id]}
      onClose={onClose}
      footer={
        <>
          {isConnected(id) && (
            <Button label="Disconnect" onPress={removeConnection} />
          )}
          <Button
            label="Check and save"
            variant="confirm"
            isBusy={isPending}
            onPress={saveAddress}
            style={commonStyles.grow}
          />
        </>
      }>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={commonStyles.stack}>
        <TextField
          label={isConnected(id) ? 'New address' : 'Address'}
          icon={LinkIcon}
          inputMode="url"
          enterKeyHint="done"
          value={address}
          onChangeText={onChangeAddress}
          onSubmitEditing={saveAddress}
        />
        {error && <Notice tone="error" message={getUserMessage(error)} />}
        <AppText tone="secondary">{CONNECTION_HINTS[id]}</AppText>
      </ScrollView>
    </Sheet>
  );
}
