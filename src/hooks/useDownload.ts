import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {showErrorToast} from '../components/Toast';
import {
  downloadSubtitle,
  saveDownload,
  type DownloadOutcome,
  type DownloadRequest,
} from '../core/downloads';
import type {SubtitleFile} from '../types/subtitle';
import {useCore} from './useCore';

export function useDownload(
  request: DownloadRequest,
  onSaved: (file: SubtitleFile) => void,
) {
  const core = useCore();
  const [choice, setChoice] =
    useState<Extract<DownloadOutcome, {kind: 'choice'}>>();
  const {mutate, isPending} = useMutation({
    mutationFn: (runStep: () => Promise<DownloadOutcome>) => runStep(),
    onError: showErrorToast,
  });

  function onSuccess(outcome: DownloadOutcome) {
    if (outcome.kind === 'saved') {
      onSaved(outcome.file);
    } else {
      setChoice(outcome);
    }
  }

  return {
    isDownloading: isPending,
    startDownload: () =>
      mutate(() => downloadSubtitle(core, request), {onSuccess}),
    archiveChoice: choice && {
      entries: choice.entries,
      onClose: () => setChoice(undefined),
      onChoose(entryPath: string) {
        setChoice(undefined);
        mutate(() => saveDownload(core, request, choice.archive, entryPath), {
          onSuccess,
        });
      },
    },
  };
}
