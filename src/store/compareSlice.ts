import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type CompareSlot = 'A' | 'B';
/** The species ID in each slot. */
export type CompareState = Record<CompareSlot, string | null>;

const initialState: CompareState = { A: null, B: null };

export const compareSlice = createSlice({
  name: 'compare',
  initialState,
  reducers: {
    setSlot(state, { payload }: PayloadAction<{ slot: CompareSlot; speciesId: string | null }>) {
      state[payload.slot] = payload.speciesId;
    },
    setSlots: (_state, { payload }: PayloadAction<CompareState>) => payload,
    swapSlots: state => ({ A: state.B, B: state.A }),
  },
  selectors: {
    selectSlots: state => state,
  },
});

export const { setSlot, setSlots, swapSlots } = compareSlice.actions;
export const { selectSlots } = compareSlice.selectors;
