import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { queryClient, subscribeToDeviceState } from '@/api/queryClient';
import { useOfflineStorage } from '@/hooks/offline/useOfflineStorage';
import { RootNavigator } from '@/navigation/RootNavigator';
import { setServices } from '@/services/registry';
import type { Services } from '@/services/types';
import { restoreSession } from '@/stores/authStore';
import { fontSources } from '@/styles/fonts';

void SplashScreen.preventAutoHideAsync();

type Props = { services: Services };

export function App({ services }: Props) {
  const [areFontsLoaded, fontError] = useFonts(fontSources);
  const isSessionLoaded = useOfflineStorage();
  const isReady = isSessionLoaded && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    setServices(services);
    void restoreSession();
    return subscribeToDeviceState();
  }, [services]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <QueryClientProvider client={queryClient}>
            <StatusBar style="dark" />
            <RootNavigator />
          </QueryClientProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
