import {useStore} from 'zustand';
import type {Collection} from '../store/Collection';
import type {Stores} from '../store/openStores';
import {useCore} from './useCore';

export function useRecords<Item>(
  selectCollection: (stores: Stores) => Collection<Item>,
): readonly Item[] {
  return useStore(selectCollection(useCore().stores).state);
}

export function useFile(fileId: string) {
  return useRecords(stores => stores.files).find(file => file.id === fileId);
}
