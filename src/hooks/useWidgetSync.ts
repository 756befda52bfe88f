import { createSelector } from '@reduxjs/toolkit';
import type { TFunction } from 'i18next';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/ServicesContext';
import type { RootState } from '@/context/store/createStore';
import { selectDocument, selectIsLoaded, selectLoadFailure } from '@/context/store/documentSlice';
import { useAppSelector } from '@/context/store/hooks';
import type { WidgetSnapshot } from '@/src/data/schemas/widgetSnapshot';
import { createWidgetSnapshot } from '@/src/utils/widget/createWidgetSnapshot';

const selectWidgetSnapshot = createSelector(
  [selectDocument, (_state: RootState, t: TFunction) => t],
  createWidgetSnapshot,
);

function areSnapshotsEqual(first: WidgetSnapshot, second: WidgetSnapshot): boolean {
  return first === second || JSON.stringify(first) === JSON.stringify(second);
}

/** Returns the same reference until the widget's content changes. */
export function useWidgetSnapshot(): WidgetSnapshot {
  const { t } = useTranslation();
  return useAppSelector((state) => selectWidgetSnapshot(state, t), areSnapshotsEqual);
}

/** Refreshes the widget at launch and whenever its content changes. */
export function useWidgetSync(): void {
  const { widget } = useServices();
  const snapshot = useWidgetSnapshot();
  const hasDocument = useAppSelector((state) => selectIsLoaded(state) && !selectLoadFailure(state));

  useEffect(() => {
    // A widget failure must not disturb the app; the next content change or launch tries again.
    if (hasDocument)
      widget.update(snapshot).catch((error: unknown) => console.warn('Widget update failed.', error));
  }, [widget, snapshot, hasDocument]);
}
