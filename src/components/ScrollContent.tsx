import type {ReactNode} from 'react';
import {ScrollView} from 'react-native';
import {commonStyles} from '../styles/commonStyles';
import {useTabBarLayout} from './useTabBarLayout';

export function ScrollContent({children}: {children: ReactNode}) {
  const {clearance} = useTabBarLayout();
  return (
    <ScrollView
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        commonStyles.grow,
        commonStyles.gutter,
        commonStyles.stack,
        {paddingBottom: clearance},
      ]}>
      {children}
    </ScrollView>
  );
}
