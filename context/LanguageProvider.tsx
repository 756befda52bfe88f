import { useLocales } from 'expo-localization';
import { type PropsWithChildren, type ReactNode, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';

import { createI18n } from '@/src/data/locales/createI18n';
import { resolveLocale } from '@/src/utils/format/resolveLocale';

import { selectSettings } from './store/documentSlice';
import { useAppSelector } from './store/hooks';

export function LanguageProvider({ children }: PropsWithChildren): ReactNode {
  const { language } = useAppSelector(selectSettings);
  const locale = resolveLocale(language, useLocales());
  const i18n = useMemo(() => createI18n(locale), [locale]);
  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}
