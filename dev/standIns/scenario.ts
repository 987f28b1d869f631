import {createStore} from 'zustand/vanilla';
import type {SourceId} from '../../src/types/subtitle';

/** Duration of a call in the `slow` mode. */
export const SLOW_DELAY_MS = 2500;

/** `empty` affects only searches and `quota` only downloads. The other modes affect both. */
export type SourceMode =
  'normal' | 'slow' | 'timeout' | 'fail' | 'empty' | 'quota';

/** The behaviour of the stand-ins. Each reads it at call time. */
export interface Scenario extends Record<SourceId, SourceMode> {
  titleSearch: 'normal' | 'empty' | 'fail';
  titleDelayMs: number;
  seasons: 'normal' | 'slow' | 'unknown';
  sourceDelayMs: number;
  /** Total row count of the two general sources, over 60 languages. 0 selects the regular releases. */
  resultCount: number;
  modelDownload: 'normal' | 'interrupt';
  modelStepMs: number;
  /** Duration of one Translator call. */
  translationDelayMs: number;
  network: 'online' | 'metered' | 'offline';
  storage: 'normal' | 'low';
  /** The answer to the permission prompt. */
  notificationPermission: 'grant' | 'deny';
}

export const scenarioStore = createStore<Scenario>(() => ({
  titleSearch: 'normal',
  titleDelayMs: 250,
  seasons: 'normal',
  general1: 'normal',
  general2: 'normal',
  hebrew: 'normal',
  sourceDelayMs: 300,
  resultCount: 0,
  modelDownload: 'normal',
  modelStepMs: 150,
  translationDelayMs: 30,
  network: 'online',
  storage: 'normal',
  notificationPermission: 'grant',
}));
