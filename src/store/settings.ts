import {UNKNOWN_LANGUAGE} from '../languages/languages';
import {parseLanguage} from '../languages/parseLanguage';
import type {Settings} from '../types/settings';
import type {SourceId} from '../types/subtitle';
import {SETTINGS_ID, type Stores} from './openStores';

const DEFAULT_SOURCES: SourceId[] = ['general1', 'general2'];

export function getDefaultSettings(deviceLocale: string): Settings {
  const languages = new Set([parseLanguage(deviceLocale).tag, 'en']);
  languages.delete(UNKNOWN_LANGUAGE.tag);
  return {
    enabledSources: DEFAULT_SOURCES,
    defaultLanguages: [...languages],
    hiFilter: 'all',
    notifAsked: false,
  };
}

export function updateSettings(
  stores: Stores,
  changes: Partial<Settings>,
): Promise<void> {
  return stores.settings.updateRecord(SETTINGS_ID, current => ({
    ...current,
    ...changes,
  }));
}

export function setSourceEnabled(
  stores: Stores,
  sourceId: SourceId,
  isEnabled: boolean,
): Promise<void> {
  return stores.settings.updateRecord(SETTINGS_ID, current => {
    const otherSources = (current?.enabledSources ?? DEFAULT_SOURCES).filter(
      id => id !== sourceId,
    );
    return {
      ...current,
      enabledSources: isEnabled ? [...otherSources, sourceId] : otherSources,
    };
  });
}
