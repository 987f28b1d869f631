import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {HeaderText} from '../../components/HeaderText';
import {commonStyles} from '../../styles/commonStyles';
import {sizes} from '../../styles/theme';
import {BackButton, useIsFirstScreen} from './BackButton';

interface ScreenHeaderProps {
  title: string;
  detail?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function ScreenHeader({
  title,
  detail,
  leading,
  trailing,
}: ScreenHeaderProps) {
  const isFirstScreen = useIsFirstScreen();
  return (
    <View style={[commonStyles.mediaRow, styles.header]}>
      {!isFirstScreen && <BackButton />}
      {leading}
      <HeaderText
        title={title}
        detail={detail}
        variant={isFirstScreen ? 'display' : 'title'}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({header: {minHeight: sizes.control}});
