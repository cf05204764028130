import type { FixResult } from '../../src/services/services';
import type { Position } from '../../src/species/schema';

export const LOCATIONS = {
  capeTown: [18.42, -33.92],
  durban: [31.02, -29.86],
  gaborone: [25.91, -24.65],
  johannesburg: [28.05, -26.2],
  skukuza: [31.59, -24.99],
  windhoek: [17.08, -22.56],
  // Inside the editor's bounding box, but north of the Zambezi.
  lusaka: [28.28, -15.42],
  nampula: [39.27, -15.12],
} satisfies Record<string, Position>;

export function createFixProvider([longitude, latitude]: Position) {
  return jest.fn(async (): Promise<FixResult> => ({
    status: 'found',
    fix: { latitude, longitude, accuracyMeters: 8 },
  }));
}
