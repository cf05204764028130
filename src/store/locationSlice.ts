import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { requestFix } from '../services/requestFix';
import type { Fix, FixResult } from '../services/services';
import type { AppThunk } from './createStore';

export interface TimedFix extends Fix {
  receivedAtMs: number;
}

export interface LocationState {
  /** The newest fix since launch. It is never stored. */
  lastFix: TimedFix | null;
}

const initialState: LocationState = { lastFix: null };

export const locationSlice = createSlice({
  name: 'location',
  initialState,
  reducers: {
    setLastFix(state, { payload }: PayloadAction<TimedFix>) {
      state.lastFix = payload;
    },
  },
  selectors: {
    selectLastFix: state => state.lastFix,
  },
});

export const { selectLastFix } = locationSlice.selectors;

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
