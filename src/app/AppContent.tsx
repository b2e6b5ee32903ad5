import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import type { ComponentType, ReactElement } from 'react';
import { useTheme } from 'styled-components/native';
import { ScreenContainer } from '../components/ScreenContainer';
import { RootStack } from '../navigation/RootStack';
import { useAdStatus } from '../services/useAdStatus';
import { useSessionStore } from '../store/StoresContext';
import { ErrorBoundary } from './ErrorBoundary';
import { LifecycleEffects } from './LifecycleEffects';
import { ToastHost } from './ToastHost';

export function AppContent({ AdPlayerView }: { AdPlayerView: ComponentType }): ReactElement {
  const { isDark } = useTheme();
  const hasLaunched = useSessionStore(state => state.hasLaunched);
  const isAdShowing = useAdStatus() === 'showing';

  return (
    <>
      <LifecycleEffects />
      <ErrorBoundary>
        {/* A collapsable view would remount the native stack whenever `aria-hidden` changes. */}
        <ScreenContainer aria-hidden={isAdShowing} collapsable={false}>
          {hasLaunched && (
            <NavigationContainer theme={isDark ? DarkTheme : DefaultTheme}>
              <RootStack />
            </NavigationContainer>
          )}
        </ScreenContainer>
        <AdPlayerView />
        <ToastHost />
      </ErrorBoundary>
    </>
  );
}
