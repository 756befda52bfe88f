import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { getDraftKey, type RigDraft } from '@/src/data/schemas/rigDraft';

import { documentSynced } from './documentSlice';

interface DraftsState {
  items: RigDraft[];
  /** Keys of the drafts that an earlier run of the app left unsaved. */
  restoredKeys: string[];
}

const initialState: DraftsState = { items: [], restoredKeys: [] };

function removeDraftFromState(state: DraftsState, draftKey: string): void {
  state.items = state.items.filter((draft) => getDraftKey(draft) !== draftKey);
  state.restoredKeys = state.restoredKeys.filter((key) => key !== draftKey);
}

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    draftsRestored: (_state, { payload }: PayloadAction<RigDraft[]>) => ({
      items: payload,
      restoredKeys: payload.map(getDraftKey),
    }),
    draftChanged: (state, { payload }: PayloadAction<RigDraft>) => {
      state.items = [...state.items.filter((draft) => getDraftKey(draft) !== getDraftKey(payload)), payload];
    },
    draftRemoved: (state, { payload: draftKey }: PayloadAction<string>) => {
      removeDraftFromState(state, draftKey);
    },
  },
  extraReducers: (builder) => {
    builder.addCase(documentSynced, (state, { payload: { obsoleteDraftKey } }) => {
      if (obsoleteDraftKey) removeDraftFromState(state, obsoleteDraftKey);
    });
  },
  selectors: {
    selectDrafts: (state) => state.items,
    selectDraft: (state, draftKey: string) => state.items.find((draft) => getDraftKey(draft) === draftKey),
    selectRestoredDraftKeys: (state) => state.restoredKeys,
  },
});

export const { draftsRestored, draftChanged, draftRemoved } = draftsSlice.actions;
export const { selectDrafts, selectDraft, selectRestoredDraftKeys } = draftsSlice.selectors;
