import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {CheckMark} from '../../components/CheckMark';
import {TextButton} from '../../components/TextButton';
import {Touchable} from '../../components/Touchable';
import type {Language} from '../../languages/languages';
import {commonStyles} from '../../styles/commonStyles';
import {colors, radii, sizes, spacing} from '../../styles/theme';
import {formatCount} from '../../text/format';

interface LanguageRowProps {
  language: Language;
  subtitleCount: number | undefined;
  isChecked: boolean;
  onToggle(): void;
  onSelectOnly(): void;
}

export function LanguageRow({
  language: {englishName, nativeName},
  subtitleCount,
  isChecked,
  onToggle,
  onSelectOnly,
}: LanguageRowProps) {
  const hasSubtitles = subtitleCount !== undefined;
  return (
    <View style={[styles.row, isChecked && styles.checked]}>
      <Touchable
        role="checkbox"
        label={
          hasSubtitles
            ? `${englishName}, ${formatCount(subtitleCount, 'subtitle')}`
            : englishName
        }
        aria-checked={isChecked}
        onPress={onToggle}
        style={[commonStyles.mediaRow, styles.checkbox]}>
        <CheckMark isChecked={isChecked} />
        <View style={commonStyles.fill}>
          <AppText variant="label">{englishName}</AppText>
          {nativeName !== englishName && (
            <AppText variant="caption" tone="secondary">
              {nativeName}
            </AppText>
          )}
        </View>
        <AppText tone="secondary">{subtitleCount}</AppText>
      </Touchable>
      {hasSubtitles && (
        <TextButton
          label={`Only ${englishName}`}
          text="Only"
          tone="info"
          onPress={onSelectOnly}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    marginBottom: spacing.xs,
    paddingRight: spacing.xs,
    borderRadius: radii.md,
  },
  checked: {backgroundColor: colors.glassBorder},
  checkbox: {
    flex: 1,
    minHeight: sizes.control,
    paddingHorizontal: 12,
    paddingVertical: spacing.xs,
  },
});
