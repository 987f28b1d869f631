import {serializeSubtitle} from '../../src/subtitles/document';
import {parseSubtitle} from '../../src/subtitles/parseSubtitle';
import {translateDocument} from '../../src/translation/translateDocument';
import {listCueTexts} from '../subtitles/samples';

/**
 * Translates `source` with `translate`, which defaults to the identity. Returns
 * the translator's inputs, the saved file, and the cue texts parsed from it.
 */
export async function translateSource(
  source,
  {
    translate = text => text,
    sourceLang = 'en',
    targetLang = 'fr',
    ...options
  } = {},
) {
  const inputs = [];
  const translator = {
    async translate(text, ...args) {
      inputs.push(text);
      return translate(text, ...args);
    },
  };
  const document = await translateDocument(parseSubtitle(source), {
    steps: [{sourceLang, targetLang}],
    translator,
    ...options,
  });
  const output = serializeSubtitle(document);
  return {inputs, output, texts: listCueTexts(output)};
}
