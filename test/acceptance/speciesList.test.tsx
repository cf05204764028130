import { fireEvent, screen } from '@testing-library/react-native';
import { catalog } from '../../assets/content/catalog';
import {
  collectRowLabels,
  getRowLabels,
  getRowNames,
  pressButton,
  pressControl,
  enterSearchQuery,
  selectSpecies,
} from '../appActions';
import { createFixProvider, LOCATIONS } from '../fakes/locations';
import { advanceTime, REDUCED_EDITION, renderApp } from '../renderApp';

describe('acceptance check 1: the species list loads offline', () => {
  test('lists 151 species', async () => {
    await renderApp();

    expect(await collectRowLabels('species-list')).toHaveLength(151);
  });

  test('shows images, a map and text on a species page', async () => {
    await renderApp();

    await selectSpecies('Puff Adder');

    expect(screen.getByRole('button', { name: /^Image 1 of \d+\./ })).toBeOnTheScreen();
    expect(screen.getByLabelText('Map of the approximate range of the Puff Adder')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Identification' })).toBeOnTheScreen();
  });
});

describe('acceptance check 2: the reduced edition locks species', () => {
  test('leaves exactly 20 of the 151 rows unlocked', async () => {
    await renderApp({ edition: REDUCED_EDITION });

    const labels = await collectRowLabels('species-list');

    expect(labels).toHaveLength(151);
    expect(labels.filter(label => !label.endsWith('Locked'))).toHaveLength(20);
  });

  test('shows the full-edition sheet for a locked row', async () => {
    await renderApp({ edition: REDUCED_EDITION });

    await selectSpecies('Gaboon Adder');

    expect(screen.getByText('Available in full edition')).toBeOnTheScreen();
  });

  test('keeps the danger badge on a locked row', async () => {
    await renderApp({ edition: REDUCED_EDITION });

    await enterSearchQuery('Gaboon Adder');

    expect(screen.getByTestId('species-row')).toHaveTextContent(/Dangerous/);
  });
});

describe('search', () => {
  test('names the local name that matched', async () => {
    await renderApp();

    await enterSearchQuery('pofadder');

    expect(getRowLabels()[0]).toBe('Puff Adder, Bitis arietans, Dangerous, Also known as Pofadder');
  });

  test('names the dangerous look-alikes when a description matches only harmless names', async () => {
    await renderApp();

    await enterSearchQuery('green snake');

    expect(screen.getByText(/Boomslang, Green Mamba/)).toBeOnTheScreen();
  });

  test('says when the results are near spellings', async () => {
    await renderApp();

    await enterSearchQuery('boomslnag');

    expect(screen.getByText(/No exact match/)).toBeOnTheScreen();
  });

  test('returns from the no-results state to the whole list', async () => {
    await renderApp();
    await enterSearchQuery('xqzwv');

    await pressButton('Show all species');

    expect(getRowNames()[0]).toBe(catalog.species[0].commonName);
  });
});

describe('filters', () => {
  test('filters by family', async () => {
    await renderApp();

    await pressButton('Family: All families');
    await pressControl('radio', /Pythons/);

    expect(getRowNames().sort()).toEqual(["Anchieta's Dwarf Python", 'Southern African Python']);
  });

  test('filters by danger level', async () => {
    await renderApp();

    await pressButton('Danger: Any danger level');
    await pressControl('radio', 'Dangerous');

    expect(await collectRowLabels('species-list')).toHaveLength(40);
  });

  test('says when a filter hides the species that was searched for', async () => {
    await renderApp();
    await pressButton('Danger: Any danger level');
    await pressControl('radio', 'Harmless');

    await enterSearchQuery('black mamba');

    expect(screen.getByText('Your filters hide 1 species.')).toBeOnTheScreen();
  });

  test('keeps only local species with Near me', async () => {
    await renderApp({ getFix: createFixProvider(LOCATIONS.capeTown) });
    await pressControl('checkbox', 'Near me');

    await enterSearchQuery('cobra');

    expect(getRowNames()).toContain('Cape Cobra');
    expect(getRowNames()).not.toContain('Mozambique Spitting Cobra');
  });

  test('filters by a chosen province when location is denied', async () => {
    await renderApp({ getFix: async () => ({ status: 'denied' }) });
    await pressControl('checkbox', 'Near me');

    await pressButton('Choose a place');
    await pressButton('Western Cape');

    expect(screen.getByRole('checkbox', { name: 'Western Cape' })).toBeChecked();
  });
});

test('jumps to a letter from the index', async () => {
  await renderApp();

  fireEvent(screen.getByLabelText('Jump to letter'), 'responderGrant', {
    nativeEvent: { locationY: 10_000, pageY: 10_200 },
  });
  await advanceTime();

  expect(getRowNames()).toContain('Zambezi Blind Snake');
});
