import {ThemeProvider} from '@rneui/themed';
import {I18nextProvider} from 'react-i18next';
import {useColorScheme} from 'react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {themes} from './assets/styles/index.js';
import texts from './assets/texts/index.js';
import {ErrorBoundary} from './components/index.js';
import {TapBlocker} from './components/overlays/DoubleTapGuard.js';
import OverlayProvider, {
  OverlayHost,
} from './components/overlays/OverlayProvider.js';
import {NowProvider} from './hooks/useNow.js';
import {ReducedMotionProvider} from './hooks/useReducedMotion.js';
import {WelcomeExtraContext} from './hooks/useWelcomeExtra.js';
import Navigation from './navigation/index.js';
import {DeviceContext} from './services/device.js';
import StoreProvider from './StoreProvider.js';

function Look({children}) {
  const mode = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <I18nextProvider i18n={texts}>
      <ThemeProvider theme={themes[mode]}>
        <ReducedMotionProvider>
          <SafeAreaProvider>{children}</SafeAreaProvider>
        </ReducedMotionProvider>
      </ThemeProvider>
    </I18nextProvider>
  );
}

/**
 * The app, on whichever `device` the entry point hands in (services/device.js).
 * `welcomeExtra` is a component for Welcome to show under its own content.
 */
export default function App({device, welcomeExtra}) {
  return (
    <DeviceContext value={device}>
      <WelcomeExtraContext value={welcomeExtra}>
        <Look>
          <OverlayProvider>
            <device.Root>
              <ErrorBoundary>
                <NowProvider>
                  <StoreProvider>
                    <Navigation />
                  </StoreProvider>
                </NowProvider>
              </ErrorBoundary>
              <OverlayHost />
              <TapBlocker />
            </device.Root>
          </OverlayProvider>
        </Look>
      </WelcomeExtraContext>
    </DeviceContext>
  );
}
