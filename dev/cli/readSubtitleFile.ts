import {readFile} from 'node:fs/promises';
import {AppError} from '../../src/services/errors';
import type {SubtitleDocument} from '../../src/subtitles/document';
import {readDownload} from '../../src/subtitles/readDownload';
import type {LanguageTag} from '../../src/types/language';
import {zipReader} from '../zipReader';

/** Reads a local file as the app reads a download. Rejects with an AppError. */
export async function readSubtitleFile(
  path: string,
  language: LanguageTag,
  entryPath?: string,
): Promise<SubtitleDocument> {
  const bytes = await readFile(path).catch((error: NodeJS.ErrnoException) => {
    const userMessage = `Cannot read "${path}": ${error.code}.`;
    throw new AppError('unreadable_file', error.message, userMessage);
  });
  const content = await readDownload(bytes, {language, zipReader, entryPath});
  if (content.kind === 'choice') {
    const paths = content.entries.map(entry => `  ${entry.path}`);
    throw new AppError(
      'entry_required',
      `Archive has ${paths.length} subtitles and entryPath is undefined.`,
      [
        'This archive has several subtitles. Choose one with --entry:',
        ...paths,
      ].join('\n'),
    );
  }
  return content.document;
}
