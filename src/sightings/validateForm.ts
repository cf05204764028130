import { isSpeciesLocked, type EditionName } from '../species/edition';
import type { Species } from '../species/schema';
import { getObservedAtError, parseDetails, type DetailErrors } from './fieldRules';
import { splitTypedPair, type SightingFormValues } from './formValues';
import type { Sighting, SpeciesReference } from './schema';
import { createSpeciesReference, getCurrentReference, indexSpeciesById } from './sightingSpecies';
import { changeWallClock } from './timestamps';

export interface FormErrors extends DetailErrors {
  speciesId?: string;
  /** Covers both `date` and `time`. */
  observedAt?: string;
}

export interface FormContext {
  speciesList: readonly Species[];
  editionName: EditionName;
  /** The sighting that is being edited. */
  storedSighting: Sighting | undefined;
  nowMs: number;
}

export type FormResult = { status: 'valid'; sighting: Sighting } | { status: 'invalid'; errors: FormErrors };

/** A stored sighting keeps its locked or unlisted species, but no sighting can change to one. */
function findAllowedSpecies(speciesId: string | null, context: FormContext): SpeciesReference | null {
  const { speciesList, editionName, storedSighting } = context;
  if (storedSighting?.speciesId === speciesId) {
    return getCurrentReference(storedSighting, speciesList);
  }
  const species = speciesId === null ? undefined : indexSpeciesById(speciesList).get(speciesId);
  return species && !isSpeciesLocked(species, editionName) ? createSpeciesReference(species) : null;
}

/** An unchanged date is not checked again, so a sighting that was saved while the clock was ahead stays editable. */
function getDateError(observedAt: string | null, { storedSighting, nowMs }: FormContext): string | undefined {
  if (observedAt === null) {
    return 'Choose a date and time';
  }
  return observedAt === storedSighting?.observedAt ? undefined : getObservedAtError(observedAt, nowMs);
}

export function validateForm(values: SightingFormValues, context: FormContext): FormResult {
  const speciesReference = findAllowedSpecies(values.speciesId, context);
  const observedAt = changeWallClock(values.initialObservedAt, values.date, values.time);
  const dateError = getDateError(observedAt, context);
  const { details, errors } = parseDetails(splitTypedPair(values));
  if (!speciesReference || observedAt === null || dateError || !details) {
    return {
      status: 'invalid',
      errors: {
        ...(speciesReference ? {} : { speciesId: 'Choose a species' }),
        ...(dateError ? { observedAt: dateError } : {}),
        ...errors,
      },
    };
  }
  const updatedAt = new Date(context.nowMs).toISOString();
  const sighting: Sighting = {
    ...context.storedSighting,
    id: values.id,
    ...speciesReference,
    observedAt,
    ...details,
    accuracyMeters: details.lat === null ? null : values.accuracyMeters,
    createdAt: context.storedSighting?.createdAt ?? updatedAt,
    updatedAt,
  };
  return { status: 'valid', sighting };
}
