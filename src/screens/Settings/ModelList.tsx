import sortBy from 'lodash/sortBy';
import {useState} from 'react';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {ConfirmDialog} from '../../components/ConfirmDialog';
import {IconButton} from '../../components/IconButton';
import {TrashBinTrashIcon} from '../../components/icons';
import {TextPair} from '../../components/TextPair';
import {Tile} from '../../components/Tile';
import {showErrorToast} from '../../components/Toast';
import {deleteModel, usesModel} from '../../core/deletions';
import {isJobActive} from '../../core/jobProgress';
import {useCore} from '../../hooks/useCore';
import {useRecords} from '../../hooks/useRecords';
import {commonStyles} from '../../styles/commonStyles';
import {formatBytes} from '../../text/format';
import type {LanguageModel} from '../../types/translation';
import {ModelStatus} from '../shared/ModelStatus';

export function ModelList() {
  const records = useRecords(stores => stores.models);
  return (
    <Tile>
      {sortBy(records, record => record.lang).map(record => (
        <ModelRow key={record.lang} record={record} />
      ))}
      {records.length === 0 && (
        <AppText tone="secondary">
          None yet. Cuelight offers the right model when you translate a file.
        </AppText>
      )}
    </Tile>
  );
}

function ModelRow({record}: {record: LanguageModel}) {
  const core = useCore();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const {lang, sizeBytes} = record;
  const name = core.services.modelCatalog.findModel(lang)?.name ?? lang;
  const isInUse = useRecords(stores => stores.jobs).some(
    job => isJobActive(job) && usesModel(core, job, lang),
  );

  return (
    <View style={commonStyles.row}>
      <TextPair title={name}>
        <View style={commonStyles.wrapRow}>
          <ModelStatus record={record} />
          {sizeBytes !== undefined && (
            <AppText tone="secondary">{formatBytes(sizeBytes)}</AppText>
          )}
        </View>
      </TextPair>
      <IconButton
        label={`Delete ${name} model`}
        icon={TrashBinTrashIcon}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <ConfirmDialog
          title={`Delete the ${name} model?`}
          message={
            isInUse
              ? 'A translation is using this model and will be cancelled.'
              : 'Your translated files stay. You can download the model again later.'
          }
          actions={[
            {
              label: 'Delete',
              isDestructive: true,
              onPress: () => deleteModel(core, lang).catch(showErrorToast),
            },
          ]}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </View>
  );
}
