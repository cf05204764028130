import { screen } from '@testing-library/react-native';
import { pressButton, selectSpecies } from '../appActions';
import { FULL_EDITION, renderApp } from '../renderApp';

/** A species page throws when its species has no images. */
async function crashApp() {
  await renderApp({ edition: { ...FULL_EDITION, catalog: { ...FULL_EDITION.catalog, photos: [] } } });
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await selectSpecies('Puff Adder');
}

test('keeps first aid available after a rendering error', async () => {
  await crashApp();

  await pressButton('Bitten?');

  expect(screen.getByRole('button', { name: 'Call 10177, Ambulance' })).toBeOnTheScreen();
  expect(screen.queryByTestId('tab-Species', { includeHiddenElements: true })).toBeNull();
});

test('restarts on the Species tab', async () => {
  await crashApp();

  await pressButton('Restart Nyoka');

  expect(screen.getByRole('heading', { name: 'Species' })).toBeOnTheScreen();
});
