import {useMemo, useState} from 'react';
import {useStore} from 'zustand';
import type {LanguageTag} from '../types/language';
import type {LanguagePair} from '../types/translation';
import {useCore} from './useCore';
import {useSettings} from './useSettings';

export type LanguageFilter = ReturnType<typeof useLanguageFilter>;

export function useLanguageFilter() {
  const {languageFilter} = useCore();
  const {defaultLanguages} = useSettings().settings;
  const storedSelection = useStore(languageFilter, state => state.selection);
  /** While set, the filter shows the source language; the viewer's selection is kept. */
  const [translation, setTranslation] = useState<LanguagePair>();

  function setSelection(selection: LanguageTag[]) {
    setTranslation(undefined);
    languageFilter.setState({selection});
  }

  return {
    selection: useMemo(
      () =>
        translation
          ? [translation.sourceLang]
          : (storedSelection ?? defaultLanguages),
      [translation, storedSelection, defaultLanguages],
    ),
    setSelection,
    translation,
    setTranslation,
  };
}
