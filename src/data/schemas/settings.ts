import { z } from 'zod';

import { idSchema, timestampSchema } from './common';

export const THEME_NAMES = ['red', 'green', 'blue', 'enthusiast'] as const;
export type ThemeName = (typeof THEME_NAMES)[number];

export const APPEARANCES = ['dark', 'light', 'system'] as const;

export const LANGUAGES = [
  'bg',
  'cs',
  'da',
  'de',
  'en',
  'es',
  'fr',
  'ja',
  'nl',
  'pl',
  'pt',
  'sv',
  'tr',
  'uk',
] as const;
export type Language = (typeof LANGUAGES)[number];

export const settingsSchema = z.object({
  theme: z.enum(THEME_NAMES),
  appearance: z.enum(APPEARANCES),
  language: z.enum(['system', ...LANGUAGES]),
  /** `null` shows the oldest rig. */
  widgetRigId: idSchema.nullable(),
  lastBackupAt: timestampSchema.nullable(),
  lastBackupMethod: z.enum(['directory', 'share']).nullable(),
  lastBackupScope: z.enum(['all', 'rig']).nullable(),
  /** A rig or profile was saved, imported or deleted after `lastBackupAt`. */
  hasChangedSinceBackup: z.boolean(),
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  theme: 'blue',
  appearance: 'dark',
  language: 'system',
  widgetRigId: null,
  lastBackupAt: null,
  lastBackupMethod: null,
  lastBackupScope: null,
  hasChangedSinceBackup: false,
};
