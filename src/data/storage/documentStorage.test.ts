import { createFakeDevice } from '@/dev/fakes/createFakeDevice';
import storedDocumentV1 from '@/tests/fixtures/storedDocumentV1.json';
import { createNamedRigs } from '@/tests/support/backupFactories';
import { createDocument, createProfile, createRig } from '@/tests/support/factories';

import { readDocument, writeDocument } from './documentStorage';
import { DOCUMENT_KEY } from './storageKeys';

let storage;

beforeEach(() => {
  storage = createFakeDevice().services.storage;
});

function createLongProfiles(character) {
  return Array.from({ length: 300 }, () =>
    createProfile({
      minCpu: character.repeat(300),
      minGpu: character.repeat(300),
      notes: character.repeat(500),
    }),
  );
}

describe('readDocument', () => {
  it('opens a version 1 document whole, under its version 1 key', async () => {
    await storage.setItem('document', JSON.stringify(storedDocumentV1));

    expect(await readDocument(storage)).toEqual({ status: 'ok', document: storedDocumentV1 });
  });

  it('reports an absent key as empty', async () => {
    expect(await readDocument(storage)).toEqual({ status: 'empty' });
  });

  it('reports a rejected read', async () => {
    jest.spyOn(storage, 'getItem').mockRejectedValue(new Error('I/O error'));

    expect(await readDocument(storage)).toEqual({ status: 'read_failed' });
  });

  it.each([
    ['an empty string', 'invalid', ''],
    ['JSON null', 'invalid', 'null'],
    ['truncated JSON', 'invalid', '{"version":1,"rigs":['],
    ['a missing field', 'invalid', '{"version":1}'],
    [
      'a path as photoFileName',
      'invalid',
      JSON.stringify(createDocument({ rigs: [createRig({ photoFileName: '../a.jpg' })] })),
    ],
    ['a higher version', 'newer_version', '{"version":2,"machines":[]}'],
  ])('reports %s as %s, with the raw text', async (_name, status, rawText) => {
    await storage.setItem(DOCUMENT_KEY, rawText);

    expect(await readDocument(storage)).toEqual({ status, rawText });
  });
});

describe('writeDocument', () => {
  it('stores 300 long ASCII profiles so that they read back equal', async () => {
    const document = createDocument({ profiles: createLongProfiles('a') });

    expect(await writeDocument(storage, document)).toBe('ok');
    expect(await readDocument(storage)).toEqual({ status: 'ok', document });
  });

  it.each([
    ['rig_limit', 'four rigs', { rigs: createNamedRigs('A', 'B', 'C', 'D') }],
    ['profile_limit', '301 profiles', { profiles: Array.from({ length: 301 }, () => createProfile()) }],
    ['too_large', 'over 1 MB in bytes but not in characters', { profiles: createLongProfiles('語') }],
    ['write_failed', 'a document that would not load', { rigs: createNamedRigs('') }],
  ])('returns %s for %s and keeps the stored value', async (expectedStatus, _name, fields) => {
    await storage.setItem(DOCUMENT_KEY, 'previous');

    expect(await writeDocument(storage, createDocument(fields))).toBe(expectedStatus);
    expect(await storage.getItem(DOCUMENT_KEY)).toBe('previous');
  });

  it('reports a rejected write', async () => {
    jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('Disk full'));

    expect(await writeDocument(storage, createDocument())).toBe('write_failed');
  });
});
