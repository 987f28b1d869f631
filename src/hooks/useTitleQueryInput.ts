import {useState} from 'react';
import {useDebouncedCallback} from 'use-debounce';
import {
  parseTitleQuery,
  validateTitleQuery,
  type TitleQueryError,
} from '../search/parseTitleQuery';

const DEBOUNCE_MS = 400;

/** Holds the text of the title field. `query` is its last valid, debounced value. */
export function useTitleQueryInput(
  initialText: string,
  onSubmit: (text: string) => void,
) {
  const [text, setText] = useState(initialText);
  const [query, setQuery] = useState(() => parseTitleQuery(initialText));
  const [queryError, setQueryError] = useState<TitleQueryError>();

  /** Returns whether `nextText` is a valid query. */
  function applyText(nextText: string): boolean {
    const nextQuery = parseTitleQuery(nextText);
    const error = validateTitleQuery(nextQuery);
    setQueryError(error);
    if (!error) {
      setQuery(nextQuery);
    }
    return !error;
  }
  const applyTextDebounced = useDebouncedCallback(applyText, DEBOUNCE_MS);

  function changeText(nextText: string) {
    setText(nextText);
    applyTextDebounced(nextText);
  }

  function submitText() {
    applyTextDebounced.cancel();
    if (applyText(text)) {
      onSubmit(text.trim());
    }
  }

  return {text, query, queryError, changeText, submitText};
}
