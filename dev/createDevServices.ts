import type * as AndroidWidgetTask from '@/components/widget/android/registerAndroidWidgetTask';
import type * as DeviceWidget from '@/components/widget/createDeviceWidget';
import { createDeviceServices } from '@/src/data/services/createDeviceServices';
import type { Services, StorageService, WidgetService } from '@/src/data/services/types';
import { isRunningInExpoGo } from 'expo';
import { Platform } from 'react-native';

import { browserFiles } from './browser/browserFiles';
import { browserPhotos } from './browser/browserPhotos';
import { browserSharing } from './browser/browserSharing';
import { createFakeDonations } from './fakes/createFakeDonations';
import { applyOutcomes, type Outcomes } from './fakes/outcomes';

/** Loads the widget modules on demand, since they throw at import in a browser and in Expo Go. */
function startDeviceWidget(storage: StorageService): WidgetService {
  const {
    registerAndroidWidgetTask,
  }: typeof AndroidWidgetTask = require('@/components/widget/android/registerAndroidWidgetTask');
  const { createDeviceWidget }: typeof DeviceWidget = require('@/components/widget/createDeviceWidget');
  registerAndroidWidgetTask(storage);
  return createDeviceWidget();
}

/** Returns the device services, with a stand-in for each one that the current runtime lacks. */
export function createDevServices(outcomes: Outcomes, fakeWidget: WidgetService): Services {
  const deviceServices = createDeviceServices();
  const isBrowser = Platform.OS === 'web';
  const services: Services = {
    ...deviceServices,
    ...(isBrowser && { photos: browserPhotos, files: browserFiles, sharing: browserSharing }),
    widget: isBrowser || isRunningInExpoGo() ? fakeWidget : startDeviceWidget(deviceServices.storage),
    donations: createFakeDonations(outcomes),
  };
  return applyOutcomes(services, outcomes);
}
