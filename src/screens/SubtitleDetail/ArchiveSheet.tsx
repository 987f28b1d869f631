import {FlatList} from 'react-native';
import {AppText} from '../../components/AppText';
import {Sheet} from '../../components/Sheet';
import {TouchableCard} from '../../components/Touchable';
import type {ArchiveEntry} from '../../services/Device';
import {commonStyles} from '../../styles/commonStyles';
import {formatBytes, formatCount} from '../../text/format';

interface ArchiveSheetProps {
  entries: readonly ArchiveEntry[];
  onChoose(entryPath: string): void;
  onClose(): void;
}

export function ArchiveSheet({entries, onChoose, onClose}: ArchiveSheetProps) {
  function renderEntry({item: {path, sizeBytes}}: {item: ArchiveEntry}) {
    return (
      <TouchableCard
        onPress={() => onChoose(path)}
        style={[commonStyles.card, commonStyles.row]}>
        <AppText variant="label" style={commonStyles.fill}>
          {path}
        </AppText>
        <AppText tone="secondary">{formatBytes(sizeBytes)}</AppText>
      </TouchableCard>
    );
  }

  return (
    <Sheet
      title="Choose a file"
      detail={`This archive holds ${formatCount(entries.length, 'subtitle')}.`}
      onClose={onClose}>
      <FlatList
        data={entries}
        renderItem={renderEntry}
        contentContainerStyle={commonStyles.stack}
      />
    </Sheet>
  );
}
