import { readdirSync } from 'node:fs';

import { createI18n } from '@/src/data/locales/createI18n';
import { createTheme } from '@/src/data/themes';
import { createWidgetSnapshot } from '@/src/utils/widget/createWidgetSnapshot';
import {
  createComponent,
  createCpu,
  createDocument,
  createGpu,
  createRam,
  createRig,
} from '@/tests/support/factories';

import { renderRigWidget as layoutSource } from './renderRigWidget';

/** The substitutions of expo-widgets/metro.config.js, which builds the extension's runtime. */
const RUNTIME_STUBS = {
  expo: 'expo-stub',
  'expo-modules-core': 'expo-modules-core-stub',
  react: 'react-stub',
  'react/jsx-runtime': 'jsx-runtime-stub',
  'react/jsx-dev-runtime': 'jsx-runtime-stub',
  'react-native': 'react-native-stub',
};
const EMPTY_MODULES = [
  'react-native/Libraries/Components/TextInput/TextInputState',
  'react-native-reanimated',
  'react-native-worklets',
];
const IOS_17_ENVIRONMENT = {
  widgetFamily: 'systemSmall',
  colorScheme: 'dark',
  showsContainerBackground: true,
  widgetContentMargins: { top: 16, bottom: 16, leading: 16, trailing: 16 },
};
const COMPONENTS = [
  createCpu('Ryzen 7 5800X3D'),
  createGpu('GeForce RTX 3070'),
  createRam(16, 2),
  createComponent('monitor', '27GP850', { refreshHz: 165 }),
];

function createSnapshot(rigFields = {}, settings = {}) {
  const rigs = rigFields ? [createRig({ components: COMPONENTS, ...rigFields })] : [];
  return createWidgetSnapshot(createDocument({ rigs, settings }), createI18n('en').t);
}

const buildTree = (props, environment = {}) =>
  globalThis.__expoWidgetRender(props, { ...IOS_17_ENVIRONMENT, ...environment });
const flattenTree = (node) => [node, ...[node.props.children].flat().filter(Boolean).flatMap(flattenTree)];
const findProps = (tree, type) =>
  flattenTree(tree).flatMap((node) => (node.type === type ? [node.props] : []));
const findModifier = ({ modifiers }, type) => modifiers.find(({ $type }) => $type === type);
const getTexts = (tree) => findProps(tree, 'TextView').map(({ text }) => text.replace(/\s/g, ' '));
const getAssetNames = (tree) => findProps(tree, 'ImageView').map(({ assetName }) => assetName);
const getFirstColor = (tree, type) => findModifier(findProps(tree, type)[0], 'foregroundStyle').style.color;

// As in the extension, the layout is evaluated from its source text in the runtime's global scope.
beforeAll(() => {
  jest.resetModules();
  for (const [moduleName, stubName] of Object.entries(RUNTIME_STUBS)) {
    jest.doMock(moduleName, () => jest.requireActual(`expo-widgets/bundle/${stubName}`));
  }
  for (const moduleName of EMPTY_MODULES) jest.doMock(moduleName, () => ({}));
  jest.requireActual('expo-widgets/bundle');
  globalThis.__expoWidgetLayout = new Function(`return (${layoutSource})`)();
});

it('shows the name and short values in the small family', () => {
  expect(getTexts(buildTree(createSnapshot()))).toEqual([
    'Desk PC',
    'Ryzen 7 5800X3D',
    'RTX 3070',
    '32 GB',
    '27GP850',
  ]);
});

it('shows labels and full values in the medium family', () => {
  expect(getTexts(buildTree(createSnapshot(), { widgetFamily: 'systemMedium' }))).toEqual([
    ...['Desk PC', 'Rigfolio'],
    ...['Processor', 'Ryzen 7 5800X3D', 'Graphics card', 'GeForce RTX 3070'],
    ...['Memory', '32 GB', 'Monitor', '27GP850 · 165 Hz'],
  ]);
});

