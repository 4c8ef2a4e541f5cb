import { BeVietnamPro_400Regular } from '@expo-google-fonts/be-vietnam-pro/400Regular';
import { BeVietnamPro_600SemiBold } from '@expo-google-fonts/be-vietnam-pro/600SemiBold';
import { loadAsync } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { Fragment, type ComponentType, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { createStore, useStore } from 'zustand';
import { DialogHost } from './components/DialogHost';
import { ErrorBoundary } from './components/ErrorBoundary';
import { Themed } from './components/Themed';
import { ToastHost } from './components/ToastHost';
import { AppContext } from './hooks/useApp';
import { createI18n } from './i18n';
import { Root } from './navigation/Root';
import type { Services } from './platform/services';
import { CrashScreen } from './screens/launch/CrashScreen';
import { createStores } from './stores/app';
import { FONTS } from './theme/typography';

export function createApp(services: Services): ComponentType {
  const { RootView = Fragment } = services;
  const app = createStores(services);
  services.onUncaught(app.reportCrash);
  const i18n = createI18n(app.appearance.state.getState().language);
  app.appearance.state.subscribe(({ language }) => void i18n.changeLanguage(language));

  // The journal opens while the fonts load. If they fail to, the system's font will do.
  void SplashScreen.preventAutoHideAsync();
  const opened = app.session.start();
  const fontsSettled = createStore(() => false);
  void Promise.allSettled([
    loadAsync({ [FONTS.regular]: BeVietnamPro_400Regular, [FONTS.semibold]: BeVietnamPro_600SemiBold }),
  ])
    .then(() => fontsSettled.setState(true))
    .then(() => opened)
    .then(SplashScreen.hide);

  return function Desktide(): ReactNode {
    const ready = useStore(fontsSettled);
    return (
      <RootView>
        <SafeAreaProvider>
          <AppContext value={app}>
            <I18nextProvider i18n={i18n}>
              <Themed>
                <ErrorBoundary onError={app.reportCrash} fallback={(retry) => <CrashScreen onBack={retry} />}>
                  {ready && <Root />}
                </ErrorBoundary>
                <DialogHost />
                <ToastHost />
              </Themed>
            </I18nextProvider>
          </AppContext>
        </SafeAreaProvider>
      </RootView>
    );
  };
}
