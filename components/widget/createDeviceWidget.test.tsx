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

it('turns a synchronous native failure into a rejection', async () => {
  platformAdapter.mockImplementationOnce(() => {
    throw new Error('Native module is not linked');
  });

  await expect(createDeviceWidget().update(snapshot)).rejects.toThrow('Native module is not linked');
});
