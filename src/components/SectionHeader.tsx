import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {commonStyles} from '../styles/commonStyles';
import {sizes} from '../styles/theme';
import {AppText} from './AppText';

interface SectionHeaderProps {
  title: string;
  children?: ReactNode;
}

export function SectionHeader({title, children}: SectionHeaderProps) {
  return (
    <View style={[commonStyles.row, styles.header]}>
      <AppText role="heading" variant="heading" style={commonStyles.fill}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({header: {minHeight: sizes.touchTarget}});
