import {StyleSheet, Text, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {SectionHeader} from '../../components/SectionHeader';
import {getLanguage} from '../../languages/languages';
import type {PreviewCue} from '../../subtitles/preview';
import {commonStyles} from '../../styles/commonStyles';
import {colors, fonts, spacing} from '../../styles/theme';
import {formatCount, formatTimestamp} from '../../text/format';
import type {TextDirection} from '../../types/language';
import type {SubtitleFile} from '../../types/subtitle';

/** Android ignores `writingDirection` and takes the direction from the first strong character. */
const DIRECTION_MARKS: Record<TextDirection, string> = {
  ltr: '\u200e',
  rtl: '\u200f',
};

interface CuePreviewProps {
  file: SubtitleFile;
  cues: readonly PreviewCue[];
}

export function CuePreview({file, cues}: CuePreviewProps) {
  const isRtlFile = getLanguage(file.language).direction === 'rtl';
  return (
    <View style={[commonStyles.card, styles.card]}>
      <SectionHeader title="Preview">
        <AppText tone="secondary">
          {cues.length < file.cueCount && 'First '}
          {formatCount(cues.length, 'cue')}
        </AppText>
      </SectionHeader>
      {cues.map(cue => (
        <CueRow key={cue.index} cue={cue} isRtlFile={isRtlFile} />
      ))}
    </View>
  );
}

function CueRow({cue, isRtlFile}: {cue: PreviewCue; isRtlFile: boolean}) {
  const isRtl = isRtlFile || cue.lines.some(line => line.direction === 'rtl');
  const alignment = isRtl && styles.alignRight;
  return (
    <View accessible testID="preview-cue" style={styles.cue}>
      <AppText
        variant="caption"
        tone="secondary"
        style={[commonStyles.tabularNumbers, alignment]}>
        {formatTimestamp(cue.startMs)} → {formatTimestamp(cue.endMs)}
      </AppText>
      {cue.lines.map(({direction, spans}, lineIndex) => (
        <AppText
          key={lineIndex}
          testID="preview-line"
          variant="large"
          style={[alignment, {writingDirection: direction}]}>
          {DIRECTION_MARKS[direction]}
          {spans.map(({text, italic}, spanIndex) => (
            <Text key={spanIndex} style={italic && styles.italic}>
              {text}
            </Text>
          ))}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {paddingVertical: spacing.xs},
  cue: {
    paddingVertical: 10,
    borderTopWidth: 1,
    borderTopColor: colors.glass,
  },
  alignRight: {textAlign: 'right'},
  italic: {fontFamily: fonts.italic, fontStyle: 'italic'},
});
