import type { WidgetSnapshot } from '@/src/data/schemas/widgetSnapshot';
import type { WidgetService } from '@/src/data/services/types';

export interface FakeWidget extends WidgetService {
  getSnapshot: () => WidgetSnapshot | null;
  subscribe: (listener: () => void) => () => void;
}

/** Remembers the last snapshot that it received. */
export function createFakeWidget(): FakeWidget {
  let lastSnapshot: WidgetSnapshot | null = null;
  const listeners = new Set<() => void>();
  return {
    async update(snapshot) {
      lastSnapshot = snapshot;
      listeners.forEach((listener) => listener());
    },
    getSnapshot: () => lastSnapshot,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
