import { createStore } from '@/context/store/createStore';
import { selectDocument } from '@/context/store/documentSlice';
import { selectPendingImport } from '@/context/store/sessionSlice';
import { openImportFile } from '@/context/store/thunks/importThunks';
import { loadAppData } from '@/context/store/thunks/loadAppData';
import { createRigImports } from '@/src/utils/backup/importPlan';
import { createEmptyDraft } from '@/src/utils/rig/rigDraft';

import { createTestId } from './factories';

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

/** Creates and loads a store as a launch does. A second call with the same `device` is a restart. */
export async function launchStore(device) {
  const store = createStore(device.services);
  await store.dispatch(loadAppData());
  return store;
}

/** Resolves after the draft and photo cleanup that a saved or deleted rig leaves in the write queue. */
export const waitForCleanup = () => new Promise(setImmediate);

export const createNewDraft = (name) => ({ ...createEmptyDraft(createTestId()), name });

/** Opens the device's picked file and resolves the preselected import plan, or `null` when that fails. */
export async function openImportPlan(store) {
  if ((await store.dispatch(openImportFile())).status !== 'ok') return null;
  const { file } = selectPendingImport(store.getState());
  const rigImports = createRigImports(file, selectDocument(store.getState()));
  return { rigImports, profiles: file.requirementProfiles ?? [] };
}
