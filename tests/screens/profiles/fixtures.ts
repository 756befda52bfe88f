import {
  createCpu,
  createDocument,
  createDrive,
  createGpu,
  createProfile,
  createRam,
  createRig,
} from '@/tests/support/factories';
import { renderApp } from '@/tests/support/renderApp';

export const DESKTOP = createRig({
  name: 'Desk PC',
  components: [
    createCpu('Ryzen 5 5600X'),
    createGpu('GeForce RTX 3060'),
    createRam(16, 2),
    createDrive(1000),
  ],
});

export const LAPTOP = createRig({
  name: 'Old laptop',
  createdAt: '2026-02-01T10:00:00.000Z',
  components: [createCpu('Core i5-6300HQ'), createGpu('GeForce GTX 960M'), createRam(8), createDrive(256)],
});

export function renderProfileList(profiles, rigs = [DESKTOP]) {
  return renderApp({ path: '/profiles', document: createDocument({ rigs, profiles }) });
}

export function renderResult(profileFields, rigs = [DESKTOP]) {
  const profile = createProfile(profileFields);
  return renderApp({
    path: `/profiles/${profile.id}`,
    document: createDocument({ rigs, profiles: [profile] }),
  });
}

/** Opens the editor for `savedProfile`, or for a new profile without one. */
export function renderEditor(savedProfile = null) {
  return renderApp({
    path: savedProfile ? `/profiles/${savedProfile.id}/edit` : '/profiles/new',
    document: createDocument({ rigs: [DESKTOP], profiles: savedProfile ? [savedProfile] : [] }),
  });
}
