import { AndroidWidget } from 'react-native-android-widget/src/AndroidWidget';

import { createI18n } from '@/src/data/locales/createI18n';
import { createWidgetSnapshot } from '@/src/utils/widget/createWidgetSnapshot';
import { createDocument, createGpu, createRig } from '@/tests/support/factories';

import { ANDROID_WIDGET_NAMES } from './androidWidgetNames';
import { updateAndroidWidgets } from './updateAndroidWidgets';

// Metro bundles the library's src/, whereas Jest would load lib/. Only the native module is replaced.
jest.mock('react-native-android-widget', () => jest.requireActual('react-native-android-widget/src'));
jest.mock('react-native-android-widget/src/AndroidWidget', () => ({
  AndroidWidget: { drawWidgetById: jest.fn(), getWidgetInfo: jest.fn() },
}));

const { small, medium } = ANDROID_WIDGET_NAMES;

async function updateHomeScreen(widgets) {
  AndroidWidget.drawWidgetById.mockClear();
  AndroidWidget.getWidgetInfo.mockImplementation(async (name) =>
    widgets.filter(({ widgetName }) => widgetName === name),
  );
  const rigs = [createRig({ components: [createGpu('GeForce RTX 3070')] })];
  await updateAndroidWidgets(createWidgetSnapshot(createDocument({ rigs }), createI18n('en').t));
  return AndroidWidget.drawWidgetById.mock.calls.map(([trees, , widgetId]) => ({ trees, widgetId }));
}

it('redraws every widget of both providers', async () => {
  const drawCalls = await updateHomeScreen([
    { widgetName: small, widgetId: 1, width: 160, height: 170 },
    { widgetName: small, widgetId: 2, width: 160, height: 170 },
    { widgetName: medium, widgetId: 3, width: 340, height: 170 },
  ]);

  expect(drawCalls.map(({ widgetId }) => widgetId)).toEqual([1, 2, 3]);
});

it('draws the medium layout on a small widget that was widened', async () => {
  const [{ trees }] = await updateHomeScreen([{ widgetName: small, widgetId: 1, width: 340, height: 170 }]);

  expect(JSON.stringify(trees.dark)).toContain('"text":"Graphics card"');
});

it('draws nothing without a widget on the home screen', async () => {
  expect(await updateHomeScreen([])).toEqual([]);
});
