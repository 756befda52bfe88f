import { Platform } from 'react-native';

import type { WidgetService } from '@/src/data/services/types';

import { updateAndroidWidgets } from './android/updateAndroidWidgets';
import { updateIosWidget } from './ios/updateIosWidget';

/** `update` logs a native failure and resolves, so that the widget never fails a save. */
export function createDeviceWidget(): WidgetService {
  const updateWidgets = Platform.OS === 'ios' ? updateIosWidget : updateAndroidWidgets;
  return {
    async update(snapshot) {
      try {
        await updateWidgets(snapshot);
      } catch (error) {
        console.warn('Widget update failed.', error);
      }
    },
  };
}
