import {useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, RadialGradient, Rect, Stop} from 'react-native-svg';

const ACCENT_HUE = 271;

export function Glow({hue = ACCENT_HUE}: {hue?: number}) {
  const id = useId();
  const color = `hsl(${hue}, 75%, 24%)`;
  return (
    <View aria-hidden style={styles.glow}>
      <Svg width="100%" height="100%">
        <Defs>
          <RadialGradient id={id} cx="20%" cy="0%" fx="20%" fy="0%" r="90%">
            <Stop offset="0" stopColor={color} stopOpacity={0.85} />
            <Stop offset="1" stopColor={color} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  glow: {position: 'absolute', top: 0, left: 0, right: 0, height: 280},
});
