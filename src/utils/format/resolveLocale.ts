import { LANGUAGES, type Settings } from '@/src/data/schemas/settings';

interface SystemLocale {
  languageCode: string | null;
  regionCode: string | null;
}

const REGION_SUBTAG = /^([A-Z]{2}|\d{3})$/; // "GB", "419"

function findSystemLanguage(systemLocales: readonly SystemLocale[]): string {
  const supported = systemLocales.find(({ languageCode }) => LANGUAGES.some((code) => code === languageCode));
  return supported?.languageCode ?? 'en';
}

/** Returns the BCP 47 tag to display, with the system's region when the system lists that language. */
export function resolveLocale(setting: Settings['language'], systemLocales: readonly SystemLocale[]): string {
  const language = setting === 'system' ? findSystemLanguage(systemLocales) : setting;
  const regionCode = systemLocales.find(({ languageCode }) => languageCode === language)?.regionCode ?? '';
  return REGION_SUBTAG.test(regionCode) ? `${language}-${regionCode}` : language;
}
