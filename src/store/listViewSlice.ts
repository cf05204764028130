import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Sighting } from '../sightings/schema';
import { upsertSighting } from './sightingsSlice';

export type ViewMode = 'list' | 'map';

/** What My List shows. It is never stored. */
interface ListViewState {
  mode: ViewMode;
  /** `null` means every species. */
  filterSpeciesId: string | null;
  /** The sighting that was just saved, for as long as its row is highlighted. */
  highlightedSighting: Sighting | null;
}

const initialState: ListViewState = { mode: 'list', filterSpeciesId: null, highlightedSighting: null };

export const listViewSlice = createSlice({
  name: 'listView',
  initialState,
  reducers: {
    setViewMode(state, { payload }: PayloadAction<ViewMode>) {
      state.mode = payload;
    },
    setSpeciesFilter(state, { payload }: PayloadAction<string | null>) {
      state.filterSpeciesId = payload;
    },
    clearHighlight(state) {
      state.highlightedSighting = null;
    },
  },
  // A saved sighting must be visible, so it ends the map view and any filter that would hide it.
  extraReducers: builder =>
    builder.addCase(upsertSighting, ({ filterSpeciesId }, { payload: sighting }) => ({
      mode: 'list',
      filterSpeciesId: filterSpeciesId === sighting.speciesId ? filterSpeciesId : null,
      highlightedSighting: sighting,
    })),
  selectors: {
    selectViewMode: state => state.mode,
    selectFilterSpeciesId: state => state.filterSpeciesId,
    selectHighlightedSighting: state => state.highlightedSighting,
  },
});

export const { setViewMode, setSpeciesFilter, clearHighlight } = listViewSlice.actions;
export const { selectViewMode, selectFilterSpeciesId, selectHighlightedSighting } = listViewSlice.selectors;
