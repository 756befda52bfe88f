import { Platform } from 'react-native';

import { createI18n } from '@/src/data/locales/createI18n';
import { createWidgetSnapshot } from '@/src/utils/widget/createWidgetSnapshot';
import { createDocument } from '@/tests/support/factories';

import { updateAndroidWidgets } from './android/updateAndroidWidgets';
import { createDeviceWidget } from './createDeviceWidget';
import { updateIosWidget } from './ios/updateIosWidget';

jest.mock('./android/updateAndroidWidgets', () => ({ updateAndroidWidgets: jest.fn() }));
jest.mock('./ios/updateIosWidget', () => ({ updateIosWidget: jest.fn() }));

const [platformAdapter, otherAdapter] =
  Platform.OS === 'ios' ? [updateIosWidget, updateAndroidWidgets] : [updateAndroidWidgets, updateIosWidget];
const snapshot = createWidgetSnapshot(createDocument(), createI18n('en').t);

it("sends the snapshot to this platform's adapter only", async () => {
  await createDeviceWidget().update(snapshot);

  expect(platformAdapter).toHaveBeenCalledWith(snapshot);
  expect(otherAdapter).not.toHaveBeenCalled();
});

it('logs a native failure and resolves', async () => {
  const error = new Error('Native module is not linked');
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  platformAdapter.mockRejectedValueOnce(error);

  await createDeviceWidget().update(snapshot);

  expect(warn).toHaveBeenCalledWith('Widget update failed.', error);
});
