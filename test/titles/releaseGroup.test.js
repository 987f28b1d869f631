import {expect, test} from 'vitest';
import {hasReleaseGroup} from '../../src/search/releaseGroup';

test.each([
  ['The.Office.S04E01.720p.WEB-DL-NTb', 'NTb'],
  ['the.office.s04e01.web-dl-ntb[rarbg].en', 'NTb'],
  ['[SubsPlease] Frieren - 05', 'SubsPlease'],
  ['Dune.2021.1080p.WEBRip-[YTS.MX]', 'YTS.MX'],
  ['Heat.1995.BluRay.x264-D-Z0N3', 'D-Z0N3'],
])('"%s" has the group "%s"', (release, releaseGroup) => {
  expect(hasReleaseGroup(release, releaseGroup)).toBe(true);
});

test.each([
  ['The.Matrix.Revolutions.2003.BluRay-SPARKS', 'EVO'],
  ['Lolita.1962.DVDRip-SAiNTS', 'LOL'],
  ['Heat.1995.BluRay-SPARKS', ''],
])('"%s" lacks the group "%s"', (release, releaseGroup) => {
  expect(hasReleaseGroup(release, releaseGroup)).toBe(false);
});
