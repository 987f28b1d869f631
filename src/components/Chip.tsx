import {StyleSheet, useWindowDimensions} from 'react-native';
import {commonStyles} from '../styles/commonStyles';
import {spacing} from '../styles/theme';
import {formatCount} from '../text/format';
import {AppText} from './AppText';
import {CheckMark} from './CheckMark';
import {Touchable} from './Touchable';

const MAX_DISPLAYED_COUNT = 999;
const COUNT_WIDTH = 28;

interface ChipProps {
  name: string;
  /** Undefined while a source that could have this language has not answered. */
  subtitleCount: number | undefined;
  isChecked: boolean;
  onToggle(): void;
  onSelectOnly(): void;
}

function formatChipCount(count: number | undefined): string {
  if (count === undefined) {
    return '–';
  }
  return count > MAX_DISPLAYED_COUNT ? '1K+' : String(count);
}

/** Its width depends on `name` only, so a changing count never moves the next chip. */
export function Chip({
  name,
  subtitleCount,
  isChecked,
  onToggle,
  onSelectOnly,
}: ChipProps) {
  const {fontScale} = useWindowDimensions();
  return (
    <Touchable
      role="checkbox"
      label={`${name}, ${subtitleCount === undefined ? 'none so far' : formatCount(subtitleCount, 'subtitle')}`}
      aria-checked={isChecked}
      onPress={onToggle}
      onLongPress={onSelectOnly}
      secondaryAction={{label: `Only ${name}`, onActivate: onSelectOnly}}
      style={[
        commonStyles.pill,
        styles.chip,
        isChecked && commonStyles.selected,
      ]}>
      <CheckMark isChecked={isChecked} />
      <AppText variant="control" style={styles.name}>
        {name}
      </AppText>
      <AppText
        tone={isChecked ? 'text' : 'secondary'}
        style={[commonStyles.centerText, {minWidth: COUNT_WIDTH * fontScale}]}>
        {formatChipCount(subtitleCount)}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 11,
    paddingRight: 6,
  },
  name: {marginLeft: spacing.sm},
});
