import {useMemo} from 'react';
import {showErrorToast} from '../components/Toast';
import {getDefaultSettings, updateSettings} from '../store/settings';
import type {Settings} from '../types/settings';
import {useCore} from './useCore';
import {useRecords} from './useRecords';

export function useSettings() {
  const core = useCore();
  const [storedSettings] = useRecords(stores => stores.settings);
  const defaultSettings = useMemo(
    () => getDefaultSettings(core.device.getLocale()),
    [core],
  );
  const settings: Settings = {...defaultSettings, ...storedSettings};

  async function saveSettings(changes: Partial<Settings>) {
    await updateSettings(core.stores, changes).catch(showErrorToast);
  }

  return {settings, defaultSettings, saveSettings};
}
