import type { TFunction } from 'i18next';

import { LIMITS } from '@/src/data/schemas/limits';
import type { ExportFileError } from '@/src/utils/backup/parseExportFile';

import { formatByteLimit } from './formatValues';

/** Returns the line that names why a file was refused. */
export function formatImportError(error: ExportFileError, t: TFunction): string {
  if (error.status === 'newer_version') return t('import.newerBody');
  switch (error.cause) {
    case 'invalid_field':
      return t('import.cause.invalid_field', { path: error.path });
    case 'too_large':
      return t('import.cause.too_large', { size: formatByteLimit(LIMITS.importFileBytes, t) });
    case 'too_many_rigs':
      return t('import.cause.too_many_rigs', { limit: LIMITS.importRigCount });
    case 'too_many_profiles':
      return t('import.cause.too_many_profiles', { limit: LIMITS.profileCount });
    default:
      return t(`import.cause.${error.cause}`);
  }
}
