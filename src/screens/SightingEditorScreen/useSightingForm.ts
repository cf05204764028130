import { useMemo, useRef, useState } from 'react';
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

export type SaveState = { status: 'idle' } | { status: 'saving' } | SaveResult;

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

/** `chosenSpeciesId` comes from the species page or the picker, and replaces the stored species. */
export function useSightingForm(
  storedSighting: Sighting | undefined,
  chosenSpeciesId: string | undefined,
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

  const values = useMemo(
    () => ({ ...editedValues, speciesId: chosenSpeciesId ?? editedValues.speciesId }),
    [editedValues, chosenSpeciesId],
  );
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
    isSaveLockedRef.current = result.status === 'saved';
    setAreErrorsShown(result.status === 'invalid');
    setSaveState(result);
  }

  return {
    values,
    errors: formResult?.status === 'invalid' ? formResult.errors : {},
    hasChanges: hasFormChanges(values, initialValues),
    saveState,
    updateValues: setEditedValues,
    save,
    resetSaveState: () => setSaveState({ status: 'idle' }),
  };
}
