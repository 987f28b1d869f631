import {StyleSheet, Text, View} from 'react-native';
import {colors, fonts} from '../styles/theme';

interface WatermarkProps {
  text: string;
  fontSize: number;
  opacity: number;
}

/** Draws the first two letters of `text` in the centre of its parent. */
export function Watermark({text, fontSize, opacity}: WatermarkProps) {
  const letters = text.match(/[\p{L}\p{N}]/gu) ?? [];
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.container]}>
      <Text allowFontScaling={false} style={[styles.text, {fontSize, opacity}]}>
        {letters.slice(0, 2).join('')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {alignItems: 'center', justifyContent: 'center'},
  text: {color: colors.text, fontFamily: fonts.extraBold},
});
