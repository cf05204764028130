import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import escapeRegExp from 'lodash/escapeRegExp';
import { advanceTime } from './renderApp';

export async function pressControl(role: string, name: string | RegExp) {
  await userEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export async function openTab(label: 'Species' | 'Identify' | 'Compare' | 'My List') {
  await userEvent.press(screen.getByTestId(`tab-${label}`));
  await advanceTime();
}

export async function enterSearchQuery(query: string) {
  fireEvent.changeText(screen.getByLabelText('Search species'), query);
  await advanceTime();
}

export function pressSpeciesRow(commonName: string) {
  return pressButton(new RegExp(`^${escapeRegExp(commonName)},`));
}

/** Searches the list on screen, which may be the Species tab or a picker, and presses the species' row. */
export async function selectSpecies(commonName: string) {
  await enterSearchQuery(commonName);
  await pressSpeciesRow(commonName);
}

export async function chooseTraits(...labels: (string | RegExp)[]) {
  for (const label of labels) {
    await pressControl('checkbox', label);
  }
}

/** The accessibility labels of the mounted species rows, in tree order. */
export function getRowLabels(): string[] {
  return screen.queryAllByTestId('species-row').map(row => row.props.accessibilityLabel);
}

export function getRowNames() {
  return getRowLabels().map(label => label.split(',')[0]);
}

/** Scrolls a virtualized list to its end, and returns the label of every species row in the order first seen. */
export async function collectRowLabels(listTestId: string) {
  const layoutMeasurement = { width: 400, height: 900 };
  const contentSize = { width: 400, height: 20_000 };
  const labels = new Set(getRowLabels());
  for (let y = 0; y < contentSize.height; y += layoutMeasurement.height) {
    const nativeEvent = { contentOffset: { x: 0, y }, layoutMeasurement, contentSize };
    fireEvent.scroll(screen.getByTestId(listTestId), { nativeEvent });
    await advanceTime();
    getRowLabels().forEach(label => labels.add(label));
  }
  return [...labels];
}
