import { Geologica_600SemiBold } from '@expo-google-fonts/geologica/600SemiBold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { useFonts } from 'expo-font';
import { NavigationBar } from 'expo-navigation-bar';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { selectIsLoaded } from '@/context/store/documentSlice';
import { useAppSelector } from '@/context/store/hooks';
import { useTheme } from '@/context/ThemeContext';
import { useNativeAppearance } from '@/src/hooks/useNativeAppearance';
import { useWidgetSync } from '@/src/hooks/useWidgetSync';

import { ToastHost } from './ToastHost';

/** Keeps the splash screen until fonts and data have loaded, then hosts what every screen needs. */
export function AppShell({ children }: PropsWithChildren): ReactNode {
  const { scheme } = useTheme();
  const [areFontsLoaded, fontError] = useFonts({
    Geologica_600SemiBold,
    Inter_400Regular,
    Inter_600SemiBold,
  });
  const isReady = useAppSelector(selectIsLoaded) && (areFontsLoaded || fontError !== null);
  useNativeAppearance();
  useWidgetSync();

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
        <NavigationBar style="auto" />
        {children}
        <ToastHost />
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
