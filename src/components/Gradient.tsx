import {useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {colors} from '../styles/theme';

interface GradientProps {
  startColor?: string;
  endColor?: string;
  isDiagonal?: boolean;
}

/** Fills its parent, which clips it to shape with `overflow: 'hidden'`. */
export function Gradient({
  startColor = colors.accentStart,
  endColor = colors.accentEnd,
  isDiagonal = false,
}: GradientProps) {
  const id = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient
            id={id}
            x2={isDiagonal ? '40%' : '100%'}
            y2={isDiagonal ? '100%' : '0%'}>
            <Stop offset="0" stopColor={startColor} />
            <Stop offset="1" stopColor={endColor} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}
