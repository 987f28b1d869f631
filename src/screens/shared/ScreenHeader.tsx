import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {commonStyles} from '../../styles/commonStyles';
import {MAX_HEADER_FONT_SCALE, sizes} from '../../styles/theme';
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
      <View style={commonStyles.fill}>
        <AppText
          role="heading"
          variant={isFirstScreen ? 'display' : 'title'}
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
          {title}
        </AppText>
        {detail !== undefined && (
          <AppText
            tone="secondary"
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
            {detail}
          </AppText>
        )}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({header: {minHeight: sizes.control}});
