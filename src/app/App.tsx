import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type ComponentType, type ReactElement, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ThemeProvider } from 'styled-components/native';
import { createI18n } from '../i18n/createI18n';
import type { Services } from '../services/Services';
import { ServicesContext } from '../services/ServicesContext';
import type { Stores } from '../store/createStores';
import { StoresContext } from '../store/StoresContext';
import { darkTheme, lightTheme } from '../theme/themes';
import { AppContent } from './AppContent';

export interface AppProps {
  services: Services;
  stores: Stores;
  /** The view of `services.rewardedAd`. It stays mounted so that the video can load in advance. */
  AdPlayerView: ComponentType;
}

export function App({ services, stores, AdPlayerView }: AppProps): ReactElement {
  const [i18n] = useState(createI18n);
  const [queryClient] = useState(() => new QueryClient());
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;

  return (
    <ServicesContext value={services}>
      <StoresContext value={stores}>
        <I18nextProvider i18n={i18n}>
          <QueryClientProvider client={queryClient}>
            <ThemeProvider theme={theme}>
              <GestureHandlerRootView>
                <SafeAreaProvider>
                  <KeyboardProvider>
                    <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
                    <AppContent AdPlayerView={AdPlayerView} />
                  </KeyboardProvider>
                </SafeAreaProvider>
              </GestureHandlerRootView>
            </ThemeProvider>
          </QueryClientProvider>
        </I18nextProvider>
      </StoresContext>
    </ServicesContext>
  );
}
