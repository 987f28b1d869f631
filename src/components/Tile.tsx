import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AltArrowRightIcon, type Icon} from './icons';
import {TextPair} from './TextPair';
import {Touchable} from './Touchable';
import {commonStyles} from '../styles/commonStyles';
import {colors, sizes, type TextTone} from '../styles/theme';

export function Tile({children}: {children: ReactNode}) {
  return (
    <View style={[commonStyles.card, commonStyles.stack, styles.tile]}>
      {children}
    </View>
  );
}

interface TileButtonProps {
  icon: Icon;
  iconTone?: TextTone;
  label: string;
  value: string;
  onPress(): void;
}

export function TileButton({
  icon: TileIcon,
  iconTone = 'text',
  label,
  value,
  onPress,
}: TileButtonProps) {
  return (
    <Touchable
      label={`${label}, ${value}`}
      onPress={onPress}
      style={[commonStyles.card, commonStyles.mediaRow, styles.tile]}>
      <TileIcon color={colors[iconTone]} />
      <TextPair title={label} detail={value} />
      <AltArrowRightIcon size={sizes.icon} color={colors.secondary} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {paddingVertical: 12, backgroundColor: colors.tile},
});
