import { z } from 'zod';

import { EXPORT_FORMAT_VERSION, type ExportFile, exportFileSchema } from '@/src/data/schemas/exportFile';
import { LIMITS } from '@/src/data/schemas/limits';
import { parseJson } from '@/src/data/schemas/parseJson';

export type ExportFileError =
  | { status: 'newer_version' }
  | {
      status: 'invalid';
      cause: 'empty' | 'not_json' | 'not_export' | 'too_large' | 'too_many_rigs' | 'too_many_profiles';
    }
  | { status: 'invalid'; cause: 'invalid_field'; path: string };

type ParseResult = { status: 'ok'; file: ExportFile } | ExportFileError;

/** The fields that are checked before the full schema, so a newer or oversized file is refused quickly. */
const envelopeSchema = z.object({
  formatVersion: z.number(),
  rigs: z.unknown().optional(),
  requirementProfiles: z.unknown().optional(),
});

function exceedsCount(value: unknown, maxCount: number): boolean {
  return Array.isArray(value) && value.length > maxCount;
}

/** Never throws. */
export function parseExportFile(text: string): ParseResult {
  if (text.length > LIMITS.importFileBytes) return { status: 'invalid', cause: 'too_large' };
  // `trim` also removes a byte order mark.
  const json = text.trim();
  if (json === '') return { status: 'invalid', cause: 'empty' };
  const value = parseJson(json);
  if (value === undefined) return { status: 'invalid', cause: 'not_json' };

  const { data: envelope } = envelopeSchema.safeParse(value);
  if (!envelope) return { status: 'invalid', cause: 'not_export' };
  if (envelope.formatVersion > EXPORT_FORMAT_VERSION) return { status: 'newer_version' };
  if (exceedsCount(envelope.rigs, LIMITS.importRigCount))
    return { status: 'invalid', cause: 'too_many_rigs' };
  if (exceedsCount(envelope.requirementProfiles, LIMITS.profileCount))
    return { status: 'invalid', cause: 'too_many_profiles' };

  const result = exportFileSchema.safeParse(value);
  if (result.success) return { status: 'ok', file: result.data };
  return {
    status: 'invalid',
    cause: 'invalid_field',
    path: z.core.toDotPath(result.error.issues[0]?.path ?? []),
  };
}
