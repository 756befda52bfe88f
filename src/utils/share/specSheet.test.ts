import { createI18n } from '@/src/data/locales/createI18n';
import { createComponent, createDrive, createRam, createRig } from '@/tests/support/factories';

import { createSpecSheet } from './specSheet';

const { t } = createI18n('en');
const mouse = createComponent('mouse', 'G305', { notes: 'Serial 4711' });

const createSheet = (components, includesNotes = false) =>
  createSpecSheet(createRig({ components }), includesNotes, t);

it("lists hardware before peripherals, each in the rig's order", () => {
  expect(createSheet([mouse, createDrive(500), createRam(16, 2)]).sections).toMatchObject([
    { title: 'Hardware', rows: [{ label: 'Storage' }, { label: 'Memory', detail: '2 × 16 GB' }] },
    { title: 'Peripherals', rows: [{ label: 'Mouse', name: 'G305' }] },
  ]);
});

it('totals memory and storage', () => {
  expect(createSheet([createRam(16, 2), createDrive(250), createDrive(500)]).totals).toEqual([
    'Total memory: 32 GB',
    'Total storage: 750 GB',
  ]);
});

it('leaves out empty sections and totals', () => {
  expect(createSheet([mouse])).toMatchObject({ sections: [{ title: 'Peripherals' }], totals: [] });
});

it.each([
  [false, ''],
  [true, 'Serial 4711'],
])('with includesNotes %s has the notes %j', (includesNotes, expectedNotes) => {
  expect(createSheet([mouse], includesNotes).sections[0].rows[0].notes).toBe(expectedNotes);
});
