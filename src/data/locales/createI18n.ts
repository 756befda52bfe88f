import { createInstance, type i18n } from 'i18next';

import { RESOURCES } from './resources';

/** Returns an initialized instance for `locale`, a BCP 47 tag whose region selects number and date formats. */
export function createI18n(locale: string): i18n {
  const instance = createInstance();
  void instance.init({
    lng: locale,
    fallbackLng: 'en',
    resources: RESOURCES,
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return instance;
}
