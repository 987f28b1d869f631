import fc from 'fast-check';
import {expect, test} from 'vitest';
import {serializeSubtitle} from '../../src/subtitles/document';
import {parseMarkup} from '../../src/subtitles/markup/parseMarkup';
import {parseSubtitle} from '../../src/subtitles/parseSubtitle';
import {
  adversarialText,
  PROPERTY_OPTIONS,
  subtitleSource,
} from '../subtitles/arbitraries';
import {listPreviewTexts, listTimings} from '../subtitles/samples';
import {translateSource} from './translateSource';

function removeCueTexts(source) {
  const document = parseSubtitle(source);
  const cues = document.cues.map(cue => ({...cue, text: ''}));
  return serializeSubtitle({...document, cues});
}

function listTags(source) {
  const {cues, format} = parseSubtitle(source);
  return cues.map(cue =>
    parseMarkup(cue.text, format).flatMap(line =>
      line.tags.map(tag => tag.source),
    ),
  );
}

function listMarkers(source) {
  return listPreviewTexts(source).map(text => text.match(/^- |ADA:|[♪[\]]/gm));
}

function listEmptyFlags(source) {
  return listPreviewTexts(source).map(text => text === '');
}

test.concurrent.each([
  ['cue count and timings', listTimings],
  ['everything outside cue text', removeCueTexts],
  ['the tags of each cue', source => listTags(source).map(tags => tags.sort())],
  ['dashes, labels, notes and brackets', listMarkers],
  ['text in every cue that had text', listEmptyFlags],
])('any translator output preserves %s', async (_name, getInvariant) => {
  await fc.assert(
    fc.asyncProperty(
      subtitleSource,
      fc.func(adversarialText),
      fc.constantFrom('fr', 'he', 'ja'),
      async (source, getOutput, targetLang) => {
        const translate = text => getOutput(text);
        const {output} = await translateSource(source, {translate, targetLang});
        expect(getInvariant(output)).toEqual(getInvariant(source));
      },
    ),
    PROPERTY_OPTIONS,
  );
});
