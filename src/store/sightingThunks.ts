import type { SightingFormValues } from '../sightings/formValues';
import { isWithinListLimits, LIST_FULL_MESSAGE } from '../sightings/listLimits';
import { getRegionWarning, type RegionWarning } from '../sightings/regionWarning';
import type { Sighting } from '../sightings/schema';
import { validateForm, type FormErrors, type FormResult } from '../sightings/validateForm';
import type { AppThunk } from './createStore';
import type { Failure } from './failure';
import { selectFilterSpeciesId, setSpeciesFilter } from './listViewSlice';
import { runAfterLoad } from './loadUserData';
import { selectFilteredSightings, selectSightingById, selectSightings } from './sightingsSelectors';
import { removeSighting, upsertSighting } from './sightingsSlice';

export type SaveResult =
  | { status: 'saved'; sighting: Sighting }
  | { status: 'invalid'; errors: FormErrors }
  | ({ status: 'outsideRegion' } & RegionWarning)
  | Failure;

export type DeleteResult = { status: 'deleted' } | Failure;

/** Validates without saving, so that the editor can clear an error as soon as it is fixed. */
export function validateSighting(values: SightingFormValues): AppThunk<FormResult> {
  return (_dispatch, getState, { catalog, editionName }) =>
    validateForm(values, {
      speciesList: catalog.species,
      editionName,
      storedSighting: selectSightingById(getState(), values.id),
      nowMs: Date.now(),
    });
}

/** Adds or replaces the sighting `values.id`, and resolves once the write is complete. It never rejects. */
export function saveSighting(
  values: SightingFormValues,
  { isOutsideRegionConfirmed = false } = {},
): AppThunk<Promise<SaveResult>> {
  return (dispatch, getState) =>
    dispatch(
      runAfterLoad(async (session): Promise<SaveResult> => {
        const formResult = dispatch(validateSighting(values));
        if (formResult.status === 'invalid') {
          return formResult;
        }
        const { sighting } = formResult;
        const storedSighting = selectSightingById(getState(), values.id);
        const warning = isOutsideRegionConfirmed ? null : getRegionWarning(values, sighting, storedSighting);
        if (warning) {
          return { status: 'outsideRegion', ...warning };
        }
        const sightings = selectSightings(getState());
        const otherSightings = storedSighting ? sightings.filter(other => other !== storedSighting) : sightings;
        if (!isWithinListLimits(otherSightings.concat(sighting))) {
          return { status: 'failed', message: LIST_FULL_MESSAGE };
        }
        try {
          await session.upsertSighting(sighting);
        } catch {
          return { status: 'failed', message: "Couldn't save – try again" };
        }
        dispatch(upsertSighting(sighting));
        return { status: 'saved', sighting };
      }),
    );
}

/** Also ends a species filter that has no sightings left. It never rejects. */
export function deleteSighting(id: string): AppThunk<Promise<DeleteResult>> {
  return (dispatch, getState) =>
    dispatch(
      runAfterLoad(async (session): Promise<DeleteResult> => {
        try {
          await session.deleteSighting(id);
        } catch {
          return { status: 'failed', message: "Couldn't delete – try again" };
        }
        dispatch(removeSighting(id));
        if (selectFilteredSightings(getState(), selectFilterSpeciesId(getState())).length === 0) {
          dispatch(setSpeciesFilter(null));
        }
        return { status: 'deleted' };
      }),
    );
}
