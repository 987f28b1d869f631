import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import {DarkTheme, NavigationContainer} from '@react-navigation/native';
import {useJobToasts} from '../hooks/useJobToasts';
import {colors} from '../styles/theme';
import {FloatingTabBar} from './FloatingTabBar';
import {TABS} from './tabs';
import {TabStack} from './TabStack';

const Tab = createBottomTabNavigator();

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: {...DarkTheme.colors, background: colors.page},
};

function renderTabBar(props: BottomTabBarProps) {
  return <FloatingTabBar {...props} />;
}

export function RootNavigator() {
  useJobToasts();
  return (
    <NavigationContainer
      theme={NAVIGATION_THEME}
      documentTitle={{enabled: false}}>
      <Tab.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
        {TABS.map(({screen}) => (
          <Tab.Screen key={screen} name={`${screen}Tab`}>
            {() => <TabStack firstScreen={screen} />}
          </Tab.Screen>
        ))}
      </Tab.Navigator>
    </NavigationContainer>
  );
}
