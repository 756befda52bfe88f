import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { Appearance } from 'react-native';

import { selectIsLoaded, selectSettings } from '@/context/store/documentSlice';
import { useAppSelector } from '@/context/store/hooks';
import { useTheme } from '@/context/ThemeContext';

/** Applies the theme to what the platform draws: the window background, pickers and the keyboard. */
export function useNativeAppearance(): void {
  const isLoaded = useAppSelector(selectIsLoaded);
  const { appearance } = useAppSelector(selectSettings);
  const { background } = useTheme().colors;

  useEffect(() => {
    if (isLoaded) Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  }, [isLoaded, appearance]);

  useEffect(() => {
    void setBackgroundColorAsync(background);
  }, [background]);
}
