import {StyleSheet, View} from 'react-native';
import {commonStyles} from '../styles/commonStyles';
import {colors, sizes, spacing} from '../styles/theme';
import {AppText} from './AppText';
import {AltArrowDownIcon} from './icons';
import {Watermark} from './Watermark';

interface ValueTileProps {
  caption: string;
  value: string | number;
  watermark?: string;
  isEditable?: boolean;
}

export function ValueTile({
  caption,
  value,
  watermark,
  isEditable = false,
}: ValueTileProps) {
  return (
    <View
      style={[commonStyles.card, styles.tile, isEditable && styles.editable]}>
      {watermark !== undefined && (
        <Watermark text={watermark} fontSize={68} opacity={0.06} />
      )}
      <AppText variant="caption" tone="secondary">
        {caption}
      </AppText>
      <View style={styles.valueRow}>
        <AppText
          variant={typeof value === 'number' ? 'display' : 'heading'}
          style={[commonStyles.shrink, commonStyles.centerText]}>
          {value}
        </AppText>
        {isEditable && (
          <AltArrowDownIcon
            size={sizes.smallIcon}
            color={colors.text}
            strokeWidth={2}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minHeight: 100,
    paddingHorizontal: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  editable: {borderColor: colors.selectedBorder},
  valueRow: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
});
