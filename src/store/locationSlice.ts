import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { requestFix } from '../services/requestFix';
import type { Fix, FixResult } from '../services/services';
import type { Locality } from '../species/choices';
import type { AppThunk } from './createStore';

export interface TimedFix extends Fix {
  receivedAtMs: number;
}

interface LocationState {
  /** The newest fix since launch. It is never stored. */
  lastFix: TimedFix | null;
  /** The place that the Species list is filtered to. */
  nearbyLocality: Locality | null;
}

const initialState: LocationState = { lastFix: null, nearbyLocality: null };

export const locationSlice = createSlice({
  name: 'location',
  initialState,
  reducers: {
    setLastFix(state, { payload }: PayloadAction<TimedFix>) {
      state.lastFix = payload;
    },
    setNearbyLocality(state, { payload }: PayloadAction<Locality | null>) {
      state.nearbyLocality = payload;
    },
  },
  selectors: {
    selectLastFix: state => state.lastFix,
    selectNearbyLocality: state => state.nearbyLocality,
  },
});

export const { setNearbyLocality } = locationSlice.actions;
export const { selectLastFix, selectNearbyLocality } = locationSlice.selectors;

/** Requests a new fix, and shares it with the range maps and first aid. */
export function locateDevice(): AppThunk<Promise<FixResult>> {
  return async (dispatch, _getState, { services }) => {
    const result = await requestFix(services);
    if (result.status === 'found') {
      dispatch(locationSlice.actions.setLastFix({ ...result.fix, receivedAtMs: Date.now() }));
    }
    return result;
  };
}
