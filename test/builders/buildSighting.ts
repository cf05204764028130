import type { Sighting } from '../../src/sightings/schema';

export function buildSightingId(index: number): string {
  return `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;
}

export function buildSighting(overrides: Partial<Sighting> = {}): Sighting {
  return {
    id: buildSightingId(0),
    speciesId: 'puff-adder',
    commonName: 'Puff Adder',
    scientificName: 'Bitis arietans',
    observedAt: '2026-01-09T10:42:17+02:00',
    placeText: 'Skukuza',
    lat: -24.995,
    lng: 31.5925,
    accuracyMeters: null,
    count: 1,
    notes: '',
    createdAt: '2026-01-09T08:45:00.000Z',
    updatedAt: '2026-01-09T08:45:00.000Z',
    ...overrides,
  };
}

/** Newest first, an hour apart, each with its own ID and notes. */
export function buildSightings(sightingCount: number, overrides: Partial<Sighting> = {}): Sighting[] {
  return Array.from({ length: sightingCount }, (_, index) => {
    const wallClock = new Date(Date.UTC(2026, 0, 9, 10 - index, 42, 17)).toISOString().slice(0, 19);
    return buildSighting({
      id: buildSightingId(index),
      observedAt: `${wallClock}+02:00`,
      notes: `Sighting ${index}`,
      ...overrides,
    });
  });
}
