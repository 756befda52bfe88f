import type { StoredDocument } from '@/src/data/schemas/document';
import type { Rig } from '@/src/data/schemas/rig';
import type { Settings } from '@/src/data/schemas/settings';

export function findRig(document: StoredDocument, rigId: string | null | undefined): Rig | undefined {
  return document.rigs.find((rig) => rig.id === rigId);
}

function findOldestRig(rigs: readonly Rig[]): Rig | undefined {
  return [...rigs].sort((first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt))[0];
}

export function findWidgetRig(document: StoredDocument): Rig | undefined {
  return findRig(document, document.settings.widgetRigId) ?? findOldestRig(document.rigs);
}

export function mergeSettings(document: StoredDocument, changes: Partial<Settings>): StoredDocument {
  return { ...document, settings: { ...document.settings, ...changes } };
}

export function removeRig(document: StoredDocument, rigId: string): StoredDocument {
  const next = { ...document, rigs: document.rigs.filter((rig) => rig.id !== rigId) };
  if (document.settings.widgetRigId !== rigId) return next;
  return mergeSettings(next, { widgetRigId: findOldestRig(next.rigs)?.id ?? null });
}

/** Compares by reference: a change replaces only the arrays that it affects. */
export function hasExportedDataChanged(previous: StoredDocument, next: StoredDocument): boolean {
  return previous.rigs !== next.rigs || previous.profiles !== next.profiles;
}
