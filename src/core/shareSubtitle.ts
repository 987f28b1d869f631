import {buildSharedName} from '../library/fileNames';
import type {Device} from '../services/Device';
import type {SubtitleFile, SubtitleFormat} from '../types/subtitle';

const MIME_TYPES: Record<SubtitleFormat, string> = {
  srt: 'application/x-subrip',
  vtt: 'text/vtt',
  ass: 'text/x-ssa',
  ssa: 'text/x-ssa',
};

export function shareSubtitle(
  device: Device,
  file: SubtitleFile,
): Promise<void> {
  return device.shareFile({
    path: file.localPath,
    fileName: buildSharedName(file),
    mimeType: MIME_TYPES[file.format],
  });
}
