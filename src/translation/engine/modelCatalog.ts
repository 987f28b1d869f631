import {getLanguage, getLanguageName} from '../../languages/languages';
import type {ModelCatalog, ModelInfo} from '../../services/ModelStore';
import type {LanguageTag} from '../../types/language';
import {ModelError} from './ModelError';
import {
  PIVOT_LANGUAGE,
  SAMPLE_SENTENCES,
  SOURCE_ONLY_LANGUAGES,
} from './modelLanguages';

/** Size of an export with OPUS-MT's largest vocabulary, 65,001 tokens. */
const ESTIMATED_SIZE_BYTES = 114_000_000;

export interface OpusMtModel extends ModelInfo {
  targetLang: LanguageTag;
  /** A sentence in the source language. */
  sampleSentence: string;
}

/** Returns the `lang` of a pair's model. Variants use the model of their base language. */
export function getModelLang(
  sourceLang: LanguageTag,
  targetLang: LanguageTag,
): string {
  return `${getLanguage(sourceLang).language}-${getLanguage(targetLang).language}`;
}

function listTargetLanguages(sourceLang: LanguageTag): LanguageTag[] {
  if (sourceLang !== PIVOT_LANGUAGE) {
    return [PIVOT_LANGUAGE];
  }
  return Object.keys(SAMPLE_SENTENCES).filter(
    code => code !== PIVOT_LANGUAGE && !SOURCE_ONLY_LANGUAGES.includes(code),
  );
}

const MODELS = Object.entries(SAMPLE_SENTENCES).flatMap(
  ([sourceLang, sampleSentence]) =>
    listTargetLanguages(sourceLang).map((targetLang): OpusMtModel => ({
      lang: getModelLang(sourceLang, targetLang),
      name: `${getLanguageName(sourceLang)} → ${getLanguageName(targetLang)}`,
      sizeBytes: ESTIMATED_SIZE_BYTES,
      targetLang,
      sampleSentence,
    })),
);

const modelsByLang = new Map(MODELS.map(model => [model.lang, model]));

/** Throws ModelError when the catalogue has no model for `lang`. */
export function getOpusMtModel(lang: string): OpusMtModel {
  const model = modelsByLang.get(lang);
  if (!model) {
    throw new ModelError('unsupported_pair', `No model has lang "${lang}".`);
  }
  return model;
}

function findStep(sourceLang: LanguageTag, targetLang: LanguageTag) {
  const model = modelsByLang.get(getModelLang(sourceLang, targetLang));
  return model && {sourceLang, targetLang, model};
}

export const opusMtCatalog: ModelCatalog = {
  findModel: lang => modelsByLang.get(lang),

  findRoute(sourceLang, targetLang) {
    if (getLanguage(sourceLang).language === getLanguage(targetLang).language) {
      return undefined;
    }
    const directStep = findStep(sourceLang, targetLang);
    if (directStep) {
      return [directStep];
    }
    const firstStep = findStep(sourceLang, PIVOT_LANGUAGE);
    const secondStep = findStep(PIVOT_LANGUAGE, targetLang);
    return firstStep && secondStep && [firstStep, secondStep];
  },
};
