import { createContext, type PropsWithChildren, type ReactNode, use, useMemo } from 'react';
import { useColorScheme } from 'react-native';

import { createTheme, type Theme } from '@/src/data/themes';

import { selectSettings } from './store/documentSlice';
import { useAppSelector } from './store/hooks';

const ThemeContext = createContext<Theme | null>(null);

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const { theme: themeName, appearance } = useAppSelector(selectSettings);
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const theme = useMemo(() => createTheme(themeName, scheme), [themeName, scheme]);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  const theme = use(ThemeContext);
  if (!theme) throw new Error('useTheme requires a ThemeProvider');
  return theme;
}
