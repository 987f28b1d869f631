import {useEffect, useRef} from 'react';
import uuid from 'react-native-uuid';
import {showErrorToast} from '../components/Toast';
import {saveSearch} from '../store/searchActivity';
import type {EpisodeRef, TitleRef} from '../types/title';
import {useCore} from './useCore';

/** Makes one history entry per submitted search, starting with `initialQuery`. */
export function useSearchHistoryEntry(initialQuery: string) {
  const {stores} = useCore();
  /** The last entry, until a pick completes it. */
  const openEntry = useRef<{id: string; query: string}>(undefined);

  useEffect(() => {
    openEntry.current ??= {id: uuid.v4(), query: initialQuery};
    saveSearch(stores, openEntry.current).catch(showErrorToast);
  }, [stores, initialQuery]);

  function recordSubmit(query: string) {
    if (query !== openEntry.current?.query) {
      openEntry.current = {id: uuid.v4(), query};
      saveSearch(stores, openEntry.current).catch(showErrorToast);
    }
  }

  function recordPick(query: string, title: TitleRef, episode?: EpisodeRef) {
    const id = openEntry.current?.id ?? uuid.v4();
    openEntry.current = undefined;
    saveSearch(stores, {id, query, title, episode}).catch(showErrorToast);
  }

  return {recordSubmit, recordPick};
}
