import { useCallback, useEffect, useLayoutEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider, useSelector } from 'react-redux';
import { ErrorBoundary } from './components/common/ErrorBoundary';
import { OverlayProvider } from './components/modals/OverlayProvider';
import { KeyboardProvider } from './context/KeyboardContext';
import { ServicesContext, useServices } from './context/ServicesContext';
import { ThemeProvider } from './context/ThemeContext';
import { useAppStateChange } from './hooks/useAppStateChange';
import { useAsyncValue } from './hooks/useAsyncValue';
import { i18n, resolveInterfaceLanguage } from './i18n';
import { AppNavigator } from './navigation/AppNavigator';
import { RecoveryScreen } from './screens/Startup/RecoveryScreen';
import { createStore } from './store/createStore';

/** Applies the language and appearance, then lets the launch screen go. */
function Preferences({ uiLanguage, appearance, children }) {
  const { display, locale, splashScreen } = useServices();
  const resolveLanguage = useCallback(
    () => resolveInterfaceLanguage(uiLanguage, locale.getLanguageTags()),
    [uiLanguage, locale],
  );
  useLayoutEffect(() => {
    i18n.changeLanguage(resolveLanguage());
  }, [resolveLanguage]);
  // On Android the app keeps running while the user changes the system's language.
  // changeLanguage renders every text again, so it is skipped for the same language.
  useAppStateChange(appState => {
    if (appState === 'active' && resolveLanguage() !== i18n.language) {
      i18n.changeLanguage(resolveLanguage());
    }
  });
  useLayoutEffect(() => {
    display.setAppearance(appearance);
  }, [appearance, display]);
  useEffect(() => {
    splashScreen.hide();
  }, [splashScreen]);
  return <ThemeProvider appearance={appearance}>{children}</ThemeProvider>;
}

function LoadedApp() {
  const uiLanguage = useSelector(state => state.settings.uiLanguage);
  const appearance = useSelector(state => state.settings.appearance);
  return (
    <Preferences uiLanguage={uiLanguage} appearance={appearance}>
      <ErrorBoundary>
        <AppNavigator />
      </ErrorBoundary>
    </Preferences>
  );
}

/** `services` holds everything that needs a device. See docs/services.md. */
export function App({ services }) {
  const {
    value: store,
    error,
    reloadValue,
  } = useAsyncValue(useCallback(() => createStore(services), [services]));
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <I18nextProvider i18n={i18n}>
              <StatusBar barStyle="light-content" />
              {store && (
                <Provider store={store}>
                  <LoadedApp />
                </Provider>
              )}
              {error && (
                <Preferences uiLanguage={null} appearance="system">
                  <OverlayProvider>
                    <RecoveryScreen error={error} onRetry={reloadValue} />
                  </OverlayProvider>
                </Preferences>
              )}
            </I18nextProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
