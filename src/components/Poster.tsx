import {Image, StyleSheet, View} from 'react-native';
import {radii} from '../styles/theme';
import {getTitleHue} from '../styles/titleHue';
import type {TitleRef} from '../types/title';
import {Gradient} from './Gradient';
import {Watermark} from './Watermark';

export type PosterTitle = Pick<TitleRef, 'id' | 'name' | 'posterUrl'>;

interface PosterProps {
  title: PosterTitle;
  width?: number;
}

/** The image covers a generated poster, which stays visible if the image fails to load. */
export function Poster({title, width = 48}: PosterProps) {
  const hue = getTitleHue(title.id);
  return (
    <View
      aria-hidden
      style={[
        styles.poster,
        {width, borderRadius: Math.min(radii.md, width / 6)},
      ]}>
      <Gradient
        direction="diagonal"
        startColor={`hsl(${hue}, 62%, 40%)`}
        endColor={`hsl(${(hue + 45) % 360}, 60%, 12%)`}
      />
      <Watermark
        text={title.name.replace(/^(the|an?) /i, '')}
        fontSize={width * 0.44}
        opacity={0.3}
      />
      {title.posterUrl ? (
        <Image
          key={title.posterUrl}
          source={{uri: title.posterUrl}}
          resizeMethod="resize"
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  poster: {aspectRatio: 2 / 3, overflow: 'hidden'},
});
