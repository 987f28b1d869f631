import {useState} from 'react';
import {GlobalIcon} from '../../components/icons';
import {TileButton} from '../../components/Tile';
import {useCore} from '../../hooks/useCore';
import {useSettings} from '../../hooks/useSettings';
import {getLanguageName} from '../../languages/languages';
import type {LanguageTag} from '../../types/language';
import {LanguageSheet} from '../shared/LanguageSheet';

export function DefaultLanguagesTile() {
  const {languageFilter} = useCore();
  const {settings, defaultSettings, saveSettings} = useSettings();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const names = settings.defaultLanguages.map(getLanguageName).join(', ');

  function changeDefaults(defaultLanguages: LanguageTag[]) {
    languageFilter.setState({selection: undefined});
    saveSettings({defaultLanguages});
  }

  return (
    <>
      <TileButton
        icon={GlobalIcon}
        label="Default languages"
        value={names || 'All languages'}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <LanguageSheet
          title="Default languages"
          initialSelection={settings.defaultLanguages}
          defaultSelection={defaultSettings.defaultLanguages}
          confirmLabel="Done"
          onChange={changeDefaults}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
