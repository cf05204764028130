import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { DEFAULT_SETTINGS, type Settings } from '../sightings/schema';
import type { AppThunk } from './createStore';
import { runAfterLoad } from './loadUserData';
import { finishLoad } from './sightingsSlice';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    setSettings: (_state, { payload }: PayloadAction<Settings>) => payload,
  },
  extraReducers: builder => builder.addCase(finishLoad, (_state, { payload }) => payload.settings),
  selectors: {
    selectSettings: state => state,
  },
});

export const { selectSettings } = settingsSlice.selectors;

/** Resolves to `false` when the write fails, and leaves the settings unchanged. */
export function updateSettings(changes: Partial<Settings>): AppThunk<Promise<boolean>> {
  return (dispatch, getState) =>
    dispatch(
      runAfterLoad(async session => {
        const settings = { ...selectSettings(getState()), ...changes };
        try {
          await session.writeSettings(settings);
        } catch {
          return false;
        }
        dispatch(settingsSlice.actions.setSettings(settings));
        return true;
      }),
    );
}

/** Resolves to `false` when the write fails. */
export function setExportReminder(isEnabled: boolean): AppThunk<Promise<boolean>> {
  return updateSettings({ exportReminder: isEnabled });
}
