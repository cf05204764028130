import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Choice, Locality, TraitChoice } from '../species/choices';

interface IdentifyState {
  /** In the order chosen, with at most one locality. */
  choices: Choice[];
}

const initialState: IdentifyState = { choices: [] };

export const identifySlice = createSlice({
  name: 'identify',
  initialState,
  reducers: {
    toggleTrait(state, { payload }: PayloadAction<TraitChoice>) {
      const index = state.choices.findIndex(({ group, value }) => group === payload.group && value === payload.value);
      if (index === -1) {
        state.choices.push(payload);
      } else {
        state.choices.splice(index, 1);
      }
    },
    setLocality(state, { payload }: PayloadAction<Locality | null>) {
      state.choices = state.choices.filter(choice => choice.group !== 'locality');
      if (payload) {
        state.choices.push({ group: 'locality', value: payload });
      }
    },
    dropLastChoice(state) {
      state.choices.pop();
    },
    clearChoices: () => initialState,
  },
  selectors: {
    selectChoices: state => state.choices,
    selectLocality: state => state.choices.find(choice => choice.group === 'locality')?.value ?? null,
  },
});

export const { toggleTrait, setLocality, dropLastChoice, clearChoices } = identifySlice.actions;
export const { selectChoices, selectLocality } = identifySlice.selectors;
