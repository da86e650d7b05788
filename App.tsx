import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { colors } from './src/config/theme';
import { useAppStateListener } from './src/hooks/useAppStateListener';
import { FormattersContext } from './src/hooks/useFormatters';
import { ServicesProvider } from './src/hooks/useServices';
import { ToastHostStackProvider } from './src/hooks/useToastHostStack';
import { createI18n } from './src/i18n/createI18n';
import { createFormatters } from './src/i18n/formatters';
import { RootNavigator } from './src/navigation/RootNavigator';
import { CrashScreen } from './src/screens/CrashScreen';
import type { AppServices } from './src/services/interfaces';
import { createStore } from './src/store/createStore';
import { startApp } from './src/store/thunks/appThunks';
import { flushProject } from './src/store/thunks/saveThunks';

interface AppProps {
  services: AppServices;
}

function createAppInstances(services: AppServices) {
  const i18n = createI18n(services.deviceLocale.getLanguageTags());
  return {
    i18n,
    formatters: createFormatters(i18n.language, i18n.t),
    store: createStore(services, { getJobTitle: type => i18n.t(`jobTitles.${type}`) }),
  };
}

export function App({ services }: AppProps) {
  const [{ i18n, formatters, store }] = useState(() => createAppInstances(services));

  useEffect(() => void store.dispatch(startApp()), [store]);

  // The system can end the process without notice once the app has left the foreground.
  useAppStateListener(status => {
    if (status !== 'active') {
      void store.dispatch(flushProject());
    }
  });

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle="light-content" />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesProvider services={services}>
          <StoreProvider store={store}>
            <I18nextProvider i18n={i18n}>
              <FormattersContext value={formatters}>
                <ErrorBoundary FallbackComponent={CrashScreen}>
                  <ToastHostStackProvider>
                    <RootNavigator />
                  </ToastHostStackProvider>
                </ErrorBoundary>
              </FormattersContext>
            </I18nextProvider>
          </StoreProvider>
        </ServicesProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.screen },
});
