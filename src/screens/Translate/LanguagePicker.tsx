import {PickerField} from '../../components/PickerField';
import {ValueTile} from '../../components/ValueTile';
import {getLanguageName, UNKNOWN_LANGUAGE} from '../../languages/languages';
import type {LanguageTag} from '../../types/language';

const PLACEHOLDER_OPTION = {value: UNKNOWN_LANGUAGE.tag, label: 'Choose'};

interface LanguagePickerProps {
  label: string;
  caption: string;
  tags: readonly LanguageTag[];
  value: LanguageTag | undefined;
  onChange(tag: LanguageTag): void;
}

export function LanguagePicker({
  label,
  caption,
  tags,
  value,
  onChange,
}: LanguagePickerProps) {
  const options = tags.map(tag => ({value: tag, label: getLanguageName(tag)}));
  const selectedOption = options.find(option => option.value === value);
  const displayedOption = selectedOption ?? PLACEHOLDER_OPTION;
  return (
    <PickerField
      label={label}
      options={selectedOption ? options : [PLACEHOLDER_OPTION, ...options]}
      value={displayedOption.value}
      disabled={tags.length === 0}
      onChange={onChange}>
      <ValueTile
        caption={caption}
        value={displayedOption.label}
        watermark={selectedOption?.label}
        isEditable={tags.length > 0}
      />
    </PickerField>
  );
}
