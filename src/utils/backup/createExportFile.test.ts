import exportFileV1 from '@/tests/fixtures/exportFileV1.json';
import storedDocumentV1 from '@/tests/fixtures/storedDocumentV1.json';

import { createExportFile } from './createExportFile';

const { exportedAt, rigs } = exportFileV1;

function exportDocument(options = {}) {
  const readPhotoBase64 = async () => rigs[0].photoBase64;
  return createExportFile(storedDocumentV1, { rigId: null, exportedAt, readPhotoBase64, ...options });
}

it('writes the version 1 format, without settings or photo file names', async () => {
  expect(await exportDocument()).toEqual(exportFileV1);
});

it('leaves the other rigs and the profiles out of a single-rig export', async () => {
  expect(await exportDocument({ rigId: rigs[0].id })).toEqual({
    formatVersion: 1,
    exportedAt,
    rigs: [rigs[0]],
  });
});

it('exports a rig whose photo file is missing', async () => {
  const file = await exportDocument({ readPhotoBase64: async () => null });

  expect(file.rigs[0]).toEqual({ ...rigs[0], photoBase64: null });
});
