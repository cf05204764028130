import { isUuid } from './createUuid';
import {
  applyFix,
  createNewFormValues,
  getHemisphere,
  hasFormChanges,
  setCoordinateText,
  setHemisphere,
  splitTypedPair,
} from './formValues';

const emptyValues = createNewFormValues('puff-adder');
const fix = { latitude: -24.99500049, longitude: 31.5925, accuracyMeters: 7.2 };

test('gives each new form its own UUID', () => {
  const ids = Array.from({ length: 1000 }, () => createNewFormValues(null).id);

  expect(new Set(ids.filter(isUuid)).size).toBe(1000);
});

test('reports a change only while a value differs', () => {
  expect(hasFormChanges({ ...emptyValues }, emptyValues)).toBe(false);
  expect(hasFormChanges({ ...emptyValues, notes: 'a' }, emptyValues)).toBe(true);
});

test('fills both fields from a pair pasted into the latitude', () => {
  expect(setCoordinateText(emptyValues, 'latitude', '-24.995, 31.5925')).toMatchObject({
    latitudeText: '-24.995',
    longitudeText: '31.5925',
  });
});

test('keeps a pasted number with a decimal comma in one field', () => {
  expect(setCoordinateText(emptyValues, 'latitude', '-24,995')).toMatchObject({
    latitudeText: '-24,995',
    longitudeText: '',
  });
});

test('does not split a pair while it is being typed', () => {
  const values = [...'-24.995, 31.5925'].reduce(
    (result, character) => setCoordinateText(result, 'latitude', result.latitudeText + character),
    emptyValues,
  );

  expect(values).toMatchObject({ latitudeText: '-24.995, 31.5925', longitudeText: '' });
});

test('fills the coordinates and accuracy from a fix', () => {
  expect(applyFix(emptyValues, emptyValues, fix)).toMatchObject({
    latitudeText: '-24.995',
    longitudeText: '31.5925',
    accuracyMeters: 8,
  });
});

test('keeps a latitude that was typed while the fix was pending', () => {
  const typedValues = setCoordinateText(emptyValues, 'latitude', '-33');

  expect(applyFix(typedValues, emptyValues, fix)).toBe(typedValues);
});

test("drops a fix's accuracy when a coordinate is edited", () => {
  const values = applyFix(emptyValues, emptyValues, fix);

  expect(setCoordinateText(values, 'longitude', '31.6').accuracyMeters).toBeNull();
});

test.each([
  ['', null],
  ['-', 'south'],
  ['33.9', 'north'],
  ['\u221233.9', 'south'],
  ['33.9 s', 'south'],
])('derives the hemisphere of %j as %s', (latitudeText, expected) => {
  expect(getHemisphere({ ...emptyValues, latitudeText })).toBe(expected);
});

test.each([
  ['', 'south', '-'],
  ['33,9249', 'south', '-33,9249'],
  ['-33.9249', 'north', '33.9249'],
  ['24°59\'42"N', 'south', '-24.995'],
  ['33.9 S', 'south', '33.9 S'],
] as const)('rewrites %j for %s as %j', (latitudeText, hemisphere, expected) => {
  expect(setHemisphere({ ...emptyValues, latitudeText }, hemisphere).latitudeText).toBe(expected);
});

test('keeps a typed latitude in degrees, minutes and seconds as one coordinate', () => {
  const values = { ...createNewFormValues(null), latitudeText: 'S 25 45 30' };

  expect(splitTypedPair(values)).toEqual(values);
});

test('keeps the latitude when a longitude in degrees, minutes and seconds is pasted', () => {
  const values = { ...createNewFormValues(null), latitudeText: '-25.7' };

  expect(setCoordinateText(values, 'longitude', '28 22 27 E')).toMatchObject({
    latitudeText: '-25.7',
    longitudeText: '28 22 27 E',
  });
});
