import { fireEvent, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { catalog } from '../../assets/content/catalog';
import type { FixResult } from '../../src/services/services';
import { projectToMap } from '../../src/species/mapProjection';
import type { Position } from '../../src/species/schema';
import { chooseTraits, collectRowLabels, openTab, pressButton } from '../appActions';
import { createFixProvider, LOCATIONS } from '../fakes/locations';
import { advanceTime, REDUCED_EDITION, renderApp } from '../renderApp';

async function renderIdentify(options?: Parameters<typeof renderApp>[0]) {
  await renderApp(options);
  await openTab('Identify');
}

function tapMap(position: Position) {
  const map = screen.getByTestId('locality-map');
  const { x, y } = projectToMap(position);
  fireEvent(map, 'layout', { nativeEvent: { layout: { width: 360, height: 300 } } });
  fireEvent(map, 'responderRelease', { nativeEvent: { locationX: x * 360, locationY: y * 300 } });
}

describe('acceptance check 3: choices narrow the species', () => {
  const expectedSpecies = catalog.species.filter(
    species => species.headShapes.includes('distinct_triangular') && species.habitats.includes('savanna'),
  );

  test('counts the species that have both values', async () => {
    await renderIdentify();

    await chooseTraits('Triangular', 'Savanna');

    expect(screen.getByText(`${expectedSpecies.length} species match`)).toBeOnTheScreen();
  });

  test('sorts the results by score, then by name', async () => {
    await renderIdentify();
    await chooseTraits('Triangular', 'Savanna', 'Forest');
    const topNames = expectedSpecies
      .filter(species => species.habitats.includes('forest'))
      .map(species => species.commonName);

    await pressButton('Show results');

    const names = (await collectRowLabels('results-list')).map(label => label.split(',')[0]);
    expect(names.slice(0, 3)).toEqual(topNames.slice(0, 3));
  });
});

describe('acceptance check 4: no species matches', () => {
  test('says so', async () => {
    await renderIdentify();

    await chooseTraits('Hooked snout', 'Granular', 'Wetland or water');

    expect(screen.getByText('No species match all choices')).toBeOnTheScreen();
  });

  test('drops only the last choice', async () => {
    await renderIdentify();
    await chooseTraits('Green', 'Spits');

    await pressButton('Drop last choice: Spits');

    expect(screen.getAllByRole('checkbox', { checked: true })).toEqual([
      screen.getByRole('checkbox', { name: 'Green' }),
    ]);
  });

  test('still lists the dangerous near matches', async () => {
    await renderIdentify();
    await chooseTraits('Green', 'Spits');

    await pressButton('Near matches');

    expect(within(screen.getByTestId('near-misses')).getByRole('button', { name: /^Boomslang/ })).toHaveTextContent(
      /Fits everything but the behaviour/,
    );
  });
});

describe('the live count', () => {
  test('is the full total, with Show results disabled, before any choice', async () => {
    await renderIdentify();

    expect(screen.getByText('151 species match')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Show results' })).toBeDisabled();
  });

  test('returns to the total after Clear', async () => {
    await renderIdentify({ getFix: createFixProvider(LOCATIONS.durban) });
    await pressButton('Use my location');
    await chooseTraits('Green');

    await pressButton('Clear');

    expect(screen.getByText('151 species match')).toBeOnTheScreen();
  });

  test('is announced with the number of dangerous matches', async () => {
    await renderIdentify();

    await chooseTraits('Spits');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('4 species match. 4 are dangerous');
  });

  test('counts only unlocked species in the reduced edition', async () => {
    await renderIdentify({ edition: REDUCED_EDITION });

    expect(screen.getByText('20 species match')).toBeOnTheScreen();
  });
});

describe('where', () => {
  test('names the province of the fix', async () => {
    await renderIdentify({ getFix: createFixProvider(LOCATIONS.capeTown) });

    await pressButton('Use my location');

    expect(screen.getByRole('checkbox', { name: 'Near me, Western Cape' })).toBeChecked();
  });

  test('takes a tap on the map', async () => {
    await renderIdentify();
    await pressButton('Map or region');

    tapMap(LOCATIONS.windhoek);
    await pressButton('Use this point in Namibia');

    expect(screen.getByRole('checkbox', { name: 'Map point, Namibia' })).toBeChecked();
  });

  test('refuses a tap north of the Zambezi', async () => {
    await renderIdentify();
    await pressButton('Map or region');

    tapMap(LOCATIONS.lusaka);

    expect(screen.getByText('That point is outside the area this guide covers')).toBeOnTheScreen();
  });

  test('does not filter by a fix outside the region', async () => {
    await renderIdentify({ getFix: createFixProvider(LOCATIONS.lusaka) });

    await pressButton('Use my location');

    expect(screen.getByText('151 species match')).toBeOnTheScreen();
  });

  test.each([
    ['Location is off or not allowed', async (): Promise<FixResult> => ({ status: 'denied' })],
    ['Location unavailable', () => new Promise<FixResult>(() => {})],
    ['You are outside the area this guide covers', createFixProvider(LOCATIONS.lusaka)],
  ])('offers the manual choice with "%s"', async (message, getFix) => {
    await renderIdentify({ getFix });

    await pressButton('Use my location');
    await advanceTime(15_000);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Choose a place' })).toBeOnTheScreen();
  });

  test('keeps a place chosen by hand when a slow fix arrives', async () => {
    const getCapeTownFix = createFixProvider(LOCATIONS.capeTown);
    await renderIdentify({ getFix: () => new Promise(resolve => setTimeout(() => resolve(getCapeTownFix()), 5000)) });
    await pressButton('Use my location');
    await pressButton('Map or region');
    await pressButton('Limpopo');

    await advanceTime(5000);

    expect(screen.getByRole('checkbox', { name: 'Limpopo' })).toBeChecked();
  });
});

test('expands the collapsed near matches to a row each', async () => {
  await renderIdentify();
  await chooseTraits('Spits');
  await pressButton('Show results');

  await pressButton('Show all 36');

  expect(within(screen.getByTestId('near-misses')).getAllByTestId('species-row')).toHaveLength(36);
});
