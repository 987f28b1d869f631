import isEqual from 'lodash/isEqual';
import {TextButton} from '../../components/TextButton';
import {useAppendOnlyList} from '../../hooks/useAppendOnlyList';
import {useSettings} from '../../hooks/useSettings';
import {formatCount} from '../../text/format';
import {LanguageSheet} from '../shared/LanguageSheet';
import type {ResultsState} from './ResultsState';

export function ResultLanguageSheet({
  filter: {selection, setSelection},
  filtered,
  onClose,
}: ResultsState & {onClose(): void}) {
  const {settings, saveSettings} = useSettings();
  const availableTags = useAppendOnlyList(filtered.availableTags);
  const isDefault = isEqual(selection, settings.defaultLanguages);

  return (
    <LanguageSheet
      title="Languages"
      initialSelection={selection}
      defaultSelection={settings.defaultLanguages}
      availableTags={availableTags}
      counts={filtered.counts}
      confirmLabel={`Show ${formatCount(filtered.rows.length, 'subtitle')}`}
      onChange={setSelection}
      onClose={onClose}>
      <TextButton
        label={isDefault ? 'These are your defaults' : 'Save as my defaults'}
        tone={isDefault ? 'text' : 'info'}
        disabled={isDefault}
        onPress={() => saveSettings({defaultLanguages: selection})}
      />
    </LanguageSheet>
  );
}
