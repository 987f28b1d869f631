import {View} from 'react-native';
import {commonStyles} from '../styles/commonStyles';
import {AppText} from './AppText';

/** Headers do not scroll, so they must leave space for the content. */
const MAX_FONT_SCALE = 1.4;

interface HeaderTextProps {
  title: string;
  detail?: string;
  variant?: 'display' | 'title';
}

export function HeaderText({
  title,
  detail,
  variant = 'title',
}: HeaderTextProps) {
  return (
    <View style={commonStyles.fill}>
      <AppText
        role="heading"
        variant={variant}
        numberOfLines={3}
        maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {title}
      </AppText>
      {detail !== undefined && (
        <AppText tone="secondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {detail}
        </AppText>
      )}
    </View>
  );
}
