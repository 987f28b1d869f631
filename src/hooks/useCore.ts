import {createContext, useContext} from 'react';
import type {AppCore} from '../core/openAppCore';

export const CoreContext = createContext<AppCore | undefined>(undefined);

export function useCore(): AppCore {
  const core = useContext(CoreContext);
  if (!core) {
    throw new Error('useCore requires a CoreContext provider.');
  }
  return core;
}
