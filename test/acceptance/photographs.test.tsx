import { screen } from '@testing-library/react-native';
import type { Edition } from '../../src/edition';
import { buildContent } from '../../tools/content/buildContent';
import { importPhotos } from '../../tools/photos/importPhotos';
import { pressButton, selectSpecies } from '../appActions';
import { createContentFixture } from '../fakes/contentFixture';
import { createImportOptions, startPhotoServer } from '../fakes/photoServer';
import { renderApp } from '../renderApp';

const PHOTOGRAPH_ASSET = 'photos/puff_adder_inaturalist_11.webp';

let edition: Edition;

// Takes one photograph from a local server through the import and the content build.
beforeAll(async () => {
  const server = await startPhotoServer([{ id: 1, name: 'Bitis arietans', curatedPhotos: [{ id: 11 }] }]);
  const fixture = createContentFixture();
  try {
    await importPhotos({ ...createImportOptions(server, fixture.sourceDirectory), speciesIds: ['puff-adder'] });
    await buildContent(fixture);
    const catalog = fixture.readCatalog();
    const images = Object.fromEntries(catalog.photos.map(({ asset }) => [asset, { uri: asset }]));
    edition = { name: 'full', catalog, images };
  } finally {
    await server.close();
    fixture.remove();
  }
});

test('an imported photograph leads the carousel', async () => {
  await renderApp({ edition });

  await selectSpecies('Puff Adder');

  const firstPage = screen.getByRole('button', { name: /^Image 1 of 4/ });
  expect(firstPage.findByProps({ resizeMode: 'contain' }).props.source).toEqual({ uri: PHOTOGRAPH_ASSET });
});

test('the caption names its author', async () => {
  await renderApp({ edition });

  await selectSpecies('Puff Adder');

  expect(screen.getByText(/^Photograph by Thandi Nkosi/)).toBeOnTheScreen();
});

test('the credits give its author and licence', async () => {
  await renderApp({ edition });
  await pressButton('About and settings');

  await pressButton('Photograph credits (1)');

  expect(screen.getByText('Thandi Nkosi, CC BY 4.0, resized')).toBeOnTheScreen();
});
