import { readFileSync } from 'node:fs';
import type { Locator, Page } from 'playwright-core';
import { findControl, openTab, pressButton, selectSpecies } from '../../tools/preview/pageActions';
import { chooseImportFile, fillField, findSightingRows, swipeRow } from '../../tools/preview/sightingActions';
import { setUpPreviewBrowser } from './setUpPreviewBrowser';

const getBrowser = setUpPreviewBrowser();
const SETTLE_DURATION_MS = 700;

async function openMyList(query: Record<string, string> = {}) {
  const page = await getBrowser().openApp({ query });
  await openTab(page, 'My List');
  return page;
}

async function startSighting(page: Page) {
  await pressButton(page, 'Add sighting');
  await pressButton(page, /^Species:/);
  await selectSpecies(page, 'Rinkhals');
  await fillField(page, 'Place', 'Môrester');
}

async function readRowLabels(page: Page) {
  await findSightingRows(page).first().waitFor();
  return findSightingRows(page).evaluateAll(rows => rows.map(row => row.ariaLabel).sort());
}

async function scrollList(page: Page, offset: number) {
  await findSightingRows(page).first().waitFor();
  await page.getByTestId('sighting-list').evaluate((list, top) => (list.scrollTop = top), offset);
  await page.waitForTimeout(SETTLE_DURATION_MS);
}

/** Whether the element's center is on screen and under nothing else. */
async function isUncovered(locator: Locator) {
  await locator.page().waitForTimeout(SETTLE_DURATION_MS);
  return locator.evaluate(element => {
    const { x, y, width, height } = element.getBoundingClientRect();
    return element.contains(document.elementFromPoint(x + width / 2, y + height / 2));
  });
}

test('a sighting survives a reload', async () => {
  const page = await openMyList();
  await startSighting(page);
  await pressButton(page, 'Save');
  await findSightingRows(page).waitFor();

  await page.reload();
  await openTab(page, 'My List');

  expect(await readRowLabels(page)).toEqual([expect.stringMatching(/^Rinkhals, .* · Môrester$/)]);
});

test('a swipe and a confirmation delete a sighting', async () => {
  const page = await openMyList({ sightings: '2' });
  const remainingLabel = await findSightingRows(page).last().getAttribute('aria-label');

  await swipeRow(page, findSightingRows(page).first());
  await pressButton(page, 'Delete');
  await pressButton(page, 'Delete sighting');
  await page.getByText('Delete this sighting?').waitFor({ state: 'detached' });

  expect(await readRowLabels(page)).toEqual([remainingLabel]);
});

test('a swipe with the mouse leaves the row open', async () => {
  const page = await openMyList({ sightings: '2' });
  await findSightingRows(page).first().hover();
  const { y } = (await findSightingRows(page).first().boundingBox())!;

  await page.mouse.down();
  await page.mouse.move(20, y + 48, { steps: 10 });
  await page.mouse.up();

  expect(await isUncovered(findControl(page, 'button', 'Delete'))).toBe(true);
  expect(await findSightingRows(page).count()).toBe(2);
});

test('a list of 5,000 mounts few rows while the editor covers it', async () => {
  const page = await openMyList({ sightings: '5000' });

  await findSightingRows(page).first().click();
  await page.waitForTimeout(SETTLE_DURATION_MS);

  expect(await page.getByTestId('sighting-row').count()).toBeLessThan(25);
});

test('the downloaded CSV restores the list in a fresh page', async () => {
  const page = await openMyList({ sightings: '3' });
  const downloadPromise = page.waitForEvent('download');
  await pressButton(page, 'Export CSV');
  const content = readFileSync(await (await downloadPromise).path());

  const freshPage = await openMyList();
  await pressButton(freshPage, 'Import');
  await chooseImportFile(freshPage, content);
  await pressButton(freshPage, 'Add 3 sightings');
  await pressButton(freshPage, 'See my list');

  expect(await readRowLabels(freshPage)).toEqual(await readRowLabels(page));
});

test('a recycled row does not keep an open swipe', async () => {
  const page = await openMyList({ sightings: '200' });
  await swipeRow(page, findSightingRows(page).first());
  await findControl(page, 'button', 'Delete').waitFor();

  await scrollList(page, 5000);

  const leftEdges = await findSightingRows(page).evaluateAll(rows =>
    rows.map(row => Math.round(row.getBoundingClientRect().left)),
  );
  expect(new Set(leftEdges).size).toBe(1);
});

test('a new sighting is in view on return to a scrolled list', async () => {
  const page = await openMyList({ sightings: '200' });
  await scrollList(page, 5000);
  await startSighting(page);

  await pressButton(page, 'Save');

  expect(await isUncovered(findSightingRows(page).filter({ hasText: 'Môrester' }))).toBe(true);
});

test('a back-dated sighting is in view on return', async () => {
  const page = await openMyList({ sightings: '200' });
  await startSighting(page);
  await pressButton(page, /^Date:/);
  await page.getByLabel('Date', { exact: true }).fill(`${new Date().getFullYear() - 3}-06-15`);

  await pressButton(page, 'Save');

  expect(await isUncovered(findSightingRows(page).filter({ hasText: 'Môrester' }))).toBe(true);
});

test('a new sighting is in view on a phone held sideways', async () => {
  const page = await getBrowser().openApp({ device: 'landscape', query: { sightings: '24' } });
  await openTab(page, 'My List');
  await startSighting(page);

  await pressButton(page, 'Save');

  expect(await isUncovered(findSightingRows(page).filter({ hasText: 'Môrester' }))).toBe(true);
});

test('the list keeps its scroll position behind the map', async () => {
  const page = await openMyList({ sightings: '200' });
  await scrollList(page, 3000);

  await findControl(page, 'radio', 'Map').click();
  await findControl(page, 'radio', 'List').click();

  expect(await page.getByTestId('sighting-list').evaluate(list => list.scrollTop)).toBe(3000);
});

test('the add button leaves a swiped row’s Delete uncovered at 320 points', async () => {
  const page = await getBrowser().openApp({ device: 'small', query: { sightings: '24' } });
  await openTab(page, 'My List');

  await swipeRow(page, findSightingRows(page).first());

  expect(await isUncovered(findControl(page, 'button', 'Delete'))).toBe(true);
});

test('the add button returns when a filter hides the swiped row', async () => {
  const page = await openMyList({ sightings: '2' });
  await swipeRow(page, findSightingRows(page).first());

  await pressButton(page, /^Filter/);
  await findControl(page, 'radio', /^Bibron's Blind Snake,/).click();

  expect(await isUncovered(findControl(page, 'button', 'Add sighting'))).toBe(true);
});

test('the add button clears the last row', async () => {
  const page = await openMyList({ sightings: '8' });
  await scrollList(page, 5000);
  await scrollList(page, 5000);

  const rowBottoms = await findSightingRows(page).evaluateAll(rows =>
    rows.map(row => row.getBoundingClientRect().bottom),
  );

  expect(Math.max(...rowBottoms)).toBeLessThan((await findControl(page, 'button', 'Add sighting').boundingBox())!.y);
});

test('a refused save scrolls to the first error', async () => {
  const page = await getBrowser().openApp({ device: 'small' });
  await openTab(page, 'My List');
  await pressButton(page, 'Add sighting');
  await fillField(page, 'Notes', 'At the foot of the form');

  await pressButton(page, 'Save');

  expect(await isUncovered(page.getByText('Choose a species'))).toBe(true);
});
