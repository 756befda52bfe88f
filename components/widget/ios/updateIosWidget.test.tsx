import ExpoWidgets from 'expo-widgets/src/ExpoWidgets';

import { createI18n } from '@/src/data/locales/createI18n';
import { createWidgetSnapshot } from '@/src/utils/widget/createWidgetSnapshot';
import { createComponent, createDocument, createRig } from '@/tests/support/factories';

import { IOS_WIDGET_NAME } from './iosWidgetName';
import { updateIosWidget } from './updateIosWidget';

jest.mock('expo-widgets', () => jest.requireActual('expo-widgets/src'));
jest.mock('expo-widgets/src/ExpoWidgets', () => ({ Widget: jest.fn() }));

const updateTimeline = jest.fn();
const createSnapshot = (rigs) => createWidgetSnapshot(createDocument({ rigs }), createI18n('en').t);
const getLeafValues = (value) =>
  value && typeof value === 'object' ? Object.values(value).flatMap(getLeafValues) : [value];

beforeEach(() => ExpoWidgets.Widget.mockImplementation(() => ({ updateTimeline })));

it('stores the layout as source text under the configured name', () => {
  updateIosWidget(createSnapshot([]));

  expect(ExpoWidgets.Widget).toHaveBeenLastCalledWith(IOS_WIDGET_NAME, expect.stringMatching(/^function\(/));
});

it('replaces the timeline with the snapshot', () => {
  const snapshot = createSnapshot([createRig()]);

  updateIosWidget(snapshot);

  expect(updateTimeline).toHaveBeenLastCalledWith([{ timestamp: expect.any(Number), props: snapshot }]);
});

it.each([
  ['no rig', []],
  ['a monitor without details', [createRig({ components: [createComponent('monitor', '27GP850')] })]],
])('stores only values that UserDefaults accepts for %s', (_, rigs) => {
  updateIosWidget(createSnapshot(rigs));

  const [[{ props }]] = updateTimeline.mock.lastCall;
  expect(new Set(getLeafValues(props).map((value) => typeof value))).toEqual(new Set(['boolean', 'string']));
});
