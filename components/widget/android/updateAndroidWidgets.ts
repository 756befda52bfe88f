import { requestWidgetUpdate } from 'react-native-android-widget';

import type { WidgetSnapshot } from '@/src/data/schemas/widgetSnapshot';

import { ANDROID_WIDGET_NAMES } from './androidWidgetNames';
import { renderRigWidget } from './renderRigWidget';

/** Redraws every widget on the home screen. */
export async function updateAndroidWidgets(snapshot: WidgetSnapshot): Promise<void> {
  await Promise.all(
    Object.values(ANDROID_WIDGET_NAMES).map((widgetName) =>
      requestWidgetUpdate({
        widgetName,
        renderWidget: (widgetInfo) => renderRigWidget(snapshot, widgetInfo),
      }),
    ),
  );
}
