import {useNavigation} from '@react-navigation/native';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {EmptyState} from '../../components/EmptyState';
import {ArrowRightIcon, TranslationIcon} from '../../components/icons';
import {Notice} from '../../components/Notice';
import {ScrollContent} from '../../components/ScrollContent';
import {ValueTile} from '../../components/ValueTile';
import {useJobOutcome} from '../../hooks/useJobOutcome';
import {useLanguagePair} from '../../hooks/useLanguagePair';
import {getLanguageName, UNKNOWN_LANGUAGE} from '../../languages/languages';
import {commonStyles} from '../../styles/commonStyles';
import {colors, sizes, spacing} from '../../styles/theme';
import type {LanguageTag} from '../../types/language';
import type {ScreenProps, StackNavigation} from '../../types/navigation';
import type {SubtitleFile} from '../../types/subtitle';
import {FileSummary} from '../shared/FileSummary';
import {RequireFile} from '../shared/RequireFile';
import {Screen} from '../shared/Screen';
import {ScreenHeader} from '../shared/ScreenHeader';
import {LanguagePicker} from './LanguagePicker';
import {TranslationControls} from './TranslationControls';

/** With larger text, two language names do not fit side by side. */
const MAX_ROW_FONT_SCALE = 1.3;

export function TranslateScreen({route}: ScreenProps<'Translate'>) {
  const {fileId, targetLang} = route.params;
  return (
    <RequireFile fileId={fileId}>
      {file => <TranslateForm file={file} initialTarget={targetLang} />}
    </RequireFile>
  );
}

interface TranslateFormProps {
  file: SubtitleFile;
  initialTarget: LanguageTag | undefined;
}

function TranslateForm({file, initialTarget}: TranslateFormProps) {
  const navigation = useNavigation<StackNavigation>();
  const languages = useLanguagePair(file, initialTarget);
  const {sourceLang, targetLang} = languages;
  const hasLargeText = useWindowDimensions().fontScale > MAX_ROW_FONT_SCALE;
  const sourceName = getLanguageName(sourceLang);

  useJobOutcome(job => {
    const isDisplayed = job.fileId === file.id && job.targetLang === targetLang;
    if (isDisplayed && job.status === 'done' && navigation.isFocused()) {
      navigation.replace('FileDetail', {fileId: job.id});
    }
  });

  function renderNextStep() {
    if (targetLang !== undefined) {
      return (
        <TranslationControls file={file} pair={{sourceLang, targetLang}} />
      );
    }
    if (sourceLang === UNKNOWN_LANGUAGE.tag) {
      return (
        <Notice
          tone="info"
          message="The source didn’t say which language this file is in. Choose it under From."
        />
      );
    }
    if (languages.targetTags.length === 0) {
      return (
        <EmptyState
          icon={TranslationIcon}
          title={`No model translates from ${sourceName}`}
          hint="Download this subtitle in English and translate that instead."
        />
      );
    }
    return (
      <Notice tone="info" message="Choose the language to translate into." />
    );
  }

  return (
    <Screen header={<ScreenHeader title="Translate" />}>
      <ScrollContent>
        <FileSummary file={file} />
        <View style={hasLargeText ? commonStyles.stack : styles.languages}>
          {file.language === UNKNOWN_LANGUAGE.tag ? (
            <LanguagePicker
              label="Source language"
              caption="From"
              tags={languages.sourceTags}
              value={sourceLang}
              onChange={languages.setSourceLang}
            />
          ) : (
            <View accessible style={commonStyles.equalWidth}>
              <ValueTile
                caption="From"
                value={sourceName}
                watermark={sourceName}
              />
            </View>
          )}
          {!hasLargeText && (
            <View style={styles.arrow}>
              <ArrowRightIcon size={sizes.icon} color={colors.secondary} />
            </View>
          )}
          <LanguagePicker
            label="Target language"
            caption="To"
            tags={languages.targetTags}
            value={targetLang}
            onChange={languages.setTargetLang}
          />
        </View>
        {renderNextStep()}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  languages: {flexDirection: 'row', gap: spacing.xs},
  arrow: {justifyContent: 'center'},
});
