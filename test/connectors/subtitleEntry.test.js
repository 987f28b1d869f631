import {expect, test} from 'vitest';
import {
  getSubtitleDetails,
  subtitleEntrySchema,
} from '../../connectors/addon/subtitleEntry';

function parseEntry(fields) {
  const entry = subtitleEntrySchema.parse({
    id: 1,
    url: 'https://files.example/1',
    lang: 'eng',
    ...fields,
  });
  return getSubtitleDetails(entry, entry.url);
}

test.each([
  {movieReleaseName: 'Up 2009-FLUX', releaseName: 'other'},
  {movieReleaseName: ' ', releaseName: 'Up 2009-FLUX', fileName: 'other'},
  {subtitleFileName: 'Up 2009-FLUX.srt', fileName: 'other'},
  {fileName: 'Up 2009-FLUX.ZIP', label: 'other'},
  {releaseName: {}, label: 'Up 2009-FLUX'},
  {id: '[SITE]Up 2009-FLUX'},
  {url: 'https://files.example/key/Up%202009-FLUX.srt?token=1'},
])('reads the release from %j', fields => {
  expect(parseEntry(fields).release).toBe('Up 2009-FLUX');
});

test('names an entry that has no name', () => {
  expect(parseEntry({url: 'https://files.example/?id=1'}).release).toBe(
    'Unnamed release',
  );
});

test.each([
  [{releaseName: 'Up', fileName: 'Up.ASS'}, 'ass'],
  [{url: 'https://files.example/1.vtt?name=a.ssa'}, 'vtt'],
  [{releaseName: 'Kick.Ass.2010', releaseFormat: 'BluRay'}, 'srt'],
])('guesses the format of %j as %s', (fields, format) => {
  expect(parseEntry(fields).format).toBe(format);
});

test.each([
  [{}, undefined],
  [{downloads: null}, undefined],
  [{downloads: 0}, 0],
  [{downloadCount: '120'}, 120],
])('reads the download count of %j as %s', (fields, downloads) => {
  expect(parseEntry(fields).downloads).toBe(downloads);
});

test.each([
  [{fileName: 'Up.2009.HI.srt'}, true],
  [{releaseName: 'Up.2009', fileName: 'up_en_sdh.srt'}, true],
  [{label: 'English [CC]'}, true],
  [{fileName: 'Up.2009.en.hi.srt'}, true],
  [{fileName: 'Up.2009.hi.srt', lang: 'hin'}, false],
  [{fileName: 'Up.2009.hi.sdh.srt', lang: 'hin'}, true],
  [{releaseName: 'Hi.Mom.2021.Hi10P-ACCESS'}, false],
  [{releaseName: 'Up.2009.Non-HI'}, false],
])('reads hearingImpaired of %j as %s', (fields, expected) => {
  expect(parseEntry(fields).hearingImpaired).toBe(expected);
});

test.each([
  [{fileName: 'Up.2009.forced.srt'}, true],
  [{releaseName: 'Reinforced.2020'}, false],
])('reads forced of %j as %s', (fields, expected) => {
  expect(parseEntry(fields).forced).toBe(expected);
});

test.each([
  ['pob', {language: 'pt', variant: 'pt-BR'}],
  [null, {language: 'und'}],
])('reads the language %s', (lang, expected) => {
  expect(parseEntry({lang})).toMatchObject(expected);
});
