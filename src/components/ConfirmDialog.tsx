import {ScrollView} from 'react-native';
import {commonStyles} from '../styles/commonStyles';
import {AppText} from './AppText';
import {Button, type Action} from './Button';
import {Sheet} from './Sheet';

interface ConfirmDialogProps {
  title: string;
  message: string;
  /** Each action also closes the dialog. A Cancel button precedes them. */
  actions: readonly (Action & {isDestructive?: boolean})[];
  onClose(): void;
}

export function ConfirmDialog({
  title,
  message,
  actions,
  onClose,
}: ConfirmDialogProps) {
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button label="Cancel" onPress={onClose} style={commonStyles.grow} />
          {actions.map(({label, onPress, isDestructive}) => (
            <Button
              key={label}
              label={label}
              variant={isDestructive ? 'danger' : 'confirm'}
              onPress={() => {
                onClose();
                onPress();
              }}
              style={commonStyles.grow}
            />
          ))}
        </>
      }>
      <ScrollView>
        <AppText variant="large" tone="secondary">
          {message}
        </AppText>
      </ScrollView>
    </Sheet>
  );
}
