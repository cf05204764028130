/** @jest-environment ./test/timeZoneEnvironment.js */
import { screen } from '@testing-library/react-native';
import { pressButton } from '../appActions';
import { buildSighting, buildSightings } from '../builders/buildSighting';
import {
  chooseImportFile,
  confirmImport,
  exportCsv,
  fillFields,
  openSighting,
  readStoredSightings,
  renderMyList,
} from '../sightingActions';
import { setTimeZone } from '../timeZone';

afterEach(() => jest.useRealTimers());

describe('a sighting from 00:30 on 1 January in Johannesburg, after an edit in Los Angeles', () => {
  async function renderEditedSighting() {
    setTimeZone('America/Los_Angeles');
    const app = await renderMyList({ sightings: [buildSighting({ observedAt: '2026-01-01T00:30:00+02:00' })] });
    await openSighting();
    fillFields({ Notes: 'Edited at home' });
    await pressButton('Save');
    return app;
  }

  test('keeps its time in the list', async () => {
    await renderEditedSighting();

    expect(screen.getByText('1 Jan, 00:30 · Skukuza')).toBeOnTheScreen();
  });

  test('keeps its time in the editor', async () => {
    await renderEditedSighting();

    await openSighting();

    expect(screen.getByRole('button', { name: 'Date: 1 Jan 2026' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Time: 00:30' })).toBeOnTheScreen();
  });

  test('keeps its time in the CSV', async () => {
    const { services } = await renderEditedSighting();

    expect(await exportCsv(services)).toContain(',2026-01-01T00:30:00+02:00,');
  });
});

test('an export at 00:30 on 1 March in Johannesburg is named for 1 March', async () => {
  setTimeZone('Africa/Johannesburg');
  const { services } = await renderMyList({ sightings: buildSightings(1) });
  jest.setSystemTime(new Date('2026-03-01T00:30:00+02:00'));

  await pressButton('Export CSV');

  expect(services.writeCacheFile.mock.lastCall![0]).toBe('snake-sightings-2026-03-01.csv');
});

test.each(['2026/03/14 16:05', '14/03/2026 16:05'])(
  "a file saved by a spreadsheet with the date %s is imported in the device's zone",
  async date => {
    setTimeZone('Africa/Johannesburg');
    const { services, storage } = await renderMyList();
    const lines = [
      'My snakes;;;',
      'LATITUDE;Longitude;Common_Name;Observed_At',
      ';;;',
      `-33,9249;18,4241;Puff Adder;${date}`,
    ];

    await chooseImportFile(services, lines.join('\r\n'));
    await confirmImport();

    expect(readStoredSightings(storage)).toMatchObject([
      { speciesId: 'puff-adder', observedAt: '2026-03-14T16:05:00+02:00', lat: -33.9249, lng: 18.4241 },
    ]);
  },
);
