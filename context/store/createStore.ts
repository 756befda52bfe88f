import {
  combineSlices,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';

import type { Services } from '@/src/data/services/types';
import { createWriteQueue, type EnqueueWrite } from '@/src/data/storage/createWriteQueue';

import { documentSlice } from './documentSlice';
import { draftsSlice } from './draftsSlice';
import { sessionSlice } from './sessionSlice';

const rootReducer = combineSlices(documentSlice, draftsSlice, sessionSlice);

type ThunkExtra = Services & { enqueueWrite: EnqueueWrite };

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Promise<Result>, RootState, ThunkExtra, UnknownAction>;

export function createStore(services: Services): { dispatch: AppDispatch } & Store<RootState> {
  const extraArgument: ThunkExtra = { ...services, enqueueWrite: createWriteQueue() };
  return configureStore({
    reducer: rootReducer,
    // Both checks walk the whole document on every keystroke, and Immer already freezes the state.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ thunk: { extraArgument }, immutableCheck: false, serializableCheck: false }),
  });
}
