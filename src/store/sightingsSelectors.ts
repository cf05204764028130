import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { isExportReminderDue } from '../sightings/exportReminder';
import { createListItems, type ListItem } from '../sightings/listItems';
import type { Sighting } from '../sightings/schema';
import type { LoadFailure } from '../storage/readUserData';
import type { RootState } from './createStore';
import type { SightingsState } from './sightingsSlice';

export interface SeenSpecies {
  sightingCount: number;
  /** The newest sighting, which also supplies the names of an unlisted species. */
  lastSighting: Sighting;
}

const LOAD_FAILURE_MESSAGES: Record<LoadFailure, string> = {
  readFailed: "Your list couldn't be read in full. Nothing has been changed or deleted.",
  corrupt: 'Part of your list is damaged. Nothing has been changed or deleted. Export your data to keep a copy.',
  migrationFailed:
    "Your list couldn't be updated for this version of Nyoka. Nothing has been changed or deleted. Export your data to keep a copy.",
  newerVersion:
    'Your list was saved by a newer version of Nyoka. Nothing has been changed or deleted. Update the app to add to it.',
};

/** Keeps one result, where the default would keep a list for each species that was ever chosen. */
const SINGLE_RESULT_CACHE = { memoize: lruMemoize, argsMemoize: lruMemoize };

/** The list is known to be empty only when this is `ready`. */
export function selectLoadStatus(state: RootState): SightingsState['status'] {
  return state.sightings.status;
}

/** The message for the user after a failed load. It stays while a retry is loading. */
export function selectLoadFailureMessage({ sightings: { failure } }: RootState): string | null {
  return failure && LOAD_FAILURE_MESSAGES[failure];
}

/** Newest first. After a failed load, those that could be read. */
export function selectSightings(state: RootState): readonly Sighting[] {
  return state.sightings.items;
}

export const selectSightingById = createSelector(
  [selectSightings, (_state: RootState, id: string | undefined) => id],
  (sightings, id): Sighting | undefined => sightings.find(sighting => sighting.id === id),
  SINGLE_RESULT_CACHE,
);

/** Takes the species filter, where `null` means every species. */
export const selectFilteredSightings = createSelector(
  [selectSightings, (_state: RootState, speciesId: string | null) => speciesId],
  (sightings, speciesId): readonly Sighting[] =>
    speciesId === null ? sightings : sightings.filter(sighting => sighting.speciesId === speciesId),
  { ...SINGLE_RESULT_CACHE, devModeChecks: { identityFunctionCheck: 'never' } },
);

/** `selectFilteredSightings` with month headings. */
export const selectListItems = createSelector(
  [selectFilteredSightings],
  (sightings): ListItem[] => createListItems(sightings),
  SINGLE_RESULT_CACHE,
);

const selectSeenSpeciesById = createSelector([selectSightings], sightings => {
  const seenSpeciesById = new Map<string, SeenSpecies>();
  for (const sighting of sightings) {
    const seenSpecies = seenSpeciesById.get(sighting.speciesId);
    if (seenSpecies) {
      seenSpecies.sightingCount++;
    } else {
      seenSpeciesById.set(sighting.speciesId, { sightingCount: 1, lastSighting: sighting });
    }
  }
  return seenSpeciesById;
});

/** Most recently seen first. */
export const selectSeenSpecies = createSelector([selectSeenSpeciesById], (seenSpeciesById): SeenSpecies[] => [
  ...seenSpeciesById.values(),
]);

export function selectLastSighting(state: RootState, speciesId: string): Sighting | undefined {
  return selectSeenSpeciesById(state).get(speciesId)?.lastSighting;
}

/** Reads the clock only when the list or the settings change, or the hour does. */
const selectIsReminderDueInHour = createSelector(
  [selectSightings, (state: RootState) => state.settings, (_state: RootState, hourIndex: number) => hourIndex],
  (sightings, settings) => isExportReminderDue(sightings, settings, Date.now()),
  SINGLE_RESULT_CACHE,
);

const HOUR_MS = 3_600_000;

export function selectIsExportReminderDue(state: RootState): boolean {
  return selectLoadStatus(state) === 'ready' && selectIsReminderDueInHour(state, Math.floor(Date.now() / HOUR_MS));
}
