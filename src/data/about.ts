import { version } from '@/package.json';

export const APP_VERSION = version;

/** What the app ships or was checked against, by licence. U+200B lets an address wrap. */
export const LICENSES = [
  {
    name: 'ODC Attribution License 1.0',
    works:
      'BuildCores OpenDB\ngithub.com/\u200Bbuildcores/\u200Bbuildcores-open-db\nopendatacommons.org/\u200Blicenses/by/1-0',
  },
  { name: 'SIL Open Font License 1.1', works: 'Geologica, Inter' },
  { name: 'ISC License', works: 'Lucide, intl-pluralrules' },
  {
    name: 'MIT License',
    works:
      'Expo, React, React Native, Redux Toolkit, React Hook Form, Zod, i18next, Reanimated, Gesture Handler, Screens, Safe Area Context, Keyboard Controller, Bottom Sheet, Async Storage, Picker, React Native SVG, View Shot, Toast Message, React Native Android Widget, @exodus/bytes',
  },
];
