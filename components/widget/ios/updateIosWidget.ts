import { createWidget } from 'expo-widgets';

import type { WidgetSnapshot } from '@/src/data/schemas/widgetSnapshot';

import { IOS_WIDGET_NAME } from './iosWidgetName';
import { renderRigWidget } from './renderRigWidget';

/** Stores the layout and `snapshot` in the app group. The extension has no layout until the first call. */
export function updateIosWidget(snapshot: WidgetSnapshot): void {
  createWidget(IOS_WIDGET_NAME, renderRigWidget).updateSnapshot(snapshot);
}
