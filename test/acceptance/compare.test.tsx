import { screen, within } from '@testing-library/react-native';
import { catalog } from '../../assets/content/catalog';
import { getRowNames, openTab, pressButton, pressSpeciesRow, enterSearchQuery, selectSpecies } from '../appActions';
import { REDUCED_EDITION, renderApp } from '../renderApp';

async function compareFromCapeCobra(options?: Parameters<typeof renderApp>[0]) {
  await renderApp(options);
  await selectSpecies('Cape Cobra');
  await pressButton('Compare with…');
}

async function pickSpeciesB(commonName: string) {
  await pressButton(/^Species B/);
  await selectSpecies(commonName);
}

/** The names and danger levels, from left to right. */
function getComparedTexts() {
  return within(screen.getByTestId('compared-names'))
    .getAllByText(/./)
    .map(text => text.props.children);
}

describe('acceptance check 5: two species side by side', () => {
  test('shows the species from the page beside the one picked', async () => {
    await compareFromCapeCobra();

    await pickSpeciesB('Mole Snake');

    expect(getComparedTexts()).toEqual(['Cape Cobra', 'Dangerous', 'Mole Snake', 'Harmless']);
  });

  test('reverses them on swap', async () => {
    await compareFromCapeCobra();
    await pickSpeciesB('Mole Snake');

    await pressButton('Swap');

    expect(getComparedTexts()).toEqual(['Mole Snake', 'Harmless', 'Cape Cobra', 'Dangerous']);
  });
});

describe('acceptance check 6: the same species twice', () => {
  test('is refused with a message', async () => {
    await compareFromCapeCobra();

    await pickSpeciesB('Cape Cobra');

    expect(screen.getByText('Choose a different species')).toBeOnTheScreen();
  });

  test('leaves the slot empty', async () => {
    await compareFromCapeCobra();
    await pickSpeciesB('Cape Cobra');

    await pressButton('Back');

    expect(screen.getByRole('button', { name: 'Species B: Choose a species' })).toBeOnTheScreen();
  });
});

test('leads with the tell-apart sentence for a suggested look-alike', async () => {
  const capeCobra = catalog.species.find(species => species.id === 'cape-cobra')!;
  await compareFromCapeCobra();

  await pressSpeciesRow('Mole Snake');

  expect(screen.getByText(capeCobra.tellApartNotes['mole-snake'])).toBeOnTheScreen();
});

test('marks a row that differs', async () => {
  await renderApp();
  await openTab('Compare');

  await pressButton('Cape Cobra, Dangerous, Mole Snake, Harmless');

  expect(within(screen.getByTestId('comparison-Venom')).getByText('Differs')).toBeOnTheScreen();
});

test('empties a slot', async () => {
  await compareFromCapeCobra();

  await pressButton('Remove Cape Cobra');

  expect(screen.getByRole('button', { name: 'Species A: Choose a species' })).toBeOnTheScreen();
});

test("keeps locked species out of the reduced edition's picker", async () => {
  await compareFromCapeCobra({ edition: REDUCED_EDITION });
  await pressButton(/^Species B/);

  await enterSearchQuery('Gaboon Adder');

  expect(getRowNames()).toEqual([]);
});
