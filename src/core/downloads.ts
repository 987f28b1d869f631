import uuid from 'react-native-uuid';
import {getLanguageTag} from '../languages/languages';
import {getBaseName, stripExtension} from '../library/fileNames';
import {runWithTimeout} from '../services/abort';
import type {ArchiveEntry} from '../services/Device';
import {readDownload} from '../subtitles/readDownload';
import type {SubtitleFile, SubtitleResult} from '../types/subtitle';
import type {TitleRef} from '../types/title';
import type {AppCore} from './openAppCore';

export interface DownloadRequest {
  title: TitleRef;
  result: SubtitleResult;
}

export type DownloadOutcome =
  | {kind: 'saved'; file: SubtitleFile}
  | {kind: 'choice'; archive: Uint8Array; entries: ArchiveEntry[]};

/**
 * Derives the file id from the request, so that a repeated download maps to
 * the saved file without `sourceFileId` being stored.
 */
export function getDownloadFileId(
  {title, result}: DownloadRequest,
  entryPath?: string,
): string {
  const name = JSON.stringify([
    title.id,
    result.season,
    result.episode,
    result.sourceId,
    result.sourceFileId,
    entryPath,
  ]);
  return String(uuid.v5(name, uuid.URL));
}

export async function downloadSubtitle(
  core: AppCore,
  request: DownloadRequest,
): Promise<DownloadOutcome> {
  const {sourceId, sourceFileId} = request.result;
  const bytes = await runWithTimeout(signal =>
    core.services.subtitleSources[sourceId].download(sourceFileId, signal),
  );
  return saveDownload(core, request, bytes);
}

/** `entryPath` is the viewer's choice from an archive with several subtitles. */
export async function saveDownload(
  {device, library, stores}: AppCore,
  request: DownloadRequest,
  bytes: Uint8Array,
  entryPath?: string,
): Promise<DownloadOutcome> {
  const {title, result} = request;
  const content = await readDownload(bytes, {
    language: getLanguageTag(result),
    zipReader: device.zipReader,
    entryPath,
  });
  if (content.kind === 'choice') {
    return {...content, archive: bytes};
  }

  const {season, episode, language, variant, sourceId} = result;
  const summary = {
    id: getDownloadFileId(request, entryPath),
    titleName: title.name,
    season,
    episode,
    language,
    variant,
    sourceId,
  };
  const file = await library.saveFile(
    {
      ...summary,
      titleId: title.id,
      posterUrl: title.posterUrl,
      release: stripExtension(
        entryPath ? getBaseName(entryPath) : result.release,
      ),
      origin: 'downloaded',
    },
    content.document,
  );
  await stores.downloads.putRecord({
    ...summary,
    fileId: file.id,
    at: file.createdAt,
  });
  return {kind: 'saved', file};
}
