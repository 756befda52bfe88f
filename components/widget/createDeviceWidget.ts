import { Platform } from 'react-native';

import type { WidgetService } from '@/src/data/services/types';

import { updateAndroidWidgets } from './android/updateAndroidWidgets';
import { updateIosWidget } from './ios/updateIosWidget';

export function createDeviceWidget(): WidgetService {
  const updateWidgets = Platform.OS === 'ios' ? updateIosWidget : updateAndroidWidgets;
  return { update: async (snapshot) => updateWidgets(snapshot) };
}
