import { z } from 'zod';

import { LIMITS } from './limits';
import { requirementProfileSchema } from './profile';
import { rigSchema } from './rig';
import { DEFAULT_SETTINGS, settingsSchema } from './settings';

export const DOCUMENT_VERSION = 1;

/** Everything the user has saved. It is written as one value, so a change is atomic. */
export const storedDocumentSchema = z.object({
  version: z.literal(DOCUMENT_VERSION),
  rigs: z.array(rigSchema).max(LIMITS.rigCount),
  profiles: z.array(requirementProfileSchema).max(LIMITS.profileCount),
  settings: settingsSchema,
});
export type StoredDocument = z.infer<typeof storedDocumentSchema>;

export const EMPTY_DOCUMENT: StoredDocument = {
  version: DOCUMENT_VERSION,
  rigs: [],
  profiles: [],
  settings: DEFAULT_SETTINGS,
};
