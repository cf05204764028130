import { createAction, prepareAutoBatched, type UnknownAction } from '@reduxjs/toolkit';
import type { Sighting } from '../sightings/schema';
import { sortNewestFirst, upsertNewestFirst } from '../sightings/sightingOrder';
import type { LoadFailure } from '../storage/readUserData';
import type { LoadResult } from '../storage/userDataRepository';

export interface SightingsState {
  status: 'loading' | 'ready' | 'failed';
  /** The failure of the last load. It stays set while a retry is loading. */
  failure: LoadFailure | null;
  /** Newest first. */
  items: readonly Sighting[];
}

const initialState: SightingsState = { status: 'loading', failure: null, items: [] };

export const startLoad = createAction('sightings/startLoad');
export const finishLoad = createAction<LoadResult>('sightings/finishLoad');
export const insertSightings = createAction<readonly Sighting[]>('sightings/insertSightings');
/** Subscribers are notified on the next frame, so that the editor starts to close before the list renders. */
export const upsertSighting = createAction('sightings/upsertSighting', prepareAutoBatched<Sighting>());
export const removeSighting = createAction<string>('sightings/removeSighting');

/** A plain reducer, because `createSlice` would have Immer draft and deep-freeze up to 50,000 records. */
export function sightingsReducer(state: SightingsState = initialState, action: UnknownAction): SightingsState {
  if (startLoad.match(action)) {
    return state.status === 'loading' ? state : { ...state, status: 'loading' };
  }
  if (finishLoad.match(action)) {
    const { sightings, failure } = action.payload;
    return { status: failure === null ? 'ready' : 'failed', failure, items: sortNewestFirst(sightings) };
  }
  if (upsertSighting.match(action)) {
    return { ...state, items: upsertNewestFirst(state.items, action.payload) };
  }
  if (insertSightings.match(action)) {
    return { ...state, items: sortNewestFirst(state.items.concat(action.payload)) };
  }
  if (removeSighting.match(action)) {
    return { ...state, items: state.items.filter(sighting => sighting.id !== action.payload) };
  }
  return state;
}
