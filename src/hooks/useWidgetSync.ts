import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/ServicesContext';
import { selectDocument, selectIsLoaded, selectLoadFailure } from '@/context/store/documentSlice';
import { useAppSelector } from '@/context/store/hooks';
import type { WidgetSnapshot } from '@/src/data/schemas/widgetSnapshot';
import { createWidgetSnapshot } from '@/src/utils/widget/createWidgetSnapshot';

export function useWidgetSnapshot(): WidgetSnapshot {
  const { t } = useTranslation();
  const document = useAppSelector(selectDocument);
  return useMemo(() => createWidgetSnapshot(document, t), [document, t]);
}

/** Refreshes the widget at launch and after every change of the document or language. */
export function useWidgetSync(): void {
  const { widget } = useServices();
  const snapshot = useWidgetSnapshot();
  const hasDocument = useAppSelector((state) => selectIsLoaded(state) && !selectLoadFailure(state));

  useEffect(() => {
    // A widget failure must not disturb the app; the next change or launch tries again.
    if (hasDocument)
      widget.update(snapshot).catch((error: unknown) => console.warn('Widget update failed.', error));
  }, [widget, snapshot, hasDocument]);
}
