import { combineSlices, configureStore, type ThunkAction, type UnknownAction } from '@reduxjs/toolkit';
import type { Services } from '../services/services';
import type { EditionName } from '../species/edition';
import type { Catalog } from '../species/schema';
import { biteSlice } from './biteSlice';
import { compareSlice } from './compareSlice';
import { identifySlice } from './identifySlice';
import { locationSlice } from './locationSlice';

export interface StoreDependencies {
  services: Services;
  catalog: Catalog;
  editionName: EditionName;
}

const rootReducer = combineSlices(biteSlice, compareSlice, identifySlice, locationSlice);

export type RootState = ReturnType<typeof rootReducer>;
export type AppThunk<Result> = ThunkAction<Result, RootState, StoreDependencies, UnknownAction>;

export function createStore(dependencies: StoreDependencies) {
  return configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware => getDefaultMiddleware({ thunk: { extraArgument: dependencies } }),
  });
}

export type AppStore = ReturnType<typeof createStore>;
