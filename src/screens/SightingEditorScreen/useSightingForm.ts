import { useRef, useState } from 'react';
import {
  createEditFormValues,
  createNewFormValues,
  hasFormChanges,
  type SightingFormValues,
} from '../../sightings/formValues';
import type { Sighting } from '../../sightings/schema';
import type { FormErrors } from '../../sightings/validateForm';
import { useAppDispatch } from '../../store/hooks';
import { saveSighting, validateSighting, type SaveResult } from '../../store/sightingThunks';

export type SaveState = { status: 'idle' } | { status: 'saving' } | Exclude<SaveResult, { status: 'saved' }>;

const NO_ERRORS: FormErrors = {};

export interface SightingForm {
  values: SightingFormValues;
  /** Empty until a save is refused. From then on it follows every change. */
  errors: FormErrors;
  hasChanges: boolean;
  saveState: SaveState;
  updateValues(update: (values: SightingFormValues) => SightingFormValues): void;
  /** Saves `values`, which also become the form's values. */
  save(values: SightingFormValues, options?: { isOutsideRegionConfirmed: boolean }): Promise<void>;
  resetSaveState(): void;
}

/**
 * `chosenSpeciesId` comes from the species page or the picker, and replaces the stored species. `onSaved` must close
 * the form, which stays locked after a successful save.
 */
export function useSightingForm(
  storedSighting: Sighting | undefined,
  chosenSpeciesId: string | undefined,
  onSaved: () => void,
): SightingForm {
  const dispatch = useAppDispatch();
  const [initialValues] = useState(() =>
    storedSighting ? createEditFormValues(storedSighting) : createNewFormValues(chosenSpeciesId ?? null),
  );
  const [editedValues, setEditedValues] = useState(initialValues);
  const [saveState, setSaveState] = useState<SaveState>({ status: 'idle' });
  const [areErrorsShown, setAreErrorsShown] = useState(false);
  /** Also covers the taps that arrive before the button has rendered as busy. */
  const isSaveLockedRef = useRef(false);

  const values = { ...editedValues, speciesId: chosenSpeciesId ?? editedValues.speciesId };
  const formResult = areErrorsShown ? dispatch(validateSighting(values)) : null;

  async function save(
    valuesToSave: SightingFormValues,
    options?: { isOutsideRegionConfirmed: boolean },
  ): Promise<void> {
    if (isSaveLockedRef.current) {
      return;
    }
    isSaveLockedRef.current = true;
    setEditedValues(valuesToSave);
    setSaveState({ status: 'saving' });
    const result = await dispatch(saveSighting(valuesToSave, options));
    if (result.status === 'saved') {
      onSaved();
      return;
    }
    isSaveLockedRef.current = false;
    setAreErrorsShown(result.status === 'invalid');
    setSaveState(result);
  }

  return {
    values,
    errors: formResult?.status === 'invalid' ? formResult.errors : NO_ERRORS,
    hasChanges: hasFormChanges(values, initialValues),
    saveState,
    updateValues: setEditedValues,
    save,
    resetSaveState: () => setSaveState({ status: 'idle' }),
  };
}
