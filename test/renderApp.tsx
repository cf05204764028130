import { act, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { catalog } from '../assets/content/catalog';
import { fullEditionImages } from '../assets/content/fullEditionImages';
import { reducedEditionImages } from '../assets/content/reducedEditionImages';
import { App, type AppProps } from '../src/App';
import type { Edition } from '../src/edition';
import type { Services } from '../src/services/services';
import { createFakeServices } from './fakes/createFakeServices';

export const FULL_EDITION: Edition = { name: 'full', catalog, images: fullEditionImages };
export const REDUCED_EDITION: Edition = { name: 'reduced', catalog, images: reducedEditionImages };

const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };

type RenderOptions = Partial<Services> & Partial<Omit<AppProps, 'services'>>;

/** Runs the timers, promises and deferred renders that are due within `durationMs`. */
export async function advanceTime(durationMs = 100) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/**
 * Launches the whole app, with the real navigators and store, on fake timers. Only the device is faked: `options`
 * replaces any of its services.
 */
export async function renderApp({ edition = FULL_EDITION, extraMigrationSteps, ...overrides }: RenderOptions = {}) {
  jest.useFakeTimers({ now: Date.now() });
  Dimensions.set({ window: PHONE_WINDOW, screen: PHONE_WINDOW });
  const services = createFakeServices(overrides);
  render(<App services={services} edition={edition} extraMigrationSteps={extraMigrationSteps} />);
  await advanceTime();
  return { services };
}

/** Quits the app and launches it again. Pass the same `storage` to keep what was stored. */
export async function restartApp(options: RenderOptions) {
  screen.unmount();
  return renderApp(options);
}
