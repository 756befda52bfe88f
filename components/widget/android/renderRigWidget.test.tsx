import { PixelRatio } from 'react-native';
import { buildWidgetTree } from 'react-native-android-widget/src/api/build-widget-tree';

import { WIDGET_FONT_PATHS } from '@/plugins/widgetOptions';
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

import { renderRigWidget } from './renderRigWidget';
import { createRigArtSvg } from './rigArt';

const SMALL = { width: 160, height: 170 };
const MEDIUM = { width: 340, height: 170 };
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

const buildTree = (snapshot, size, scheme = 'dark') =>
  buildWidgetTree(renderRigWidget(snapshot, size)[scheme]);
const flattenTree = (node) => [node, ...node.children.flatMap(flattenTree)];
const findProps = (tree, type) =>
  flattenTree(tree).flatMap((node) => (node.type === type ? [node.props] : []));
const getTexts = (tree) => findProps(tree, 'TextWidget').map(({ text }) => text.replace(/\s/g, ' '));

beforeEach(() => jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(1));

it('shows the name and short values when narrow', () => {
  expect(getTexts(buildTree(createSnapshot(), SMALL))).toEqual([
    'Desk PC',
    'Ryzen 7 5800X3D',
    'RTX 3070',
    '32 GB',
    '27GP850',
  ]);
});

it('shows labels and full values when wide', () => {
  expect(getTexts(buildTree(createSnapshot(), MEDIUM))).toEqual([
    ...['Desk PC', 'Rigfolio'],
    ...['Processor', 'Ryzen 7 5800X3D', 'Graphics card', 'GeForce RTX 3070'],
    ...['Memory', '32 GB', 'Monitor', '27GP850 · 165 Hz'],
  ]);
});

it('shows short values when wide but too low to wrap them', () => {
  expect(getTexts(buildTree(createSnapshot(), { ...MEDIUM, height: 120 }))).toContain('RTX 3070');
});

describe.each([
  ['small', SMALL],
  ['medium', MEDIUM],
])('%s widget', (_, size) => {
  it.each([1, 2, 3, 4])('draws one icon for each of %i specs', (specCount) => {
    const tree = buildTree(createSnapshot({ components: COMPONENTS.slice(0, specCount) }), size);

    expect(findProps(tree, 'SvgWidget')).toHaveLength(specCount);
  });

  it.each([
    ['the prompt without a rig', null, 'Add a rig in the app'],
    ['the name of a rig without specs', { components: [] }, 'Desk PC'],
  ])('shows the illustration and %s', (_, rigFields, expectedText) => {
    const snapshot = createSnapshot(rigFields);

    const tree = buildTree(snapshot, size);

    expect(getTexts(tree)).toEqual([expectedText]);
    expect(findProps(tree, 'SvgWidget')).toMatchObject([
      { svgString: createRigArtSvg(snapshot.colors.dark.accent) },
    ]);
  });

  it('truncates a long rig name to one line', () => {
    const [title] = findProps(buildTree(createSnapshot({ name: 'W'.repeat(80) }), size), 'TextWidget');

    expect(title).toMatchObject({ maxLines: 1, truncate: 'END' });
  });

  it.each([
    [140, 1],
    [200, 2],
  ])('at height %i, truncates a long value to %i lines', (height, maxLines) => {
    const snapshot = createSnapshot({ components: [createCpu('M'.repeat(80))] });

    const value = findProps(buildTree(snapshot, { ...size, height }), 'TextWidget').at(-1);

    expect(value).toMatchObject({ maxLines, truncate: 'END' });
  });

  it('leaves notes and the photo out of the image, which other apps can read', () => {
    const components = [createCpu('Core i5-8400', { notes: 'private note' })];

    const tree = buildTree(createSnapshot({ components, photoFileName: 'private.jpg' }), size);

    expect(JSON.stringify(tree)).not.toContain('private');
  });
});

it("opens the rig's detail on a tap", () => {
  expect(buildTree(createSnapshot({ id: 'rig-1' }), SMALL).props).toMatchObject({
    clickAction: 'OPEN_URI',
    clickActionData: { uri: 'rigfolio:///rigs/rig-1' },
  });
});

it('opens the app on a tap without a rig', () => {
  expect(buildTree(createSnapshot(null), SMALL).props.clickAction).toBe('OPEN_APP');
});

it('gives a screen reader the full text', () => {
  const tree = buildTree(createSnapshot({ components: [createGpu('GeForce RTX 3070')] }), SMALL);

  expect(tree.props.accessibilityLabel).toBe('Desk PC, Graphics card: GeForce RTX 3070');
});

it.each(['light', 'dark'])('uses the %s colours of the theme', (scheme) => {
  const { colors } = createTheme('enthusiast', scheme);

  const tree = buildTree(createSnapshot({}, { theme: 'enthusiast', appearance: 'system' }), SMALL, scheme);

  expect(tree.props.backgroundGradient.to).toBe(colors.background);
  expect(findProps(tree, 'TextWidget')[0].color).toBe(colors.text);
  expect(findProps(tree, 'SvgWidget')[0].svgString).toContain(colors.accent);
});

it('uses exactly the fonts that the app config embeds', () => {
  const fontFileNames = findProps(buildTree(createSnapshot(), MEDIUM), 'TextWidget').map(
    ({ fontFamily }) => `${fontFamily}.ttf`,
  );

  expect(new Set(fontFileNames)).toEqual(new Set(WIDGET_FONT_PATHS.map((path) => path.split('/').pop())));
});

it.each([
  { fontScale: 1, height: 300, expectedScale: 1 },
  { fontScale: 2, height: 400, expectedScale: 2 },
  { fontScale: 2, height: 282, expectedScale: 1.5 },
  { fontScale: 2, height: 170, expectedScale: 1.25 },
  { fontScale: 1, height: 119, expectedScale: 0.875 },
  { fontScale: 1, height: 0, expectedScale: 0.8 },
])(
  'scales text by $expectedScale at font scale $fontScale and height $height',
  ({ fontScale, height, expectedScale }) => {
    PixelRatio.getFontScale.mockReturnValue(fontScale);

    const [title] = findProps(buildTree(createSnapshot(), { width: 160, height }), 'TextWidget');

    expect(title.fontSize).toBeCloseTo(17 * expectedScale);
  },
);
