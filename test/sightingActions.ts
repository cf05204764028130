import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import type { Settings, Sighting } from '../src/sightings/schema';
import { filterPageKeys } from '../src/storage/pages';
import { openTab, pressButton, selectSpecies } from './appActions';
import { buildPickedFile } from './builders/buildPickedFile';
import { buildStoredEntries } from './builders/buildStoredEntries';
import { createFakeStorage, type FakeStorage } from './fakes/createFakeStorage';
import { advanceTime, renderApp } from './renderApp';

export const EMPTY_LIST_TEXT = 'No sightings yet – add one from any species page or tap +';

interface ListOptions extends NonNullable<Parameters<typeof renderApp>[0]> {
  sightings?: Sighting[];
  settings?: Partial<Settings>;
  storage?: FakeStorage;
}

/** Launches the app with `sightings` stored, and opens My List. */
export async function renderMyList({
  sightings = [],
  settings,
  storage = createFakeStorage(buildStoredEntries(sightings, settings)),
  ...options
}: ListOptions = {}) {
  const { services } = await renderApp({ storage, ...options });
  await openTab('My List');
  return { storage, services: jest.mocked(services) };
}

export async function startSighting(commonName = 'Puff Adder') {
  await pressButton('Add sighting');
  await changeSpecies(commonName);
}

/** Launches the app, and opens the editor on a new Puff Adder sighting. */
export async function renderEditor(options?: ListOptions) {
  const app = await renderMyList(options);
  await startSighting();
  return app;
}

export async function changeSpecies(commonName: string) {
  await pressButton(/^Species:/);
  await selectSpecies(commonName);
}

export function getField(label: string) {
  return screen.getByLabelText(label);
}

/** Replaces each field's text in one change, as a paste does. */
export function fillFields(textsByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    fireEvent.changeText(getField(label), text);
  }
}

export async function pickDateOrTime(label: 'Date' | 'Time', value: string) {
  await pressButton(new RegExp(`^${label}:`));
  fillFields({ [label]: value });
}

export function getSightingRows() {
  return screen.queryAllByTestId('sighting-row');
}

export function getSightingLabels(): string[] {
  return getSightingRows().map(row => row.props.accessibilityLabel);
}

export async function openSighting(rowIndex = 0) {
  await userEvent.press(getSightingRows()[rowIndex]);
  await advanceTime();
}

export function requestDeleteByScreenReader(rowIndex = 0) {
  fireEvent(getSightingRows()[rowIndex], 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
}

export function readStoredSightings({ entries }: FakeStorage): Sighting[] {
  return filterPageKeys([...entries.keys()]).flatMap(key => JSON.parse(entries.get(key)!));
}

export function readLastExportAt({ entries }: FakeStorage): string | null {
  return JSON.parse(entries.get('settings')!).lastExportAt;
}

type MockedServices = Awaited<ReturnType<typeof renderMyList>>['services'];

/** Returns the text of the exported file. */
export async function exportCsv(services: MockedServices) {
  await pressButton('Export CSV');
  return services.writeCacheFile.mock.lastCall![1];
}

/** Goes from My List to the import's plan for a file that holds `content`. */
export async function chooseImportFile(services: MockedServices, content: string | Buffer) {
  services.pickFile.mockResolvedValueOnce(buildPickedFile(content));
  await pressButton('Import');
  await pressButton('Choose a file');
}

export async function confirmImport() {
  await pressButton(/^Add [\d,]+ sighting/);
  await pressButton('See my list');
}

/** A promise that the test settles, for a service that answers late. */
export function createDeferred<Value>() {
  let resolvePromise: (value: Value) => void;
  const promise = new Promise<Value>(resolve => (resolvePromise = resolve));
  return { promise, resolve: (value: Value) => act(async () => resolvePromise(value)) };
}
