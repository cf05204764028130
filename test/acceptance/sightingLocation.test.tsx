import { screen, userEvent } from '@testing-library/react-native';
import type { FixResult } from '../../src/services/services';
import { pressButton, pressControl } from '../appActions';
import { createFixProvider, LOCATIONS } from '../fakes/locations';
import { advanceTime } from '../renderApp';
import {
  createDeferred,
  fillFields,
  getField,
  getSightingRows,
  readStoredSightings,
  renderEditor,
  startSighting,
} from '../sightingActions';

const COARSE_FIX: FixResult = { status: 'found', fix: { latitude: -33.92, longitude: 18.42, accuracyMeters: 2000 } };

describe('acceptance check 11: location permission is denied', () => {
  async function renderDenial() {
    const app = await renderEditor({ getFix: async () => ({ status: 'denied' }) });
    await pressButton('Use my location');
    return app;
  }

  test('explains the denial', async () => {
    await renderDenial();

    expect(screen.getByText(/^Permission was denied, or location is switched off/)).toBeOnTheScreen();
  });

  test('takes coordinates typed by hand', async () => {
    const { storage } = await renderDenial();
    await userEvent.type(getField('Latitude'), '-24.995');
    await userEvent.type(getField('Longitude'), '31.5925');

    await pressButton('Save');

    expect(readStoredSightings(storage)).toMatchObject([{ lat: -24.995, lng: 31.5925 }]);
  });

  test('leads to the system settings', async () => {
    const { services } = await renderDenial();

    await pressButton('Settings');

    expect(services.openSettings).toHaveBeenCalled();
  });
});

describe('a fix', () => {
  test('is used when coarse, and shows its accuracy', async () => {
    await renderEditor({ getFix: async () => COARSE_FIX });

    await pressButton('Use my location');

    expect(getField('Latitude')).toHaveDisplayValue('-33.92');
    expect(screen.getByText('Accurate to within 2,000 m')).toBeOnTheScreen();
  });

  test('does not replace a latitude typed while it was pending', async () => {
    const fix = createDeferred<FixResult>();
    await renderEditor({ getFix: () => fix.promise });
    await pressButton('Use my location');
    fillFields({ Latitude: '-25' });

    await fix.resolve(COARSE_FIX);

    expect(getField('Latitude')).toHaveDisplayValue('-25');
  });

  test('is reported unavailable at 15 s when the provider never calls back', async () => {
    await renderEditor({ getFix: () => new Promise(() => {}) });
    await pressButton('Use my location');

    await advanceTime(14_000);
    expect(screen.queryByText('Location unavailable')).toBeNull();
    await advanceTime(1000);
    expect(screen.getByText('Location unavailable')).toBeOnTheScreen();
  });

  test('does not hold up Save while pending', async () => {
    await renderEditor({ getFix: () => new Promise(() => {}) });
    await pressButton('Use my location');

    await pressButton('Save');

    expect(getSightingRows()).toHaveLength(1);
  });

  test('is requested anew for each sighting', async () => {
    const getFix = createFixProvider(LOCATIONS.durban).mockResolvedValueOnce(COARSE_FIX);
    const { storage } = await renderEditor({ getFix });
    await pressButton('Use my location');
    await pressButton('Save');

    await startSighting();
    await pressButton('Use my location');
    await pressButton('Save');

    expect(readStoredSightings(storage).map(({ lat }) => lat)).toEqual([-33.92, -29.86]);
  });
});

describe('typed coordinates', () => {
  test.each([
    ['-33.9249', '18.4241', -33.9249, 18.4241],
    ['−33.9249', '18.4241', -33.9249, 18.4241],
    ['-33,9249', '18,4241', -33.9249, 18.4241],
    ['33.9249 S', '18.4241 E', -33.9249, 18.4241],
    ['24°59\'42"S', '31°35’33”E', -24.995, 31.5925],
    ["34°26.7036' S", '20', -34.44506, 20],
  ])('%s and %s are stored as %d and %d', async (latitudeText, longitudeText, lat, lng) => {
    const { storage } = await renderEditor();
    fillFields({ Latitude: latitudeText, Longitude: longitudeText });

    await pressButton('Save');

    expect(readStoredSightings(storage)).toMatchObject([{ lat, lng }]);
  });

  test.each([
    ['-33.9', '18.4x', /^Enter a longitude/],
    ["24°61'S", '18.4', /^Enter a latitude/],
    ['-33.9', '', /^Add a longitude/],
    ['', '18.4', /^Add a latitude/],
  ])('"%s" and "%s" get a field error', async (latitudeText, longitudeText, error) => {
    await renderEditor();
    fillFields({ Latitude: latitudeText, Longitude: longitudeText });

    await pressButton('Save');

    expect(screen.getByText(error)).toBeOnTheScreen();
  });

  test.each([
    ['-24.995, 31.5925', '-24.995', '31.5925'],
    ['-24,995', '-24,995', ''],
  ])('%s pasted into the latitude gives "%s" and "%s"', async (pastedText, latitudeText, longitudeText) => {
    await renderEditor();

    await userEvent.paste(getField('Latitude'), pastedText);

    expect(getField('Latitude')).toHaveDisplayValue(latitudeText);
    expect(getField('Longitude')).toHaveDisplayValue(longitudeText);
  });

  test('turn south without a minus key', async () => {
    await renderEditor();
    fillFields({ Latitude: '33.9249' });

    await pressControl('radio', 'South');

    expect(getField('Latitude')).toHaveDisplayValue('-33.9249');
  });
});

describe('coordinates outside the region', () => {
  async function renderWarning() {
    const app = await renderEditor();
    fillFields({ Latitude: '33.9249', Longitude: '18.4241' });
    await pressButton('Save');
    return app;
  }

  test('get a warning before anything is stored', async () => {
    const { storage } = await renderWarning();

    expect(screen.getByText('Outside Southern Africa – save anyway?')).toBeOnTheScreen();
    expect(readStoredSightings(storage)).toEqual([]);
  });

  test.each([
    ['Change to south and save', -33.9249],
    ['Save anyway', 33.9249],
  ])('are stored after "%s" with latitude %d', async (buttonName, lat) => {
    const { storage } = await renderWarning();

    await pressButton(buttonName);

    expect(readStoredSightings(storage)).toMatchObject([{ lat }]);
  });
});
