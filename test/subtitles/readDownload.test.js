import {gzipSync, strToU8, zipSync} from 'fflate';
import {describe, expect, test, vi} from 'vitest';
import {zipReader} from '../../dev/zipReader';
import {readDownload} from '../../src/subtitles/readDownload';
import {MAX_SUBTITLE_BYTES} from '../../src/types/subtitle';
import {createSrt, createVtt} from './samples';

const SRT = createSrt('Cast off.');

function createZip(files) {
  const entries = Object.entries(files).map(([path, content]) => [
    path,
    Uint8Array.from(Buffer.from(content)),
  ]);
  return zipSync(Object.fromEntries(entries));
}

function readContent(content, options) {
  return readDownload(Buffer.from(content), {
    language: 'en',
    zipReader,
    ...options,
  });
}

describe('refusals', () => {
  test.each([
    ['an empty file', '', 'no subtitle lines'],
    ['a header without cues', 'WEBVTT\n\nNOTE empty', 'no subtitle lines'],
    ['an HTML page', '<!DOCTYPE html>\n<html>Not found</html>', 'web page'],
    ['an HTTP response', 'HTTP/1.1 503 Busy\n\nLater', 'web page'],
    ['MicroDVD', '{10}{50}Cast off.|Now.', 'MicroDVD'],
    ['MPL2', '[10][50]Cast off.', 'MPL2'],
    ['TTML', '<?xml version="1.0"?>\n<tt><head/></tt>', 'TTML'],
    ['RAR', 'Rar!\x1a\x07\x00', 'RAR'],
    ['gzip', gzipSync(strToU8(SRT)), 'gzip'],
    ['a truncated zip', createZip({'a.srt': SRT}).subarray(0, 40), 'damaged'],
    ['a zip without subtitles', createZip({'a.nfo': 'Info'}), 'no SRT'],
    ['a zip in a zip', createZip({'a.srt': createZip({})}), 'nested zip'],
  ])('names the cause for %s', async (_name, content, expectedText) => {
    await expect(readContent(content)).rejects.toMatchObject({
      userMessage: expect.stringContaining(expectedText),
    });
  });
});

describe('size limit', () => {
  const oversizedSrt = SRT.padEnd(MAX_SUBTITLE_BYTES + 1);

  test('accepts a file at the limit', async () => {
    const {kind} = await readContent(SRT.padEnd(MAX_SUBTITLE_BYTES));
    expect(kind).toBe('subtitle');
  });

  test('rejects a file over the limit', async () => {
    await expect(readContent(oversizedSrt)).rejects.toMatchObject({
      code: 'file_too_large',
    });
  });

  test('rejects an oversized entry without decompressing it', async () => {
    const readEntry = vi.fn();
    const result = readContent(createZip({'a.srt': oversizedSrt}), {
      zipReader: {...zipReader, readEntry},
    });
    await expect(result).rejects.toMatchObject({code: 'file_too_large'});
    expect(readEntry).not.toHaveBeenCalled();
  });

  test('rejects an entry that exceeds its declared size and the limit', async () => {
    const readEntry = async () => strToU8(oversizedSrt);
    const result = readContent(createZip({'a.srt': SRT}), {
      zipReader: {...zipReader, readEntry},
    });
    await expect(result).rejects.toMatchObject({code: 'file_too_large'});
  });
});

describe('archives', () => {
  const twoSubtitles = createZip({'a.srt': SRT, 'b.vtt': createVtt('Ahoy')});

  test('unpacks the only subtitle among other entries', async () => {
    const archive = createZip({
      '__MACOSX/Subs/a.srt': 'metadata',
      'Subs/._a.srt': 'metadata',
      'readme.txt': 'Enjoy',
      'Subs/../Á b.SRT': SRT,
    });
    const {document} = await readContent(archive);
    expect(document.source).toBe(SRT);
  });

  test('takes the format from the content, not the extension', async () => {
    const {document} = await readContent(
      createZip({'a.srt': createVtt('Ahoy')}),
    );
    expect(document.format).toBe('vtt');
  });

  test('offers a choice between several subtitles', async () => {
    expect(await readContent(twoSubtitles)).toMatchObject({
      kind: 'choice',
      entries: [{path: 'a.srt'}, {path: 'b.vtt'}],
    });
  });

  test('reads the entry at entryPath', async () => {
    const {document} = await readContent(twoSubtitles, {entryPath: 'b.vtt'});
    expect(document.cues[0].text).toBe('Ahoy');
  });

  test('rejects an unknown entryPath', async () => {
    await expect(
      readContent(twoSubtitles, {entryPath: 'c.srt'}),
    ).rejects.toMatchObject({code: 'missing_entry'});
  });
});
