import {unzipSync} from 'fflate';
import type {ArchiveEntry, ZipReader} from '../src/services/Device';

/** ZipReader for Node and the browser. */
export const zipReader: ZipReader = {
  async listEntries(archive) {
    const entries: ArchiveEntry[] = [];
    unzipSync(archive, {
      filter({name, originalSize}) {
        entries.push({path: name, sizeBytes: originalSize});
        return false;
      },
    });
    return entries.filter(entry => !entry.path.endsWith('/'));
  },

  async readEntry(archive, entryPath) {
    const files = unzipSync(archive, {filter: ({name}) => name === entryPath});
    const bytes = files[entryPath];
    if (!bytes) {
      throw new Error(`Archive has no entry at entryPath "${entryPath}".`);
    }
    return bytes;
  },
};
