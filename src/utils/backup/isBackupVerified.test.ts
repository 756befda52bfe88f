import { DEFAULT_SETTINGS } from '@/src/data/schemas/settings';

import { isBackupVerified } from './isBackupVerified';

const FULL_BACKUP = { ...DEFAULT_SETTINGS, lastBackupMethod: 'directory', lastBackupScope: 'all' };

it('accepts a current full backup in a directory', () => {
  expect(isBackupVerified(FULL_BACKUP)).toBe(true);
});

it.each([{ lastBackupMethod: 'share' }, { lastBackupScope: 'rig' }, { hasChangedSinceBackup: true }])(
  'rejects a backup with %j',
  (changes) => {
    expect(isBackupVerified({ ...FULL_BACKUP, ...changes })).toBe(false);
  },
);
