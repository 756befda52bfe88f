import { createI18n } from '@/src/data/locales/createI18n';
import { createTheme } from '@/src/data/themes';
import {
  createComponent,
  createCpu,
  createDocument,
  createDrive,
  createGpu,
  createRam,
  createRig,
} from '@/tests/support/factories';

import { createWidgetSnapshot } from './createWidgetSnapshot';

const createSnapshot = (documentFields) =>
  createWidgetSnapshot(createDocument(documentFields), createI18n('en').t);

const OLDER_RIG = createRig({ name: 'Desk PC', createdAt: '2025-01-01T10:00:00.000Z' });
const NEWER_RIG = createRig({ name: 'Laptop', createdAt: '2026-01-01T10:00:00.000Z' });

it('asks for a rig and links home when there is none', () => {
  expect(createSnapshot({})).toMatchObject({
    hasRig: false,
    title: 'Add a rig in the app',
    specs: [],
    url: 'rigfolio:///',
  });
});

it('shows and links to the chosen rig', () => {
  const snapshot = createSnapshot({ rigs: [OLDER_RIG, NEWER_RIG], settings: { widgetRigId: NEWER_RIG.id } });

  expect(snapshot).toMatchObject({ hasRig: true, title: 'Laptop', url: `rigfolio:///rigs/${NEWER_RIG.id}` });
});

it.each([null, 'deleted-rig'])('shows the oldest rig when widgetRigId is %j', (widgetRigId) => {
  expect(createSnapshot({ rigs: [NEWER_RIG, OLDER_RIG], settings: { widgetRigId } }).title).toBe('Desk PC');
});

it('shows the CPU, the fastest GPU, the RAM total and the first monitor', () => {
  const components = [
    createComponent('monitor', 'Odyssey G7', { refreshHz: 240 }),
    createComponent('monitor', 'P2419H'),
    createRam(16, 2),
    createDrive(1000),
    createGpu('UHD Graphics 630'),
    createGpu('GeForce RTX 3070'),
    createCpu('Core i7-9700K'),
  ];

  const { specs } = createSnapshot({ rigs: [createRig({ components })] });

  expect(specs.map(({ value }) => value)).toEqual([
    'Core i7-9700K',
    'GeForce RTX 3070',
    '32 GB',
    'Odyssey G7 · 240 Hz',
  ]);
});

it('gives screen readers the name and each spec that the rig has', () => {
  const rig = createRig({ components: [createGpu('GeForce RTX 3070'), createRam(16)] });

  expect(createSnapshot({ rigs: [rig] }).accessibilityLabel).toBe(
    'Desk PC, Graphics card: GeForce RTX 3070, Memory: 16 GB',
  );
});

it('holds no notes or photo, because other Android apps can read the widget image', () => {
  const rig = createRig({
    photoFileName: 'private.jpg',
    components: [createCpu('Core i7-9700K', { notes: 'private' })],
  });

  expect(JSON.stringify(createSnapshot({ rigs: [rig] }))).not.toContain('private');
});

it('holds no null, which iOS cannot store in widget props', () => {
  const rig = createRig({ components: [createRam(null), createComponent('monitor', 'P2419H')] });

  expect(JSON.stringify(createSnapshot({ rigs: [rig] }))).not.toContain('null');
});

it.each([
  ['dark', 'dark', 'dark'],
  ['light', 'light', 'light'],
  ['system', 'light', 'dark'],
] as const)(
  'with appearance %s is %s on a light system and %s on a dark one',
  (appearance, lightScheme, darkScheme) => {
    expect(createSnapshot({ settings: { theme: 'red', appearance } }).colors).toMatchObject({
      light: { accent: createTheme('red', lightScheme).colors.accent },
      dark: { accent: createTheme('red', darkScheme).colors.accent },
    });
  },
);
