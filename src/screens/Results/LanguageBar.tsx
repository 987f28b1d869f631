import xor from 'lodash/xor';
import {useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {Chip} from '../../components/Chip';
import {IconButton} from '../../components/IconButton';
import {GlobalIcon} from '../../components/icons';
import {useAppendOnlyList} from '../../hooks/useAppendOnlyList';
import {useSettings} from '../../hooks/useSettings';
import {getLanguageName} from '../../languages/languages';
import {commonStyles} from '../../styles/commonStyles';
import {spacing} from '../../styles/theme';
import {ResultLanguageSheet} from './ResultLanguageSheet';
import {FilterSummary} from './FilterSummary';
import type {ResultsState} from './ResultsState';

export function LanguageBar(state: ResultsState) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <View>
      <View style={commonStyles.row}>
        <IconButton
          label="Choose languages"
          icon={GlobalIcon}
          onPress={() => setIsSheetOpen(true)}
        />
        {/* The key sorts the chips anew when the sheet closes, so its ticks come first. */}
        <LanguageChips key={String(isSheetOpen)} {...state} />
      </View>
      <FilterSummary {...state} />
      {isSheetOpen && (
        <ResultLanguageSheet {...state} onClose={() => setIsSheetOpen(false)} />
      )}
    </View>
  );
}

function LanguageChips({filter, search, filtered}: ResultsState) {
  const {selection, setSelection} = filter;
  const {defaultLanguages} = useSettings().settings;
  const isComplete = !search.isLoading && search.failedSources.length === 0;
  // New languages are appended, so no chip moves when a source answers.
  const tags = useAppendOnlyList([
    ...defaultLanguages,
    ...selection,
    ...filtered.availableTags,
  ]);

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.chips}>
      {tags.map(tag => (
        <Chip
          key={tag}
          name={getLanguageName(tag)}
          subtitleCount={
            filtered.counts.get(tag) ?? (isComplete ? 0 : undefined)
          }
          isChecked={selection.includes(tag)}
          onToggle={() => setSelection(xor(selection, [tag]))}
          onSelectOnly={() => setSelection([tag])}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: {marginRight: -spacing.md},
  chips: {gap: spacing.sm, paddingRight: spacing.md},
});
