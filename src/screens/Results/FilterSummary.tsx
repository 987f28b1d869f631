import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {TextButton} from '../../components/TextButton';
import {useNetwork} from '../../hooks/useNetwork';
import {useSettings} from '../../hooks/useSettings';
import {getLanguageName} from '../../languages/languages';
import {commonStyles} from '../../styles/commonStyles';
import {colors, sizes, spacing} from '../../styles/theme';
import {formatCount, formatInteger} from '../../text/format';
import type {ResultsState} from './ResultsState';

export function FilterSummary({filter, search, filtered}: ResultsState) {
  const {selection, setSelection} = filter;
  const {isOnline} = useNetwork();
  const {defaultLanguages} = useSettings().settings;
  const addedTag = selection
    .filter(tag => !defaultLanguages.includes(tag))
    .at(-1);
  const onlyTag = selection.length > 1 ? (addedTag ?? selection[0]) : undefined;
  const isSearching = search.isLoading && isOnline;
  const totalCount = search.results.length;

  if (totalCount === 0) {
    return (
      <View style={styles.row}>
        {isSearching && <AppText tone="secondary">Searching sources…</AppText>}
      </View>
    );
  }
  return (
    <View style={styles.row}>
      <View style={[commonStyles.row, commonStyles.grow]}>
        <AppText aria-live="polite" variant="caption" tone="secondary">
          {formatInteger(filtered.rows.length)} of{' '}
          {formatCount(totalCount, 'subtitle')}
        </AppText>
        {isSearching && (
          <ActivityIndicator
            aria-label="Searching sources"
            color={colors.secondary}
            style={styles.spinner}
          />
        )}
      </View>
      {onlyTag !== undefined && (
        <TextButton
          label={`Only ${getLanguageName(onlyTag)}`}
          onPress={() => setSelection([onlyTag])}
        />
      )}
      {selection.length > 0 && (
        <TextButton label="All languages" onPress={() => setSelection([])} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    marginRight: -spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
  },
  // Occupies no width, so that showing it cannot wrap the row.
  spinner: {
    width: 0,
    marginLeft: spacing.xs,
    marginRight: -spacing.xs - spacing.sm,
    transform: [{scale: 0.65}],
  },
});
