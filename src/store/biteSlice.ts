import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { readBiteTime, writeBiteTime } from '../storage/biteTimeRepository';
import type { AppThunk } from './createStore';

interface BiteState {
  biteTimeMs: number | null;
  /** Whether the user has set or cleared the time since launch, which outranks a slow read. */
  isEdited: boolean;
  storageError: 'read' | 'write' | null;
}

const initialState: BiteState = { biteTimeMs: null, isEdited: false, storageError: null };

export const biteSlice = createSlice({
  name: 'bite',
  initialState,
  reducers: {
    restoreBiteTime(state, { payload }: PayloadAction<number | null>) {
      if (!state.isEdited) {
        state.biteTimeMs = payload;
      }
    },
    editBiteTime: (_state, { payload }: PayloadAction<number | null>) => ({
      biteTimeMs: payload,
      isEdited: true,
      storageError: null,
    }),
    setStorageError(state, { payload }: PayloadAction<'read' | 'write'>) {
      state.storageError = payload;
    },
  },
  selectors: {
    selectBite: state => state,
  },
});

const { restoreBiteTime, editBiteTime, setStorageError } = biteSlice.actions;
export const { selectBite } = biteSlice.selectors;

export function loadBiteTime(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    try {
      dispatch(restoreBiteTime(await readBiteTime(services.storage)));
    } catch {
      dispatch(setStorageError('read'));
    }
  };
}

/** Updates the store before the write, so that a storage fault never hides the time. `null` clears it. */
export function saveBiteTime(biteTimeMs: number | null): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    dispatch(editBiteTime(biteTimeMs));
    try {
      await writeBiteTime(services.storage, biteTimeMs);
    } catch {
      dispatch(setStorageError('write'));
    }
  };
}
