import {QueryClientProvider, useQuery} from '@tanstack/react-query';
import {useEffect} from 'react';
import {StatusBar, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {ErrorFallback} from './src/components/ErrorFallback';
import {ToastHost} from './src/components/Toast';
import {openAppCore} from './src/core/openAppCore';
import {queryClient} from './src/hooks/queryClient';
import {CoreContext} from './src/hooks/useCore';
import {RootNavigator} from './src/navigation/RootNavigator';
import type {Device} from './src/services/Device';
import {logNonFatalError} from './src/services/errors';
import type {CreateServices} from './src/services/Services';
import {colors} from './src/styles/theme';

export interface AppProps {
  device: Device;
  createServices: CreateServices;
}

export function App(props: AppProps) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <QueryClientProvider client={queryClient}>
          <StatusBar barStyle="light-content" />
          <AppContent {...props} />
          <ToastHost />
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function AppContent({device, createServices}: AppProps) {
  const {
    data: core,
    isPending,
    refetch,
  } = useQuery({
    queryKey: ['core'],
    queryFn: () => openAppCore(device, createServices),
    // Android can remount the root while a job runs in the foreground service.
    gcTime: Infinity,
  });

  useEffect(() => {
    if (!isPending) {
      device.hideSplashScreen().catch(logNonFatalError);
    }
  }, [device, isPending]);

  if (isPending) {
    return null;
  }
  if (!core) {
    return (
      <ErrorFallback action={{label: 'Retry', onPress: () => refetch()}} />
    );
  }
  return (
    <CoreContext value={core}>
      <RootNavigator />
    </CoreContext>
  );
}

const styles = StyleSheet.create({
  root: {flex: 1, backgroundColor: colors.page},
});
