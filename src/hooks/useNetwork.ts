import {useStore} from 'zustand';
import type {NetworkState} from '../services/Device';
import {useCore} from './useCore';

export function useNetwork(): NetworkState {
  return useStore(useCore().network);
}
