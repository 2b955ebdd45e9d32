import { preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ThemeProvider } from './src/components/ThemeProvider';
import { watchConnectivity } from './src/device/connectivity';
import { readDeliveredPushes } from './src/device/push/deliveredPushes';
import { ServicesContext } from './src/hooks/useServices';
import { RootNavigator } from './src/screens/navigation/RootNavigator';
import type { AppServices } from './src/services';
import { showPushedAlarms } from './src/store/alerts/showPushedAlarms';
import { startListeners } from './src/store/startListeners';
import { createAppStore } from './src/store/store';
import type { AppStore } from './src/store/types';

// The splash screen stays until the stored state says whether the app must be dark.
void preventAutoHideAsync();

async function loadStore(services: AppServices): Promise<AppStore> {
  const [store, payloads] = await Promise.all([createAppStore(services), readDeliveredPushes()]);
  store.dispatch(showPushedAlarms(payloads));
  return store;
}

/** `children` is any interface that the `services` need to show. */
export function App({
  services,
  children,
}: PropsWithChildren<{ services: AppServices }>): ReactNode {
  const [store, setStore] = useState<AppStore | null>(null);
  useEffect(() => void loadStore(services).then(setStore), [services]);
  useEffect(() => {
    if (!store) return;
    const subscriptions = [
      watchConnectivity(store.dispatch),
      startListeners(store, services.getTime),
    ];
    return () => subscriptions.forEach((stop) => stop());
  }, [services, store]);

  if (!store) return null;
  return (
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <Provider store={store}>
          <SafeAreaProvider>
            <KeyboardProvider>
              <ThemeProvider>
                <RootNavigator />
                {children}
              </ThemeProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </Provider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}
