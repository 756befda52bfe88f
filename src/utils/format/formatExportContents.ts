import type { TFunction } from 'i18next';

import type { StoredDocument } from '@/src/data/schemas/document';
import type { Rig } from '@/src/data/schemas/rig';

/** Describes an export of `rig` alone, or of the whole document, without naming what it has none of. */
export function formatExportContents(
  { rigs, profiles }: StoredDocument,
  rig: Rig | undefined,
  t: TFunction,
): string {
  const exportedRigs = rig ? [rig] : rigs;
  const photoCount = exportedRigs.filter(({ photoFileName }) => photoFileName).length;
  const counts = [
    { noun: 'rigs', count: exportedRigs.length },
    { noun: 'components', count: rig?.components.length ?? 0 },
    { noun: 'photos', count: photoCount },
    { noun: 'games', count: rig ? 0 : profiles.length },
  ] as const;
  const [first, second, third] = counts
    .filter(({ count }) => count > 0)
    .map(({ noun, count }) => t(`format.${noun}`, { count }));
  if (third) return t('backup.contents.triple', { first, second, third });
  return second ? t('backup.contents.double', { first, second }) : t('backup.contents.single', { first });
}
