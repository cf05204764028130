import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton, pressControl, pressSpeciesRow, selectSpecies } from '../appActions';
import { buildSighting } from '../builders/buildSighting';
import { buildStoredEntries } from '../builders/buildStoredEntries';
import { createFakeStorage } from '../fakes/createFakeStorage';
import { createFixProvider, LOCATIONS } from '../fakes/locations';
import { renderApp } from '../renderApp';

test('labels a drawn image as an illustration', async () => {
  await renderApp();

  await selectSpecies('Puff Adder');

  expect(screen.getByText(/^Illustration · /)).toBeOnTheScreen();
});

test('counts the pages of the carousel as it scrolls', async () => {
  await renderApp();
  await selectSpecies('Puff Adder');
  const pager = screen.getByTestId('pager');
  fireEvent(pager, 'contentSizeChange', 1170, 290);

  fireEvent.scroll(pager, { nativeEvent: { contentOffset: { x: 390, y: 0 } } });

  expect(screen.getByText(/^2 \/ \d+$/)).toBeOnTheScreen();
});

test("warns of dangerous look-alikes on a harmless species' page", async () => {
  await renderApp();

  await selectSpecies('Spotted Bush Snake');

  expect(screen.getByText('Dangerous snakes look like it')).toBeOnTheScreen();
});

test('returns from a similar species to the first species', async () => {
  await renderApp();
  await selectSpecies('Spotted Bush Snake');
  await pressSpeciesRow('Boomslang');

  await pressButton('Back');

  expect(screen.getByRole('heading', { name: 'Spotted Bush Snake' })).toBeOnTheScreen();
});

test('shows the fix on the range map', async () => {
  await renderApp({ getFix: createFixProvider(LOCATIONS.capeTown) });
  await pressControl('checkbox', 'Near me');

  await selectSpecies('Cape Cobra');

  expect(screen.getByTestId('fix-marker', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('says when the user last saw the species', async () => {
  const sighting = buildSighting({ speciesId: 'puff-adder', observedAt: '2026-01-09T10:42:17+02:00' });
  await renderApp({ storage: createFakeStorage(buildStoredEntries([sighting])) });

  await selectSpecies('Puff Adder');

  expect(screen.getByText('You last saw one on 9 Jan 2026')).toBeOnTheScreen();
});
