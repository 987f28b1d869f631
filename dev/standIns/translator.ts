import pLimit from 'p-limit';
import type {Translator} from '../../src/services/Translator';
import {waitForDelay} from './waitForDelay';

interface TranslatorStandInOptions {
  /** Returns the duration of one `translate` call. Read when the call starts. */
  getDelayMs(): number;
}

/** Accepts any language pair, runs one call at a time and returns `[targetLang] text`. */
export function createTranslatorStandIn({
  getDelayMs,
}: TranslatorStandInOptions): Translator {
  const runSerially = pLimit(1);
  return {
    translate: (text, _context, _sourceLang, targetLang, signal) =>
      runSerially(async () => {
        await waitForDelay(getDelayMs(), signal);
        return `[${targetLang}] ${text}`;
      }),
    async releaseModel() {},
  };
}
