import {useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {colors} from '../styles/theme';

const END_POINTS = {
  right: {x2: '100%', y2: '0%'},
  down: {x2: '0%', y2: '100%'},
  diagonal: {x2: '40%', y2: '100%'},
};

interface GradientProps {
  startColor?: string;
  endColor?: string;
  startOpacity?: number;
  direction?: keyof typeof END_POINTS;
}

/** Fills its parent, which clips it to shape with `overflow: 'hidden'`. */
export function Gradient({
  startColor = colors.accentStart,
  endColor = colors.accentEnd,
  startOpacity = 1,
  direction = 'right',
}: GradientProps) {
  const id = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={id} {...END_POINTS[direction]}>
            <Stop
              offset="0"
              stopColor={startColor}
              stopOpacity={startOpacity}
            />
            <Stop offset="1" stopColor={endColor} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}
