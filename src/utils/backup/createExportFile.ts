import type { StoredDocument } from '@/src/data/schemas/document';
import { EXPORT_FORMAT_VERSION, type ExportFile } from '@/src/data/schemas/exportFile';

interface ExportOptions {
  /** `null` exports every rig and the requirement profiles. */
  rigId: string | null;
  exportedAt: string;
  /** Resolves `null` for a missing file. */
  readPhotoBase64: (fileName: string) => Promise<string | null>;
}

export async function createExportFile(
  document: StoredDocument,
  { rigId, exportedAt, readPhotoBase64 }: ExportOptions,
): Promise<ExportFile> {
  const rigs = await Promise.all(
    document.rigs
      .filter((rig) => rigId === null || rig.id === rigId)
      .map(async ({ photoFileName, ...rig }) => ({
        ...rig,
        photoBase64: photoFileName === null ? null : await readPhotoBase64(photoFileName),
      })),
  );
  return {
    formatVersion: EXPORT_FORMAT_VERSION,
    exportedAt,
    rigs,
    ...(rigId === null && { requirementProfiles: document.profiles }),
  };
}
