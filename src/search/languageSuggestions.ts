import sortBy from 'lodash/sortBy';
import {getLanguage} from '../languages/languages';
import type {ModelCatalog} from '../services/ModelStore';
import type {LanguageTag} from '../types/language';
import type {LanguagePair} from '../types/translation';

/** Returns an available tag with the same base language as a selected tag. */
export function findSiblingLanguage(
  selection: readonly LanguageTag[],
  availableTags: readonly LanguageTag[],
): LanguageTag | undefined {
  const selectedCodes = selection.map(tag => getLanguage(tag).language);
  return availableTags.find(
    tag =>
      !selection.includes(tag) &&
      selectedCodes.includes(getLanguage(tag).language),
  );
}

/**
 * Returns the best translation into the first selected language that has one:
 * the shortest route, then English, then the order of `availableTags`.
 */
export function suggestTranslation(
  catalog: ModelCatalog,
  selection: readonly LanguageTag[],
  availableTags: readonly LanguageTag[],
): LanguagePair | undefined {
  const candidates = selection.flatMap(targetLang =>
    availableTags.flatMap(sourceLang => {
      const steps = catalog.findRoute(sourceLang, targetLang);
      return steps ? {pair: {sourceLang, targetLang}, steps} : [];
    }),
  );
  const [best] = sortBy(candidates, [
    ({pair}) => selection.indexOf(pair.targetLang),
    ({steps}) => steps.length,
    ({pair}) => pair.sourceLang !== 'en',
  ]);
  return best?.pair;
}
