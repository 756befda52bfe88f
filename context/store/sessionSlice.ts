import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ExportFile } from '@/src/data/schemas/exportFile';

export interface PendingImport {
  file: ExportFile;
  /** Indexes into `file.rigs`. */
  decodablePhotoIndexes: number[];
}

/** State that screens share and that is never stored. */
interface SessionState {
  comparedRigId: string | null;
  pendingImport: PendingImport | null;
}

const initialState: SessionState = { comparedRigId: null, pendingImport: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    comparedRigSelected: (state, { payload }: PayloadAction<string>) => {
      state.comparedRigId = payload;
    },
    importFileOpened: (state, { payload }: PayloadAction<PendingImport>) => {
      state.pendingImport = payload;
    },
    importFileClosed: (state) => {
      state.pendingImport = null;
    },
  },
  selectors: {
    selectComparedRigId: (state) => state.comparedRigId,
    selectPendingImport: (state) => state.pendingImport,
  },
});

export const { comparedRigSelected, importFileOpened, importFileClosed } = sessionSlice.actions;
export const { selectComparedRigId, selectPendingImport } = sessionSlice.selectors;
