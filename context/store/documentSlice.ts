import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { EMPTY_DOCUMENT, type StoredDocument } from '@/src/data/schemas/document';
import type { LoadFailure } from '@/src/data/storage/documentStorage';
import { findRig, findWidgetRig } from '@/src/utils/document/documentChanges';

interface DocumentState {
  isLoaded: boolean;
  /** The live copy of the stored document; empty while `loadFailure` is set. */
  value: StoredDocument;
  loadFailure: LoadFailure | null;
}

interface DocumentSync {
  /** What storage now holds, after a read or a write. */
  document: StoredDocument;
  /** The key of the draft whose rig the write has saved or deleted. */
  obsoleteDraftKey?: string;
}

const initialState: DocumentState = { isLoaded: false, value: EMPTY_DOCUMENT, loadFailure: null };

export const documentSlice = createSlice({
  name: 'document',
  initialState,
  reducers: {
    documentSynced: (_state, { payload }: PayloadAction<DocumentSync>) => ({
      isLoaded: true,
      value: payload.document,
      loadFailure: null,
    }),
    documentLoadFailed: (_state, { payload }: PayloadAction<LoadFailure>) => ({
      isLoaded: true,
      value: EMPTY_DOCUMENT,
      loadFailure: payload,
    }),
  },
  selectors: {
    selectIsLoaded: (state) => state.isLoaded,
    selectLoadFailure: (state) => state.loadFailure,
    selectDocument: (state) => state.value,
    selectRigs: (state) => state.value.rigs,
    selectRig: (state, rigId: string | null) => findRig(state.value, rigId),
    selectWidgetRig: (state) => findWidgetRig(state.value),
    selectProfiles: (state) => state.value.profiles,
    selectProfile: (state, profileId: string | undefined) =>
      state.value.profiles.find(({ id }) => id === profileId),
    selectSettings: (state) => state.value.settings,
  },
});

export const { documentSynced, documentLoadFailed } = documentSlice.actions;
export const {
  selectIsLoaded,
  selectLoadFailure,
  selectDocument,
  selectRigs,
  selectRig,
  selectWidgetRig,
  selectProfiles,
  selectProfile,
  selectSettings,
} = documentSlice.selectors;
