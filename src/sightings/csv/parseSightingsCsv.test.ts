/** @jest-environment ./test/timeZoneEnvironment.js */
import { catalog } from '../../../assets/content/catalog';
import { setTimeZone } from '../../../test/timeZone';
import { parseSightingsCsv } from './parseSightingsCsv';

function parseLines(...lines: string[]) {
  return parseSightingsCsv(lines.join('\n'), catalog.species);
}

function parseDates(...cells: string[]) {
  const { sightings, rowErrors } = parseLines('common_name;observed_at', ...cells.map(cell => `Boomslang;${cell}`));
  return [...sightings.map(sighting => sighting.observedAt), ...rowErrors.map(error => error.message)];
}

beforeEach(() => {
  setTimeZone('Africa/Johannesburg');
  jest.useFakeTimers({ now: Date.parse('2026-06-01T09:15:00+02:00') });
});

afterEach(() => jest.useRealTimers());

test('reads an export that a spreadsheet has saved again', () => {
  const text = [
    'My snakes, 2026;;;;;;;;',
    ';;;;;;;;',
    'Notes;COUNT;Longitude;Latitude;Place;Observed At;Scientific_Name;Common_Name;Sighting_ID',
    '"One; two\r\nthree";2,0;18,4241;-33,9249;Môrester;2026/03/14 16:05;Bitis arietans;Puff Adder;a',
    ';;;;;;;;',
    "'-near dam;1;;;;14/03/2026 16:05;Naja nivea;Cape Cobra;b",
    '',
  ].join('\r\n');
  const observedAt = '2026-03-14T16:05:00+02:00';

  expect(parseSightingsCsv(text, catalog.species)).toMatchObject({
    sightings: [
      { id: 'a', speciesId: 'puff-adder', observedAt, lat: -33.9249, lng: 18.4241, count: 2, notes: 'One; two\nthree' },
      { id: 'b', speciesId: 'cape-cobra', observedAt, lat: null, lng: null, count: 1, notes: '-near dam' },
    ],
    rowErrors: [],
  });
});

test('reads a personal list with its own headings and a time column', () => {
  expect(parseLines('Species\tDate\tTime\tLocation', 'Pofadder\t14 Mar 2026\t16h05\tDam').sightings).toMatchObject([
    { speciesId: 'puff-adder', observedAt: '2026-03-14T16:05:00+02:00', placeText: 'Dam', count: 1 },
  ]);
});

test.each([
  ['2026-03-14T16:05:09.250-08:00', '2026-03-14T16:05:09-08:00'],
  ['2026-03-14T14:05:00Z', '2026-03-14T14:05:00+00:00'],
  ['2026-03-14 16:05 +0530', '2026-03-14T16:05:00+05:30'],
  ['3/14/2026 4:05 PM', '2026-03-14T16:05:00+02:00'],
  ['March 14, 2026 12:05 am', '2026-03-14T00:05:00+02:00'],
  ['03/03/2026', '2026-03-03T12:00:00+02:00'],
  ['2026-06-01', '2026-06-01T09:15:00+02:00'],
])('reads the date %s as %s', (cell, expected) => {
  expect(parseDates(cell)).toEqual([expected]);
});

test("gives a time without an offset the device's offset on that date", () => {
  setTimeZone('America/Los_Angeles');

  expect(parseDates('2026-01-14 16:05', '2026-05-14 16:05')).toEqual([
    '2026-01-14T16:05:00-08:00',
    '2026-05-14T16:05:00-07:00',
  ]);
});

test.each([
  ['14/03/2026', '2026-04-03T12:00:00+02:00'],
  ['03/14/2026', '2026-03-04T12:00:00+02:00'],
])('takes the order of 03/04/2026 from %s in the same file', (provingCell, expected) => {
  expect(parseDates('03/04/2026', provingCell)[0]).toBe(expected);
});

test('refuses 03/04/2026 when the file proves both orders', () => {
  expect(parseDates('14/03/2026', '03/14/2026', '03/04/2026')[2]).toContain('ambiguous');
});

test.each([
  ['03/04/2026', 'day/month or month/day'],
  ['2026-02-30', 'a date that exists'],
  ['2026-03-14 25:00', 'a date that exists'],
  ['14/03/26', 'four-digit year'],
  ['46095.67', 'four-digit year'],
  ['2026-06-02', 'future'],
  ['2099-01-01T10:00:00+02:00', 'future'],
])('refuses the date %s with a message about %j', (cell, expectedCause) => {
  expect(parseDates(cell)).toEqual([expect.stringContaining(expectedCause)]);
});

test('numbers rows as a spreadsheet does, and keeps the valid ones', () => {
  const { sightings, rowErrors } = parseLines(
    'Title',
    'common_name,observed_at,count,notes',
    'Boomslang,2026-03-14,1,"Two\nlines"',
    '',
    'Boomslang,2026-03-14,0,',
  );

  expect(sightings).toHaveLength(1);
  expect(rowErrors).toEqual([{ rowNumber: 5, message: 'count "0": Enter a whole number from 1 to 999.' }]);
});

test.each([
  ['Boomslang,2026-03-14,-24,995,31,59', 'more cells'],
  ['Boomslang,2026-03-14,-24.9', 'fewer cells'],
  ['"Boomslang,2026-03-14,,', 'quotation mark'],
  [',2026-03-14,,', 'species name is missing'],
  ['Boomslang,2026-03-14,-24.9,', 'Add a longitude'],
])('refuses the row %s with a message about %j', (line, expectedCause) => {
  expect(parseLines('common_name,observed_at,latitude,longitude', line)).toEqual({
    sightings: [],
    rowErrors: [{ rowNumber: 2, message: expect.stringContaining(expectedCause) }],
  });
});

test('names the candidates of an ambiguous species name', () => {
  const speciesList = catalog.species.slice(0, 2).map(species => ({ ...species, altNames: ['Slang'] }));

  expect(parseSightingsCsv('common_name,observed_at\nSlang,2026-03-14', speciesList).rowErrors[0].message).toContain(
    `${speciesList[0].commonName} or ${speciesList[1].commonName}`,
  );
});

const accentedText = 'common_name,observed_at,place\nBoomslang,2026-03-14,Môrester';

test.each([
  ['Latin-1 text', Buffer.from(accentedText, 'latin1').toString(), 'UTF-8'],
  ['UTF-16 text', Buffer.from(`\ufeff${accentedText}`, 'utf16le').toString(), 'UTF-8'],
  ['an empty file', '\ufeff\n', 'empty'],
  ['a file without a header', 'Boomslang,2026-03-14', 'header'],
  ['a repeated column', 'common_name,observed_at,notes,Notes', 'two "notes" columns'],
  ['50,001 rows', `common_name,observed_at\n${'Boomslang,2026-03-14\n'.repeat(50_001)}`, '50,000'],
])('refuses %s as a whole', (_description, text, expectedCause) => {
  expect(parseSightingsCsv(text, catalog.species)).toEqual({
    sightings: [],
    rowErrors: [{ rowNumber: null, message: expect.stringContaining(expectedCause) }],
  });
});
