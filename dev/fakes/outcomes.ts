import type { Services } from '@/src/data/services/types';

export const OUTCOME_OPTIONS = {
  gallery: ['ok', 'denied', 'failed'],
  directory: ['ok', 'denied'],
  storageWrite: ['ok', 'failed'],
  donation: ['ok', 'cancelled', 'failed', 'unavailable', 'loading'],
} as const;

/** Mutable: the fakes read it on every call. */
export type Outcomes = {
  -readonly [Name in keyof typeof OUTCOME_OPTIONS]: (typeof OUTCOME_OPTIONS)[Name][number];
};

export function createOutcomes(): Outcomes {
  return { gallery: 'ok', directory: 'ok', storageWrite: 'ok', donation: 'ok' };
}

/** Returns `services` with each call diverted to the failure that `outcomes` selects. */
export function applyOutcomes(services: Services, outcomes: Outcomes): Services {
  const { storage, photos, files } = services;
  return {
    ...services,
    storage: {
      ...storage,
      async setItem(key, value) {
        if (outcomes.storageWrite === 'failed') throw new Error(`Simulated write failure for key ${key}`);
        await storage.setItem(key, value);
      },
    },
    photos: {
      ...photos,
      async pickPhoto() {
        if (outcomes.gallery === 'failed') throw new Error('Simulated photo decode failure');
        return outcomes.gallery === 'denied' ? { status: 'permission_denied' } : photos.pickPhoto();
      },
    },
    files: {
      ...files,
      async saveToDirectory(fileName, text) {
        return outcomes.directory === 'denied'
          ? { status: 'not_writable' }
          : files.saveToDirectory(fileName, text);
      },
    },
  };
}
