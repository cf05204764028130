import { findArea } from '../../src/species/rangeLookup';
import { buildGeography } from './buildGeography';

test.each([
  ['Maseru', 27.483, -29.315, 'LS'],
  ['Ladybrand', 27.457, -29.194, 'ZA-FS'],
  ['Mbabane', 31.137, -26.305, 'SZ'],
  ['Gaborone', 25.923, -24.628, 'BW'],
  ['Kasane', 25.15, -17.817, 'BW'],
  ['Musina', 30.04, -22.35, 'ZA-LP'],
  ['Beitbridge', 30.0, -22.217, 'ZW'],
  ['Komatipoort', 31.953, -25.433, 'ZA-MP'],
  ['Ressano Garcia', 31.995, -25.443, 'MZ'],
  ['Victoria Falls', 25.83, -17.932, 'ZW'],
  ['Mutare', 32.671, -18.971, 'ZW'],
  ['Katima Mulilo', 24.275, -17.504, 'NA'],
  ['Oranjemund', 16.43, -28.55, 'NA'],
  ['Alexander Bay', 16.485, -28.595, 'ZA-NC'],
  ['Tete', 33.586, -16.156, 'MZ'],
  ['Johannesburg', 28.05, -26.2, 'ZA-GP'],
  ['Rustenburg', 27.24, -25.67, 'ZA-NW'],
  ['Mthatha', 28.79, -31.59, 'ZA-EC'],
  ['Umzimkulu', 29.94, -30.26, 'ZA-KZN'],
  ['Cape Point', 18.497, -34.357, 'ZA-WC'],
  ['Inhaca', 32.96, -25.99, 'MZ'],
  ['Bazaruto', 35.48, -21.53, 'MZ'],
  ['a boat off Durban', 31.13, -29.88, 'ZA-KZN'],
  ['a boat off Swakopmund', 14.44, -22.68, 'NA'],
])('resolves %s', (_, longitude, latitude, expectedAreaId) => {
  expect(findArea(buildGeography(), [longitude, latitude])?.id).toBe(expectedAreaId);
});

test.each([
  ['Lusaka', 28.29, -15.42],
  ['Livingstone', 25.854, -17.842],
  ['Quelimane', 36.89, -17.88],
  ['Moatize', 33.73, -16.11],
  ['Lubango', 13.49, -14.92],
  ['Blantyre', 35.01, -15.79],
  ['the open ocean', 33, -32],
])('excludes %s', (_, longitude, latitude) => {
  expect(findArea(buildGeography(), [longitude, latitude])).toBeNull();
});

test('stays under 120 kB as JSON', () => {
  expect(JSON.stringify(buildGeography()).length).toBeLessThan(120_000);
});
