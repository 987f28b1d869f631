import fc from 'fast-check';
import {strToU8, zipSync} from 'fflate';
import {expect, test} from 'vitest';
import {zipReader} from '../../dev/zipReader';
import {AppError} from '../../src/services/errors';
import {serializeSubtitle} from '../../src/subtitles/document';
import {parseSubtitle} from '../../src/subtitles/parseSubtitle';
import {buildPreview} from '../../src/subtitles/preview';
import {readDownload} from '../../src/subtitles/readDownload';
import {
  adversarialText,
  mutateBytes,
  PROPERTY_OPTIONS,
  subtitleSource,
} from './arbitraries';
import {
  BOM,
  createAss,
  createSrt,
  createVtt,
  listCueTexts,
  listPreviewTexts,
  listTimings,
} from './samples';

test('serializing a parsed document returns its source', () => {
  fc.assert(
    fc.property(subtitleSource, adversarialText, (source, trailingText) => {
      const text = source + trailingText.replaceAll(BOM, '');
      expect(serializeSubtitle(parseSubtitle(text))).toBe(BOM + text);
    }),
    PROPERTY_OPTIONS,
  );
});

test('standard and irregular timing lines yield the same cues', () => {
  fc.assert(
    fc.property(subtitleSource, source => {
      const irregularSource = source.replaceAll(' --> ', ' -> ');
      expect(listCueTexts(irregularSource)).toEqual(listCueTexts(source));
      expect(listTimings(irregularSource)).toEqual(listTimings(source));
    }),
    PROPERTY_OPTIONS,
  );
});

test.each([
  ['file', source => strToU8(source)],
  [
    'archive',
    source => zipSync({'a.srt': strToU8(source)}, {mtime: '2020-01-02'}),
  ],
])('a mutated %s yields cues or an AppError', async (_name, encodeSource) => {
  await fc.assert(
    fc.asyncProperty(
      mutateBytes(subtitleSource.map(encodeSource)),
      async bytes => {
        const outcome = await readDownload(bytes, {language: 'en', zipReader})
          .then(({document}) => buildPreview(document, 'en'))
          .catch(error => error);
        expect(outcome).toSatisfy(
          value => value instanceof AppError || value.length > 0,
        );
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test.each([
  '<',
  '<font ',
  '<v ',
  '{',
  '{\\',
  '&',
  ' ',
  '\r',
  '\n',
  '1',
  '1:',
  '.',
  '-',
  '- >',
  'א.',
  '<i>',
  '\\N',
])('reads a cue with 100,000 repetitions of %j', unit => {
  for (const createSource of [createSrt, createVtt, createAss]) {
    const source = createSource(`${unit.repeat(100_000)}x`, 'NOTE');
    expect(listPreviewTexts(source)).toHaveLength(2);
  }
});
