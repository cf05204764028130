import type { KeyValueStore } from '../src/services/services';
import { DEFAULT_SETTINGS, type Sighting } from '../src/sightings/schema';
import { createSpeciesReference } from '../src/sightings/sightingSpecies';
import { createDeviceTimestamp, MINUTE_MS } from '../src/sightings/timestamps';
import { isSpeciesNear } from '../src/species/rangeLookup';
import type { Species } from '../src/species/schema';
import { MIGRATION_STEPS } from '../src/storage/migrations';
import { createUserDataRepository } from '../src/storage/userDataRepository';

const PLACES: [name: string, lat: number, lng: number][] = [
  ['De Hoop', -34.45, 20.42],
  ['Skukuza, Kruger National Park', -24.99, 31.59],
  ['Cederberg', -32.42, 19.22],
  ['St Lucia', -28.37, 32.35],
  ['Twee Rivieren', -26.47, 20.61],
  ['Magaliesberg', -25.85, 27.53],
  ['Knysna', -33.95, 23.05],
  ['Windhoek', -22.56, 17.08],
  ['Maun', -19.98, 23.42],
  ['Springbok', -29.66, 17.89],
  ['Giant’s Castle', -29.27, 29.52],
  ['Hwange', -18.73, 26.95],
  ['Graaff-Reinet', -32.25, 24.54],
  ['Etosha', -19.18, 15.92],
  ['Gorongosa', -18.98, 34.35],
  ['Matobo Hills', -20.55, 28.51],
  ['Kimberley', -28.74, 24.76],
];

const NOTES = [
  'Crossing the road just after the rain.',
  '',
  'About a metre long. Lay still, then moved off into the rocks.',
  '',
  '',
  'Seen from the hide, 32 °C and no wind.',
  'Under the woodpile, with a shed skin nearby.',
];

const DAY_MS = 24 * 60 * MINUTE_MS;
const MAX_INTERVAL_DAYS = 9;
const MAX_SPAN_DAYS = 3650;
const MAX_SCATTER_DEGREES = 0.03;

/** A repeatable value from 0 to 1, so that screenshots do not vary between runs. */
function getFraction(index: number, stream: number): number {
  return Math.abs(Math.sin((index + 1) * 12.9898 + stream * 78.233) * 43758.5453) % 1;
}

function scatterDegrees(degrees: number, fraction: number): number {
  return Number((degrees + (2 * fraction - 1) * MAX_SCATTER_DEGREES).toFixed(5));
}

/** Newest first, by day, each of a common species that lives at its place. */
function createSampleSightings(sightingCount: number, speciesList: Species[]): Sighting[] {
  const speciesByPlace = PLACES.map(([, lat, lng]) =>
    speciesList.filter(species => species.encounterFrequency === 'common' && isSpeciesNear(species, [lng, lat])),
  );
  const intervalDays = Math.min(MAX_INTERVAL_DAYS, MAX_SPAN_DAYS / sightingCount);
  const midnightMs = new Date().setHours(0, 0, 0, 0);
  return Array.from({ length: sightingCount }, (_, index) => {
    const [placeText, lat, lng] = PLACES[index % PLACES.length];
    const localSpecies = speciesByPlace[index % PLACES.length];
    // Squaring favors the start of the list, so that some species recur.
    const species = localSpecies[Math.floor(getFraction(index, 0) ** 2 * localSpecies.length)];
    const dayFraction = 0.25 + 0.6 * getFraction(index, 1);
    const observedAtMs = midnightMs - (1 + Math.floor(index * intervalDays) - dayFraction) * DAY_MS;
    const savedAt = new Date(observedAtMs).toISOString();
    const hasCoordinates = index % 8 !== 6;
    return {
      id: `5a3b1e00-0000-4000-8000-${String(index).padStart(12, '0')}`,
      ...createSpeciesReference(species),
      observedAt: createDeviceTimestamp(observedAtMs),
      placeText,
      lat: hasCoordinates ? scatterDegrees(lat, getFraction(index, 2)) : null,
      lng: hasCoordinates ? scatterDegrees(lng, getFraction(index, 3)) : null,
      accuracyMeters: hasCoordinates ? 5 + (index % 20) : null,
      count: index % 6 === 1 ? 2 : 1,
      notes: NOTES[index % NOTES.length],
      createdAt: savedAt,
      updatedAt: savedAt,
    };
  });
}

/** Writes `sightingCount` sample sightings, unless `storage` already holds anything. */
export async function seedSampleSightings(
  storage: KeyValueStore,
  speciesList: Species[],
  { sightingCount, isExported }: { sightingCount: number; isExported: boolean },
): Promise<void> {
  if ((await storage.getAllKeys()).length > 0) {
    return;
  }
  await createUserDataRepository(storage, MIGRATION_STEPS).runExclusive(async session => {
    await session.load();
    await session.insertSightings(createSampleSightings(sightingCount, speciesList));
    const lastExportAt = isExported ? new Date(Date.now() - 3 * DAY_MS).toISOString() : null;
    await session.writeSettings({ ...DEFAULT_SETTINGS, lastExportAt });
  });
}