describe.each(['systemSmall', 'systemMedium'])('%s', (widgetFamily) => {
  it.each([1, 2, 3, 4])('draws one icon for each of %i specs', (specCount) => {
    const components = COMPONENTS.slice(0, specCount);

    const tree = buildTree(createSnapshot({ components }), { widgetFamily });

    expect(getAssetNames(tree)).toEqual(components.map(({ type }) => type));
  });

  it.each([
    ['the prompt without a rig', null, 'Add a rig in the app'],
    ['the name of a rig without specs', { components: [] }, 'Desk PC'],
  ])('shows the illustration and %s', (_, rigFields, expectedText) => {
    const tree = buildTree(createSnapshot(rigFields), { widgetFamily });

    expect(getTexts(tree)).toEqual([expectedText]);
    expect(getAssetNames(tree)).toEqual(['rig-case', 'rig-lights']);
  });

  it("draws the placeholder's empty props as the app's name in the default theme", () => {
    const expectedSnapshot = { ...createSnapshot(null), title: 'Rigfolio', accessibilityLabel: 'Rigfolio' };

    const tree = buildTree({}, { widgetFamily });

    expect(JSON.stringify(tree)).toBe(JSON.stringify(buildTree(expectedSnapshot, { widgetFamily })));
  });

  it('truncates a long rig name to one line', () => {
    const tree = buildTree(createSnapshot({ name: 'W'.repeat(80) }), { widgetFamily });

    expect(findModifier(findProps(tree, 'TextView')[0], 'lineLimit').limit).toBe(1);
  });
});

it.each([
  ['systemSmall', 1],
  ['systemMedium', 2],
])('in %s, truncates a long value to %i lines', (widgetFamily, expectedLimit) => {
  const tree = buildTree(createSnapshot({ components: [createCpu('M'.repeat(80))] }), { widgetFamily });

  expect(findModifier(findProps(tree, 'TextView').at(-1), 'lineLimit').limit).toBe(expectedLimit);
});

it.each([
  ["the rig's detail", { id: 'rig-1' }, 'rigfolio:///rigs/rig-1'],
  ['home without a rig', null, 'rigfolio:///'],
])('opens %s on a tap', (_, rigFields, expectedUrl) => {
  expect(findModifier(buildTree(createSnapshot(rigFields)).props, 'widgetURL').url).toBe(expectedUrl);
});

it('gives a screen reader the full text', () => {
  const tree = buildTree(createSnapshot({ components: [createGpu('GeForce RTX 3070')] }));

  expect(findModifier(tree.props, 'accessibilityLabel').label).toBe(
    'Desk PC, Graphics card: GeForce RTX 3070',
  );
});

it.each(['light', 'dark'])('uses the %s colours of the theme', (colorScheme) => {
  const { colors } = createTheme('enthusiast', colorScheme);

  const tree = buildTree(createSnapshot({}, { theme: 'enthusiast', appearance: 'system' }), { colorScheme });

  expect(findModifier(tree.props, 'containerBackground').style.colors[1]).toBe(colors.background);
  expect(getFirstColor(tree, 'TextView')).toBe(colors.text);
  expect(getFirstColor(tree, 'ImageView')).toBe(colors.accent);
});

it('draws a plain background on iOS 16, which has no container background', () => {
  const tree = buildTree(createSnapshot(), { widgetContentMargins: undefined });

  expect(findModifier(tree.props, 'background').style.type).toBe('linearGradient');
});

it("uses the system's text colour when the system removes the background", () => {
  const tree = buildTree(createSnapshot({}, { appearance: 'light' }), { showsContainerBackground: false });

  expect(getFirstColor(tree, 'TextView')).toBe('primary');
});

it("uses exactly the images in the extension's asset catalog", () => {
  const assetNames = [createSnapshot(), createSnapshot(null)].flatMap((props) =>
    getAssetNames(buildTree(props)),
  );

  const imageSets = readdirSync('assets/widget/Widget.xcassets').filter((name) => name.endsWith('.imageset'));
  expect(new Set(assetNames.map((name) => `${name}.imageset`))).toEqual(new Set(imageSets));
});
