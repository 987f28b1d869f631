import {ConfirmDialog} from '../../components/ConfirmDialog';
import {showErrorToast} from '../../components/Toast';
import {deleteSubtitle} from '../../core/deletions';
import {isJobActive} from '../../core/jobProgress';
import {useCore} from '../../hooks/useCore';
import {useRecords} from '../../hooks/useRecords';
import {formatCount} from '../../text/format';
import type {SubtitleFile} from '../../types/subtitle';

interface DeleteFileDialogProps {
  file: SubtitleFile;
  onClose(): void;
  onConfirm?(): void;
}

export function DeleteFileDialog({
  file,
  onClose,
  onConfirm,
}: DeleteFileDialogProps) {
  const core = useCore();
  const hasActiveJob = useRecords(stores => stores.jobs).some(
    job => job.fileId === file.id && isJobActive(job),
  );
  const translationCount = core.library.listTranslations(file).length;

  function createAction(label: string, includeTranslations: boolean) {
    return {
      label,
      isDestructive: includeTranslations || translationCount === 0,
      onPress() {
        onConfirm?.();
        deleteSubtitle(core, file, {includeTranslations}).catch(showErrorToast);
      },
    };
  }

  const sentences = [
    `${file.release} will be removed from this device.`,
    hasActiveJob && 'Its unfinished translation will be cancelled.',
    translationCount > 0 &&
      `It has ${formatCount(translationCount, 'translation')}. Delete ${translationCount === 1 ? 'that' : 'those'} too?`,
  ];
  return (
    <ConfirmDialog
      title="Delete this subtitle?"
      message={sentences.filter(Boolean).join(' ')}
      actions={
        translationCount > 0
          ? [
              createAction('Keep translations', false),
              createAction('Delete all', true),
            ]
          : [createAction('Delete', false)]
      }
      onClose={onClose}
    />
  );
}
