import Share from 'react-native-share';
import uuid from 'react-native-uuid';
import type {SharedFile} from '../src/services/Device';
import {TEMP_DIRECTORY} from '../src/services/FileSystem';
import {readFile, resolveStoragePath, writeFile} from './fileSystem';

/** The only directory that Android's FileProvider exposes: see res/xml/file_provider_paths.xml. */
const SHARE_DIRECTORY = `${TEMP_DIRECTORY}/share`;

/**
 * Shares a copy, because the receiving app sees the name that a file has on
 * disk. That app may read the copy after the share sheet closes, so the copy
 * remains until the next start deletes TEMP_DIRECTORY.
 */
export async function shareFile({
  path,
  fileName,
  mimeType,
}: SharedFile): Promise<void> {
  const copyDirectory = `${SHARE_DIRECTORY}/${uuid.v4()}`;
  await writeFile(`${copyDirectory}/${fileName}`, await readFile(path));

  const directoryUrl = encodeURI(`file://${resolveStoragePath(copyDirectory)}`);
  await Share.open({
    url: `${directoryUrl}/${encodeURIComponent(fileName)}`,
    type: mimeType,
    showAppsToView: true,
    failOnCancel: false,
  });
}
