import { Nunito_600SemiBold } from '@expo-google-fonts/nunito/600SemiBold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useReducer, useState, type ReactNode } from 'react';
import { ErrorBoundary, useErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { NoticeHost } from '@/components/feedback/notices';
import { fontFamilies, palette } from '@/constants/theme';
import { AppContextProvider } from '@/hooks/useAppContext';
import { AppNavigator } from '@/navigation/AppNavigator';
import { FatalErrorScreen } from '@/screens/fatalError/FatalErrorScreen';
import type { AppServices } from '@/services/appServices';
import type { AppContext } from '@/stores/appContext';
import { startApp } from '@/stores/startApp';

const FONTS = {
  [fontFamilies.regular]: Nunito_600SemiBold,
  [fontFamilies.bold]: Nunito_800ExtraBold,
};

interface AppProps {
  services: AppServices;
  /** Rendered over the app, inside its providers. */
  children?: ReactNode;
}

void SplashScreen.preventAutoHideAsync();

export function App({ services, children }: AppProps): ReactNode {
  const [sessionKey, restartApp] = useReducer((key: number) => key + 1, 0);
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ErrorBoundary FallbackComponent={FatalErrorScreen} onError={() => SplashScreen.hide()}>
            <AppSession key={sessionKey} services={services} restartApp={restartApp} />
          </ErrorBoundary>
          {children}
          <StatusBar style="light" />
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** Opens storage on mount, so resetting the error boundary restarts the app. */
function AppSession({
  services,
  restartApp,
}: AppProps & Pick<AppContext, 'restartApp'>): ReactNode {
  const [context, setContext] = useState<AppContext | null>(null);
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const { showBoundary } = useErrorBoundary();

  useEffect(() => {
    startApp(services, restartApp).then(setContext, showBoundary);
  }, [services, restartApp, showBoundary]);

  if (!context || !(areFontsLoaded || fontError)) return null;
  return (
    <AppContextProvider value={context}>
      <AppNavigator onReady={() => SplashScreen.hide()} />
      <NoticeHost />
    </AppContextProvider>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: palette.background } });
