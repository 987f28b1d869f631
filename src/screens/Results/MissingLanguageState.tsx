import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {TranslationIcon} from '../../components/icons';
import {TouchableCard} from '../../components/Touchable';
import {useCore} from '../../hooks/useCore';
import {getLanguageName} from '../../languages/languages';
import {
  findSiblingLanguage,
  suggestTranslation,
} from '../../search/languageSuggestions';
import {commonStyles} from '../../styles/commonStyles';
import {spacing} from '../../styles/theme';
import {joinAlternatives} from '../../text/format';
import type {ResultsState} from './ResultsState';

/** Shown when there are results, but none in the selected languages. */
export function MissingLanguageState({filter, search, filtered}: ResultsState) {
  const {modelCatalog} = useCore().services;
  const {selection, setSelection, setTranslation} = filter;
  const {availableTags, counts} = filtered;
  const names = joinAlternatives(selection.map(getLanguageName));
  const siblingTag = findSiblingLanguage(selection, availableTags);
  const translation = suggestTranslation(
    modelCatalog,
    selection,
    availableTags,
  );

  return (
    <EmptyState
      icon={TranslationIcon}
      title={
        search.failedSources.length > 0
          ? `Nothing in ${names} from the sources that answered`
          : `No ${names} subtitles`
      }
      hint={
        translation &&
        `Cuelight can translate one into ${getLanguageName(translation.targetLang)} on this device.`
      }
      action={
        translation && {
          label: `Translate from ${getLanguageName(translation.sourceLang)}`,
          onPress: () => setTranslation(translation),
        }
      }>
      {siblingTag !== undefined && (
        <Button
          label={`Show ${getLanguageName(siblingTag)} instead`}
          onPress={() => setSelection([siblingTag])}
        />
      )}
      <AppText tone="secondary" style={styles.heading}>
        Available in
      </AppText>
      <View style={[commonStyles.wrapRow, styles.languages]}>
        {availableTags.map(tag => (
          <TouchableCard
            key={tag}

            onPress={() => setSelection([tag])}
            style={[commonStyles.pill, styles.language]}>
            <AppText variant="control">
              {getLanguageName(tag)}{' '}
              <AppText tone="secondary">{counts.get(tag)}</AppText>
            </AppText>
          </TouchableCard>
        ))}
      </View>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  heading: {marginTop: spacing.md},
  languages: {alignSelf: 'stretch', justifyContent: 'center'},
  language: {
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
  },
});
