import { createBackup, createNamedRigs } from '@/tests/support/backupFactories';
import { createDocument } from '@/tests/support/factories';

import { countRigsAfterImport, createRigImports } from './importPlan';

const [deskPc, laptop, server, studio] = createNamedRigs('Desk PC', 'Laptop', 'Server', 'Studio');
const olderDeskPc = { ...deskPc, updatedAt: deskPc.createdAt };

const listActions = (rigImports) => rigImports.map(({ action }) => action);

it.each([
  ['2026-01-02T10:00:00.000Z', 'replaceable'],
  ['2026-01-02T06:00:00-05:00', 'replaceable'],
  ['2026-01-02T09:59:59.999Z', 'stored_is_newer'],
  ['2026-01-02T11:00:00+02:00', 'stored_is_newer'],
])("classifies updatedAt %s against the phone's 10:00 UTC as %s", (updatedAt, conflict) => {
  const document = createDocument({ rigs: [{ ...deskPc, updatedAt: '2026-01-02T10:00:00.000Z' }] });

  expect(createRigImports(createBackup({ rigs: [{ ...deskPc, updatedAt }] }), document)).toMatchObject([
    { conflict },
  ]);
});

it.each([
  ['adds rigs up to the limit', [], [deskPc, laptop, server, studio], ['add', 'add', 'add', 'skip']],
  ['takes no slot for Replace', [deskPc, laptop], [deskPc, studio], ['replace', 'add']],
  ['adds a copy of an older rig', [deskPc], [olderDeskPc], ['add']],
  ['skips an older rig on a full phone', [deskPc, laptop, server], [olderDeskPc], ['skip']],
  ['prefers an unknown rig to a copy', [deskPc, laptop], [olderDeskPc, studio], ['skip', 'add']],
  ['replaces only once for a repeated id', [deskPc], [deskPc, deskPc], ['replace', 'add']],
])('%s', (_name, savedRigs, fileRigs, expectedActions) => {
  const rigImports = createRigImports(createBackup({ rigs: fileRigs }), createDocument({ rigs: savedRigs }));

  expect(listActions(rigImports)).toEqual(expectedActions);
});

describe('after a rig is deleted to make room', () => {
  const file = createBackup({ rigs: [deskPc, studio] });
  const [replacement, blockedAddition] = createRigImports(
    file,
    createDocument({ rigs: [deskPc, laptop, server] }),
  );

  it('fills the free slot and keeps a deselected Replace', () => {
    const earlierImports = [{ ...replacement, action: 'skip' }, blockedAddition];

    const rigImports = createRigImports(file, createDocument({ rigs: [deskPc, laptop] }), earlierImports);

    expect(listActions(rigImports)).toEqual(['skip', 'add']);
  });

  it('leaves out a rig that the user deselected', () => {
    const earlierImports = [replacement, { ...blockedAddition, isUserChoice: true }];

    const rigImports = createRigImports(file, createDocument({ rigs: [deskPc, laptop] }), earlierImports);

    expect(listActions(rigImports)).toEqual(['replace', 'skip']);
  });

  it('adds the rig that was going to replace the deleted one', () => {
    const rigImports = createRigImports(file, createDocument({ rigs: [laptop, server] }), [
      replacement,
      blockedAddition,
    ]);

    expect(listActions(rigImports)).toEqual(['add', 'skip']);
  });
});

it('counts only additions towards the rigs after the import', () => {
  const rigImports = [{ action: 'replace' }, { action: 'add' }, { action: 'skip' }];

  expect(countRigsAfterImport(createDocument({ rigs: [deskPc] }), rigImports)).toBe(2);
});
