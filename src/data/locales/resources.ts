import en from './en.json';

export const RESOURCES = {
  en: { translation: en },
};
