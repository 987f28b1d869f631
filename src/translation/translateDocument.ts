import differenceBy from 'lodash/differenceBy';
import {getLanguage} from '../languages/languages';
import {throwIfAborted} from '../services/abort';
import type {Translator} from '../services/Translator';
import type {SubtitleDocument} from '../subtitles/document';
import {createLineReader} from '../subtitles/logicalOrder';
import {createLineWriter} from '../subtitles/markup/serializeMarkup';
import type {LanguageTag} from '../types/language';
import {assembleLine} from './assembleLine';
import {wrapLines} from './lineLayout';
import {isTranslatable, segmentCue, type SegmentedCue} from './segmentCue';
import type {Segment} from './segments';
import {groupSentences} from './sentences';
import {distributeTranslation, joinSentence} from './sentenceText';
import {forEachInSlices} from './timeSlices';
import {
  translateStep,
  type SentenceText,
  type TranslationStep,
} from './translateStep';

export interface TranslateDocumentOptions {
  /** One step, or two through English. Each finishes before the next starts. */
  steps: readonly TranslationStep[];
  translator: Translator;
  signal?: AbortSignal;
  /** `doneCues` increases across all steps and ends at the document's cue count. */
  onProgress?(doneCues: number): void;
}

export interface TranslatedDocument extends SubtitleDocument {
  /** Count of the cues with a sentence that the model failed to translate, wholly or in part. */
  untranslatedCueCount: number;
}

/** Returns the cues that have text to translate. */
async function segmentDocument(
  document: SubtitleDocument,
  signal?: AbortSignal,
): Promise<SegmentedCue[]> {
  const readLines = createLineReader(document);
  const cues: SegmentedCue[] = [];
  await forEachInSlices(
    document.cues,
    cue => {
      if (isTranslatable(cue)) {
        cues.push(segmentCue(cue, readLines(cue)));
      }
    },
    signal,
  );
  return cues.filter(cue => cue.text !== '');
}

async function extractSentences(
  cues: readonly SegmentedCue[],
  language: LanguageTag,
  signal?: AbortSignal,
): Promise<SentenceText[]> {
  const sentences: SentenceText[] = [];
  await forEachInSlices(
    await groupSentences(cues, signal),
    sentence => {
      const text = joinSentence(sentence, language);
      sentences.push({
        sentence,
        text,
        context: sentence.context,
        isComplete: true,
      });
    },
    signal,
  );
  return sentences;
}

/** Reports progress up to `cueCount - 1`. Each step has an equal share of it. */
async function translateSentences(
  sentences: readonly SentenceText[],
  cueCount: number,
  {steps, translator, signal, onProgress}: TranslateDocumentOptions,
): Promise<readonly SentenceText[]> {
  let reportedCues = 0;
  function reportProgress(completedSteps: number): void {
    const share = completedSteps / steps.length;
    const doneCues = Math.min(Math.floor(share * cueCount), cueCount - 1);
    if (doneCues > reportedCues) {
      reportedCues = doneCues;
      onProgress?.(doneCues);
    }
  }

  let results = sentences;
  for (const [stepIndex, step] of steps.entries()) {
    results = await translateStep(results, {
      step,
      translator,
      signal,
      onProgress: fraction => reportProgress(stepIndex + fraction),
    });
  }
  return results;
}

/** Writes `translations` into the cues. A sentence without one keeps its source text. */
async function assembleDocument(
  document: SubtitleDocument,
  segmentedCues: readonly SegmentedCue[],
  translations: readonly SentenceText[],
  language: LanguageTag,
  signal?: AbortSignal,
): Promise<SubtitleDocument> {
  const segmentTexts = new Map<Segment, string>();
  await forEachInSlices(
    translations,
    ({sentence, text}) => {
      const parts = distributeTranslation(sentence, text, language);
      parts.forEach(([segment, part]) => segmentTexts.set(segment, part));
    },
    signal,
  );

  const writeLines = createLineWriter(
    document,
    getLanguage(language).direction,
  );
  const cues = [...document.cues];
  await forEachInSlices(
    segmentedCues,
    ({cue, lines}) => {
      const translatedLines = lines.map(line =>
        assembleLine(line, segmentTexts),
      );
      const text = writeLines(cue, wrapLines(translatedLines));
      cues[cue.index] = {...cue, text};
    },
    signal,
  );
  return {...document, cues};
}

function countUntranslatedCues(
  sentences: readonly SentenceText[],
  translations: readonly SentenceText[],
): number {
  const failedSentences = differenceBy(
    sentences,
    translations.filter(({isComplete}) => isComplete),
    ({sentence}) => sentence,
  );
  const fragments = failedSentences.flatMap(({sentence}) => sentence.fragments);
  return new Set(fragments.map(({cue}) => cue)).size;
}

/**
 * Returns a copy of `document` in which only the text of cues differs. Rejects
 * with AbortError or with the translator's first error.
 */
export async function translateDocument(
  document: SubtitleDocument,
  options: TranslateDocumentOptions,
): Promise<TranslatedDocument> {
  const {steps, signal, onProgress} = options;
  const sourceLang = steps[0]?.sourceLang;
  const targetLang = steps[steps.length - 1]?.targetLang;
  if (sourceLang === undefined || targetLang === undefined) {
    throw new RangeError('steps must contain at least one step.');
  }

  const cueCount = document.cues.length;
  const cues = await segmentDocument(document, signal);
  const sentences = await extractSentences(cues, sourceLang, signal);
  const translations = await translateSentences(sentences, cueCount, options);
  const result = await assembleDocument(
    document,
    cues,
    translations,
    targetLang,
    signal,
  );
  throwIfAborted(signal);
  onProgress?.(cueCount);
  return {
    ...result,
    untranslatedCueCount: countUntranslatedCues(sentences, translations),
  };
}
