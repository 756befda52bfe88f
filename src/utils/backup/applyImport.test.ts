import { createExportedRig } from '@/tests/support/backupFactories';
import { createCpu, createDocument, createGpu, createProfile, createRig } from '@/tests/support/factories';

import { applyImport } from './applyImport';

const savedRig = createRig({ photoFileName: 'saved.jpg', components: [createCpu('Ryzen 5 5600X')] });
const savedProfile = createProfile();
const document = createDocument({ rigs: [savedRig], profiles: [savedProfile], settings: { theme: 'red' } });

/** Generated ids are "generated-1", "generated-2" and so on. */
function importItems({ rigs = [], action = 'add', profiles = [], photoFileNames = new Map() }) {
  let idCount = 0;
  const plan = { rigImports: rigs.map((rig) => ({ rig, action })), profiles };
  return applyImport(document, plan, photoFileNames, () => `generated-${++idCount}`);
}

const listIds = (items) => items.map(({ id }) => id);

describe('rigs', () => {
  it('changes nothing for a skipped rig', () => {
    expect(importItems({ rigs: [createExportedRig()], action: 'skip' })).toEqual(document);
  });

  it('keeps all ids on Replace', () => {
    const rig = createExportedRig({ ...savedRig, name: 'Upgraded PC' });

    const { rigs } = importItems({ rigs: [rig], action: 'replace' });

    expect(rigs).toEqual([{ ...savedRig, name: 'Upgraded PC', photoFileName: null }]);
  });

  it('generates new rig and component ids for a copy', () => {
    const { rigs } = importItems({ rigs: [createExportedRig(savedRig)] });

    expect(rigs).toMatchObject([
      savedRig,
      { id: 'generated-1', components: [{ id: 'generated-2', rigId: 'generated-1' }] },
    ]);
  });

  it('orders components by sortIndex and renumbers them', () => {
    const components = [createGpu('Second', { sortIndex: 40 }), createCpu('First', { sortIndex: -1 })];

    const { rigs } = importItems({ rigs: [{ ...createExportedRig(), components }] });

    expect(rigs[1].components).toMatchObject([
      { name: 'First', sortIndex: 0 },
      { name: 'Second', sortIndex: 1 },
    ]);
  });
});

describe('photos', () => {
  const rig = createExportedRig({ ...savedRig, photoBase64: 'photo' });

  it('refers to the stored copy of a decoded photo', () => {
    const { rigs } = importItems({
      rigs: [rig],
      action: 'replace',
      photoFileNames: new Map([[rig, 'new.jpg']]),
    });

    expect(rigs).toMatchObject([{ photoFileName: 'new.jpg' }]);
  });

  it("keeps the replaced rig's photo when the file's is undecodable", () => {
    expect(importItems({ rigs: [rig], action: 'replace' }).rigs).toMatchObject([
      { photoFileName: 'saved.jpg' },
    ]);
  });

  it("never gives a copy the original's photo file", () => {
    expect(importItems({ rigs: [rig] }).rigs).toMatchObject([savedRig, { photoFileName: null }]);
  });
});

describe('ids', () => {
  it('keeps both rigs with a repeated id', () => {
    const { rigs } = importItems({ rigs: [createExportedRig({ id: 'a' }), createExportedRig({ id: 'a' })] });

    expect(listIds(rigs)).toEqual([savedRig.id, 'a', 'generated-1']);
  });

  it('keeps both components with a repeated id', () => {
    const components = [createCpu('5600X', { id: 'a' }), createGpu('RTX 3070', { id: 'a' })];

    const { rigs } = importItems({ rigs: [createExportedRig({ components })] });

    expect(listIds(rigs[1].components)).toEqual(['a', 'generated-1']);
  });

  it('keeps both profiles with a repeated id', () => {
    const { profiles } = importItems({ profiles: [createProfile({ id: 'a' }), createProfile({ id: 'a' })] });

    expect(listIds(profiles)).toEqual([savedProfile.id, 'a', 'generated-1']);
  });

  it('never overwrites a profile with the same id', () => {
    expect(importItems({ profiles: [{ ...savedProfile, title: 'Other' }] }).profiles).toEqual([savedProfile]);
  });

  it.each(['..', '../photos/a.jpg', 'C:\\rig', 'a?b#c', '%2e%2e', '*', ' ', 'new', 'index'])(
    'replaces the path-like or reserved id %j',
    (id) => {
      const { rigs, profiles } = importItems({
        rigs: [createExportedRig({ id })],
        profiles: [createProfile({ id })],
      });

      expect([rigs[1].id, profiles[1].id]).toEqual(['generated-1', 'generated-2']);
    },
  );

  it.each(['__proto__', 'constructor', 'toString'])('treats %s as an ordinary id', (id) => {
    const result = importItems({ rigs: [createExportedRig({ id })], profiles: [createProfile({ id })] });

    expect(result).toEqual({
      ...document,
      rigs: [savedRig, createRig({ id })],
      profiles: [savedProfile, createProfile({ id })],
    });
  });
});
