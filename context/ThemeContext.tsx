import { createContext, type PropsWithChildren, type ReactNode, use, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useColorScheme } from 'react-native';

import { createTheme, type Theme } from '@/src/data/themes';
import { getTypography, type Typography } from '@/src/data/typography';

import { selectSettings } from './store/documentSlice';
import { useAppSelector } from './store/hooks';

export interface AppTheme extends Theme {
  typography: Typography;
}

export const ThemeContext = createContext<AppTheme | null>(null);

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const { theme: themeName, appearance } = useAppSelector(selectSettings);
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const { resolvedLanguage } = useTranslation().i18n;
  const theme = useMemo(
    () => ({ ...createTheme(themeName, scheme), typography: getTypography(resolvedLanguage) }),
    [themeName, scheme, resolvedLanguage],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): AppTheme {
  const theme = use(ThemeContext);
  if (!theme) throw new Error('useTheme requires a ThemeProvider');
  return theme;
}
