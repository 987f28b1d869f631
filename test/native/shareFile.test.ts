import {readFileSync} from 'node:fs';
import {posix} from 'node:path';
import Share from 'react-native-share';
import {beforeEach, expect, test, vi} from 'vitest';
import {fileSystem} from '../../native/fileSystem';
import {shareFile} from '../../native/shareFile';
import {
  DOCUMENT_DIRECTORY,
  files,
  resetFileSystem,
} from './mocks/reactNativeFs';

vi.mock('react-native-fs', () => import('./mocks/reactNativeFs'));
vi.mock('react-native-share', () => ({default: {open: vi.fn()}}));

const FILE = {
  path: 'subtitles/tt0211915/1.srt',
  fileName: 'Amélie #1 100%.he.srt',
  mimeType: 'application/x-subrip',
};

function getSharedPath() {
  const [{url}] = Share.open.mock.lastCall;
  return decodeURIComponent(new URL(url).pathname);
}

beforeEach(async () => {
  resetFileSystem();
  await fileSystem.writeText(FILE.path, '\uFEFFשלום');
});

test('shares a file named fileName', async () => {
  await shareFile(FILE);
  expect(posix.basename(getSharedPath())).toBe(FILE.fileName);
});

test('keeps an identical copy after the share sheet closes', async () => {
  await shareFile(FILE);
  expect(files.get(getSharedPath())).toEqual(Buffer.from('\uFEFFשלום'));
});

test("shares from the directory of Android's FileProvider", async () => {
  const providerPaths = readFileSync(
    'android/app/src/main/res/xml/file_provider_paths.xml',
    'utf8',
  );
  const [, providerDirectory] = providerPaths.match(
    /<files-path .*path="(.+)"/,
  );
  await shareFile(FILE);
  expect(getSharedPath()).toContain(
    `${DOCUMENT_DIRECTORY}/${providerDirectory}`,
  );
});

test('resolves when the share sheet is dismissed', async () => {
  Share.open.mockImplementation(async ({failOnCancel = true}) => {
    if (failOnCancel) {
      throw new Error('User did not share');
    }
    return {success: false, dismissedAction: true};
  });
  await expect(shareFile(FILE)).resolves.toBeUndefined();
});
