import { combineSlices, configureStore, type ThunkAction, type UnknownAction } from '@reduxjs/toolkit';
import type { Services } from '../services/services';
import type { EditionName } from '../species/edition';
import type { Catalog } from '../species/schema';
import { MIGRATION_STEPS, type MigrationStep } from '../storage/migrations';
import { createUserDataRepository, type UserDataRepository } from '../storage/userDataRepository';
import { biteSlice } from './biteSlice';
import { compareSlice } from './compareSlice';
import { identifySlice } from './identifySlice';
import { listViewSlice } from './listViewSlice';
import { locationSlice } from './locationSlice';
import { settingsSlice } from './settingsSlice';
import { finishLoad, insertSightings, sightingsReducer } from './sightingsSlice';

export interface StoreDependencies {
  services: Services;
  catalog: Catalog;
  editionName: EditionName;
  /** Steps that follow `MIGRATION_STEPS`. Each raises the schema version by one. */
  extraMigrationSteps?: readonly MigrationStep[];
}

interface ThunkDependencies extends StoreDependencies {
  repository: UserDataRepository;
}

const rootReducer = combineSlices(biteSlice, compareSlice, identifySlice, listViewSlice, locationSlice, settingsSlice, {
  sightings: sightingsReducer,
});

export type RootState = ReturnType<typeof rootReducer>;
export type AppThunk<Result> = ThunkAction<Result, RootState, ThunkDependencies, UnknownAction>;

/** The development checks would otherwise visit every sighting on every action. */
const UNCHECKED_STATE_PATHS = ['sightings.items'];

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- `AppStore` is inferred from the result.
export function createStore(dependencies: StoreDependencies) {
  const migrationSteps = [...MIGRATION_STEPS, ...(dependencies.extraMigrationSteps ?? [])];
  const repository = createUserDataRepository(dependencies.services.storage, migrationSteps);
  const extraArgument: ThunkDependencies = { ...dependencies, repository };
  return configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        immutableCheck: { ignoredPaths: UNCHECKED_STATE_PATHS },
        serializableCheck: {
          ignoredPaths: UNCHECKED_STATE_PATHS,
          ignoredActions: [finishLoad.type, insertSightings.type],
        },
      }),
  });
}

export type AppStore = ReturnType<typeof createStore>;
