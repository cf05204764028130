import type { Page } from 'playwright-core';
import { catalog } from '../../assets/content/catalog';
import { GUIDE_SCENES } from '../../tools/preview/guideScenes';
import { openScene } from '../../tools/preview/openScene';
import { chooseTraits, enterSearchQuery, findControl, openTab, pressButton } from '../../tools/preview/pageActions';
import { setUpPreviewBrowser } from './setUpPreviewBrowser';

const getBrowser = setUpPreviewBrowser();

type TouchPoint = [x: number, y: number];

/** Moves each finger in a straight line from its start to its end. */
async function dragFingers(page: Page, ...paths: [start: TouchPoint, end: TouchPoint][]) {
  const stepCount = 12;
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= stepCount; step++) {
    const touchPoints = paths.map(([[startX, startY], [endX, endY]], id) => ({
      id,
      x: startX + ((endX - startX) * step) / stepCount,
      y: startY + ((endY - startY) * step) / stepCount,
    }));
    await session.send('Input.dispatchTouchEvent', { type: step === 0 ? 'touchStart' : 'touchMove', touchPoints });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

async function getZoomedBox(page: Page) {
  await page.waitForTimeout(500);
  return (await page.getByTestId('zoomable-content').first().boundingBox())!;
}

function spreadFingers(page: Page) {
  return dragFingers(
    page,
    [
      [170, 420],
      [70, 420],
    ],
    [
      [220, 420],
      [320, 420],
    ],
  );
}

describe.each(['image-viewer', 'map-viewer'])('the %s', sceneName => {
  let page: Page;

  beforeEach(async () => {
    page = await openScene(getBrowser(), GUIDE_SCENES[sceneName]);
  });

  afterEach(() => page.close());

  test('zooms on a pinch', async () => {
    await spreadFingers(page);

    expect((await getZoomedBox(page)).width).toBeGreaterThan(600);
  });

  test('zooms on a double tap', async () => {
    await page.mouse.dblclick(195, 420, { delay: 30 });

    expect((await getZoomedBox(page)).width).toBeCloseTo(390 * 2.5, 0);
  });

  test('pans once zoomed', async () => {
    await spreadFingers(page);
    const boxBefore = await getZoomedBox(page);

    await dragFingers(page, [
      [250, 420],
      [130, 420],
    ]);

    expect((await getZoomedBox(page)).x).toBeLessThan(boxBefore.x - 50);
  });
});

test('the image viewer moves to the next image', async () => {
  const page = await openScene(getBrowser(), GUIDE_SCENES['image-viewer']);

  await pressButton(page, 'Next image');

  expect(await page.getByText(/^2 \/ \d+ ·/).textContent()).toMatch(/^2/);
});

test('the letter index jumps to the last letter', async () => {
  const page = await getBrowser().openApp();
  const index = findControl(page, 'slider', 'Jump to letter');

  await index.click({ position: { x: 30, y: (await index.boundingBox())!.height - 2 } });
  await page.waitForTimeout(500);

  expect((await findControl(page, 'button', /^Zebra Cobra/).boundingBox())!.y).toBeLessThan(800);
});

test('the species list keeps its scroll position through a search', async () => {
  const page = await getBrowser().openApp();
  const list = page.getByTestId('species-list');
  await list.evaluate(element => (element.scrollTop = 2000));

  await enterSearchQuery(page, 'cobra');
  await pressButton(page, 'Clear search');

  expect(await list.evaluate(element => element.scrollTop)).toBe(2000);
});

test('search results return to their top when the query changes', async () => {
  const page = await getBrowser().openApp();
  await enterSearchQuery(page, 's');
  const results = page.getByTestId('search-results');
  await results.evaluate(element => (element.scrollTop = 300));

  await enterSearchQuery(page, 'snake');

  expect(await results.evaluate(element => element.scrollTop)).toBe(0);
});

test('scrolling a long list of results shows every match', async () => {
  const expectedNames = catalog.species
    .filter(({ colors }) => colors.includes('brown'))
    .map(({ commonName }) => commonName);
  const page = await getBrowser().openApp();
  await openTab(page, 'Identify');
  await chooseTraits(page, 'Brown');
  await pressButton(page, 'Show results');
  const list = page.getByTestId('results-list');
  const shownNames = new Set<string>();

  for (let stepIndex = 0; stepIndex < 50; stepIndex++) {
    await page.waitForTimeout(250);
    const labels = await list.getByTestId('species-row').evaluateAll(rows => rows.map(row => row.ariaLabel!));
    labels.forEach(label => shownNames.add(label.split(',')[0]));
    await list.evaluate(element => (element.scrollTop += 600));
  }

  expect([...shownNames]).toEqual(expect.arrayContaining(expectedNames));
});

test('a species page shows its danger level without scrolling on a phone held sideways', async () => {
  const page = await openScene(getBrowser(), GUIDE_SCENES.detail, { device: 'landscape' });

  const dangerBox = (await page.getByText('Dangerous · neurotoxic').boundingBox())!;

  expect(dangerBox.y + dangerBox.height).toBeLessThan(
    (await findControl(page, 'button', 'Add sighting').boundingBox())!.y,
  );
});

test('the species list loads thumbnails only', async () => {
  const page = await getBrowser().openApp();
  await page.waitForLoadState('networkidle');

  const imageWidths = await page
    .locator('img')
    .evaluateAll((images: HTMLImageElement[]) => images.map(image => image.naturalWidth));

  expect(new Set(imageWidths)).toEqual(new Set([360]));
});

test.each(['species-long-name', 'compare-one-slot'])(
  'a long name stays on screen in %s at 320 points and 200%% text',
  async sceneName => {
    const page = await openScene(getBrowser(), GUIDE_SCENES[sceneName], { device: 'small', isLargeText: true });
    const name = page.getByText('Mozambique Spitting Cobra', { exact: true }).filter({ visible: true }).first();

    const layout = await name.evaluate(element => ({
      isClipped: element.scrollWidth > element.clientWidth,
      isInsideWindow: element.getBoundingClientRect().right <= window.innerWidth,
      fontSize: getComputedStyle(element).fontSize,
    }));

    expect(layout).toEqual({ isClipped: false, isInsideWindow: true, fontSize: '34px' });
  },
);
