import { createRoot } from 'react-dom/client';
import { Dimensions } from 'react-native';
import { catalog } from '../assets/content/catalog';
import { App } from '../src/App';
import type { Edition } from '../src/edition';
import { addSamplePhotographs } from './samplePhotographs';
import { seedSampleSightings } from './sampleSightings';
import { createBrowserServices } from './services/createBrowserServices';
import { indexedDbStorage } from './services/storage';

async function loadEdition(name: string | null): Promise<Edition> {
  if (name === 'reduced') {
    const { reducedEditionImages } = await import('../assets/content/reducedEditionImages');
    return { name, catalog, images: reducedEditionImages };
  }
  const { fullEditionImages } = await import('../assets/content/fullEditionImages');
  return { name: 'full', catalog, images: fullEditionImages };
}

/** `options` is the page's query string; docs/architecture.md lists its parameters. */
export async function renderPreview(root: HTMLElement, options: URLSearchParams): Promise<void> {
  // A browser reports no text-size setting. This selects the layouts for one; the screenshot tool enlarges the text.
  Dimensions.get('window').fontScale = Number(options.get('fontScale') ?? 1);
  const sightingCount = Number(options.get('sightings'));
  if (sightingCount > 0) {
    const isExported = options.get('exported') !== 'never';
    await seedSampleSightings(indexedDbStorage, catalog.species, { sightingCount, isExported });
  }
  const services = createBrowserServices(options);
  const bundledEdition = await loadEdition(options.get('edition'));
  const edition = options.get('photographs') === 'sample' ? addSamplePhotographs(bundledEdition) : bundledEdition;
  createRoot(root).render(<App services={services} edition={edition} />);
}
