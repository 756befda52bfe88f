import { getLocales } from 'expo-localization';
import { AppRegistry } from 'react-native';
import { AndroidWidget } from 'react-native-android-widget/src/AndroidWidget';

import { createI18n } from '@/src/data/locales/createI18n';
import { createDocument, createRam, createRig } from '@/tests/support/factories';

import { ANDROID_WIDGET_NAMES } from './androidWidgetNames';
import { registerAndroidWidgetTask } from './registerAndroidWidgetTask';

// Metro bundles the library's src/, whereas Jest would load lib/. Only the native module is replaced.
jest.mock('react-native-android-widget', () => jest.requireActual('react-native-android-widget/src'));
jest.mock('react-native-android-widget/src/AndroidWidget', () => ({
  AndroidWidget: { drawWidgetById: jest.fn() },
}));
jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

const UNREADABLE_CASES = [
  ['the read fails', () => Promise.reject(new Error('SQLITE_IOERR'))],
  ['the document is truncated', async () => '{"version":1,"rigs":['],
  ['the document is from a newer version', async () => '{"version":99}'],
];

const createStorage = (getItem) => ({ getItem, setItem: jest.fn(), removeItem: jest.fn() });
const storeDocument = (fields) => createStorage(async () => JSON.stringify(createDocument(fields)));

/** Runs the headless task as Android does, and returns the accessibility label of each drawn widget. */
async function runTask(storage, widgetAction) {
  const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation(() => {});
  registerAndroidWidgetTask(storage);
  const [, getTask] = registerHeadlessTask.mock.lastCall;
  await getTask()({
    widgetAction,
    widgetName: ANDROID_WIDGET_NAMES.small,
    widgetId: 7,
    width: 160,
    height: 170,
  });
  return AndroidWidget.drawWidgetById.mock.calls.map(([{ dark }]) => dark.props.accessibilityLabel);
}

beforeEach(() => {
  AndroidWidget.drawWidgetById.mockClear();
  getLocales.mockReturnValue([{ languageCode: 'en', regionCode: 'GB' }]);
});

it.each(['WIDGET_ADDED', 'WIDGET_UPDATE', 'WIDGET_RESIZED'])('draws the stored rig on %s', async (action) => {
  expect(await runTask(storeDocument({ rigs: [createRig()] }), action)).toEqual(['Desk PC']);
});

it.each(['WIDGET_DELETED', 'WIDGET_CLICK'])('draws nothing on %s', async (action) => {
  expect(await runTask(storeDocument({ rigs: [createRig()] }), action)).toEqual([]);
});

it('draws the selected widget rig', async () => {
  const rigs = [createRig(), createRig({ name: 'Work laptop' })];

  const labels = await runTask(
    storeDocument({ rigs, settings: { widgetRigId: rigs[1].id } }),
    'WIDGET_UPDATE',
  );

  expect(labels).toEqual(['Work laptop']);
});

it('prompts to add a rig before the first launch', async () => {
  const storage = createStorage(async () => null);

  expect(await runTask(storage, 'WIDGET_ADDED')).toEqual(['Add a rig in the app']);
});

it.each([
  ['the language setting', 'de', 'en'],
  ['the system language', 'system', 'de'],
])('translates and formats by %s', async (_, language, languageCode) => {
  getLocales.mockReturnValue([{ languageCode, regionCode: null }]);
  const rigs = [createRig({ components: [createRam(1.5)] })];

  const [label] = await runTask(storeDocument({ rigs, settings: { language } }), 'WIDGET_UPDATE');

  expect(label).toContain(`${createI18n('de').t('componentType.ram')}: 1,5`);
});

it.each(UNREADABLE_CASES)('keeps the last image when %s', async (_, getItem) => {
  expect(await runTask(createStorage(getItem), 'WIDGET_UPDATE')).toEqual([]);
});

it.each(UNREADABLE_CASES)("shows the app's name on a new widget when %s", async (_, getItem) => {
  expect(await runTask(createStorage(getItem), 'WIDGET_ADDED')).toEqual(['Rigfolio']);
});

it.each([['nothing is stored', async () => null], ...UNREADABLE_CASES])(
  'does not write when %s',
  async (_, getItem) => {
    const storage = createStorage(getItem);

    await runTask(storage, 'WIDGET_ADDED');

    expect(storage.setItem).not.toHaveBeenCalled();
    expect(storage.removeItem).not.toHaveBeenCalled();
  },
);
