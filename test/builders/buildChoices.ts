import { catalog } from '../../assets/content/catalog';
import type { Choice, TraitGroup, TraitValues } from '../../src/species/choices';
import { createPointLocality } from '../../src/species/locality';
import type { Position } from '../../src/species/schema';

type Observation = { [Group in TraitGroup]?: TraitValues[Group][] } & { position?: Position };

export function buildChoices({ position, ...traits }: Observation): Choice[] {
  const choices = Object.entries(traits).flatMap(([group, values]) =>
    values.map(value => ({ group, value }) as Choice),
  );
  const locality = position && createPointLocality(catalog.geography, position, 'fix');
  return locality ? [{ group: 'locality', value: locality }, ...choices] : choices;
}
