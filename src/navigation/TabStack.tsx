import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactNode} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {useReducedMotion} from 'react-native-reanimated';
import {ConnectionsScreen} from '../screens/Connections/ConnectionsScreen';
import {HistoryScreen} from '../screens/History/HistoryScreen';
import {LibraryScreen} from '../screens/Library/LibraryScreen';
import {ResultsScreen} from '../screens/Results/ResultsScreen';
import {SearchScreen} from '../screens/Search/SearchScreen';
import {SettingsScreen} from '../screens/Settings/SettingsScreen';
import {ScreenErrorFallback} from '../screens/shared/ScreenErrorFallback';
import {FileDetailScreen} from '../screens/SubtitleDetail/FileDetailScreen';
import {ResultDetailScreen} from '../screens/SubtitleDetail/ResultDetailScreen';
import {TitleMatchesScreen} from '../screens/TitleMatches/TitleMatchesScreen';
import {TranslateScreen} from '../screens/Translate/TranslateScreen';
import type {StackParamList} from '../types/navigation';

const Stack = createNativeStackNavigator<StackParamList>();

function renderScreenLayout({children}: {children: ReactNode}) {
  return (
    <ErrorBoundary FallbackComponent={ScreenErrorFallback}>
      {children}
    </ErrorBoundary>
  );
}

export function TabStack({firstScreen}: {firstScreen: keyof StackParamList}) {
  const isMotionReduced = useReducedMotion();
  return (
    <Stack.Navigator
      initialRouteName={firstScreen}
      screenLayout={renderScreenLayout}
      screenOptions={{
        headerShown: false,
        animation: isMotionReduced ? 'none' : 'slide_from_right',
      }}>
      <Stack.Screen name="Search" component={SearchScreen} />
      <Stack.Screen name="TitleMatches" component={TitleMatchesScreen} />
      <Stack.Screen name="Results" component={ResultsScreen} />
      <Stack.Screen name="Library" component={LibraryScreen} />
      <Stack.Screen name="History" component={HistoryScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Connections" component={ConnectionsScreen} />
      <Stack.Group
        screenOptions={{
          animation: isMotionReduced ? 'none' : 'fade_from_bottom',
        }}>
        <Stack.Screen name="ResultDetail" component={ResultDetailScreen} />
        <Stack.Screen name="FileDetail" component={FileDetailScreen} />
        <Stack.Screen name="Translate" component={TranslateScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
