import { getLocales } from 'expo-localization';
import type { TFunction } from 'i18next';
import { registerWidgetTaskHandler } from 'react-native-android-widget';

import { createI18n } from '@/src/data/locales/createI18n';
import { EMPTY_DOCUMENT, type StoredDocument } from '@/src/data/schemas/document';
import type { WidgetSnapshot } from '@/src/data/schemas/widgetSnapshot';
import type { StorageService } from '@/src/data/services/types';
import { readDocument } from '@/src/data/storage/documentStorage';
import { resolveLocale } from '@/src/utils/format/resolveLocale';
import { createWidgetSnapshot } from '@/src/utils/widget/createWidgetSnapshot';

import { renderRigWidget } from './renderRigWidget';

function createTranslator({ settings }: StoredDocument): TFunction {
  return createI18n(resolveLocale(settings.language, getLocales())).t;
}

/** Shows the app's name: with an unreadable document, the prompt to add a rig would suggest data loss. */
function createPlaceholderSnapshot(): WidgetSnapshot {
  const t = createTranslator(EMPTY_DOCUMENT);
  const title = t('common.appName');
  return { ...createWidgetSnapshot(EMPTY_DOCUMENT, t), title, accessibilityLabel: title };
}

/**
 * Registers the headless task that draws a widget when Android adds, updates or resizes it.
 * The task runs without the app's providers, only reads `storage`, and never starts on iOS.
 * While the document is unreadable, an existing widget keeps its last image.
 */
export function registerAndroidWidgetTask(storage: StorageService): void {
  registerWidgetTaskHandler(async ({ widgetAction, widgetInfo, renderWidget }) => {
    if (widgetAction === 'WIDGET_DELETED' || widgetAction === 'WIDGET_CLICK') return;

    const result = await readDocument(storage);
    if (result.status === 'ok' || result.status === 'empty') {
      const document = result.status === 'ok' ? result.document : EMPTY_DOCUMENT;
      renderWidget(renderRigWidget(createWidgetSnapshot(document, createTranslator(document)), widgetInfo));
    } else if (widgetAction === 'WIDGET_ADDED') {
      renderWidget(renderRigWidget(createPlaceholderSnapshot(), widgetInfo));
    }
  });
}
