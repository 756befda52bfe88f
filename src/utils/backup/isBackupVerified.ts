import type { Settings } from '@/src/data/schemas/settings';

/** True for a current full backup that was read back. The share sheet reports no outcome, so it never counts. */
export function isBackupVerified({
  lastBackupMethod,
  lastBackupScope,
  hasChangedSinceBackup,
}: Settings): boolean {
  return lastBackupMethod === 'directory' && lastBackupScope === 'all' && !hasChangedSinceBackup;
}
