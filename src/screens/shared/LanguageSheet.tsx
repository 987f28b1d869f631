import {FlashList} from '@shopify/flash-list';
import difference from 'lodash/difference';
import union from 'lodash/union';
import xor from 'lodash/xor';
import {useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Sheet} from '../../components/Sheet';
import {TextField} from '../../components/TextField';
import {getLanguage, LANGUAGES, type Language} from '../../languages/languages';
import {searchLanguages} from '../../languages/searchLanguages';
import type {LanguageCounts} from '../../search/results';
import {commonStyles} from '../../styles/commonStyles';
import {spacing} from '../../styles/theme';
import type {LanguageTag} from '../../types/language';
import {LanguageRow} from './LanguageRow';

interface LanguageSheetProps {
  title: string;
  initialSelection: LanguageTag[];
  /** The selection that Reset restores. */
  defaultSelection: LanguageTag[];
  availableTags?: readonly LanguageTag[];
  counts?: LanguageCounts;
  confirmLabel: string;
  /** Rendered before the buttons. */
  children?: ReactNode;
  /** Called on every change, so that closing the sheet loses nothing. */
  onChange(selection: LanguageTag[]): void;
  onClose(): void;
}

/** A string is a section heading. */
type ListItem = string | Language;

function listSections(
  ownTags: readonly LanguageTag[],
  availableTags: readonly LanguageTag[],
): ListItem[] {
  const allTags = LANGUAGES.map(({tag}) => tag);
  const sections = {
    'Your languages': ownTags,
    'In these results': difference(availableTags, ownTags),
    'More languages': difference(allTags, ownTags, availableTags),
  };
  return Object.entries(sections).flatMap(([heading, tags]) =>
    tags.length > 0 ? [heading, ...tags.map(getLanguage)] : [],
  );
}

export function LanguageSheet({
  title,
  initialSelection,
  defaultSelection,
  availableTags = [],
  counts,
  confirmLabel,
  children,
  onChange,
  onClose,
}: LanguageSheetProps) {
  const [query, setQuery] = useState('');
  const [selection, setSelection] = useState(initialSelection);
  // Fixed while the sheet is open, so that a ticked row does not change section.
  const [ownTags] = useState(union(defaultSelection, initialSelection));

  function changeSelection(tags: LanguageTag[]) {
    setSelection(tags);
    onChange(tags);
  }

  function renderItem({item}: {item: ListItem}) {
    return typeof item === 'string' ? (
      <AppText role="heading" tone="secondary" style={styles.heading}>
        {item}
      </AppText>
    ) : (
      <LanguageRow
        language={item}
        subtitleCount={counts?.get(item.tag)}
        isChecked={selection.includes(item.tag)}
        onToggle={() => changeSelection(xor(selection, [item.tag]))}
        onSelectOnly={() => changeSelection([item.tag])}
      />
    );
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          {children && <View style={commonStyles.grow}>{children}</View>}
          <View
            style={[
              commonStyles.wrapRow,
              commonStyles.grow,
              commonStyles.shrink,
            ]}>
            <Button
              label="Reset"
              onPress={() => changeSelection(defaultSelection)}
              style={commonStyles.grow}
            />
            <Button
              label={confirmLabel}
              variant="confirm"
              onPress={onClose}
              style={commonStyles.grow}
            />
          </View>
        </>
      }>
      <TextField
        label="Language name or code"
        value={query}
        onChangeText={setQuery}
      />
      <View style={styles.list}>
        <FlashList<ListItem>
          key={query}
          data={
            query.trim()
              ? searchLanguages(query)
              : listSections(ownTags, availableTags)
          }
          renderItem={renderItem}
          keyExtractor={item => (typeof item === 'string' ? item : item.tag)}
          getItemType={item => typeof item}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          ListEmptyComponent={
            <AppText tone="secondary" style={styles.heading}>
              No language matches “{query.trim()}”.
            </AppText>
          }
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: {height: 420, flexShrink: 1},
  heading: {paddingHorizontal: spacing.xs, paddingVertical: spacing.sm},
});
