import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from './AppText';

interface TextPairProps {
  title: string;
  detail?: string;
  children?: ReactNode;
}

/** A title over its details. Fills the free width of a row. */
export function TextPair({title, detail, children}: TextPairProps) {
  return (
    <View style={styles.container}>
      <AppText variant="heading">{title}</AppText>
      {detail ? <AppText tone="secondary">{detail}</AppText> : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({container: {flex: 1, gap: 2}});
