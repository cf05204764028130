import axe from 'axe-core';
import type { Page } from 'playwright-core';
import { ALL_SCENES } from '../../tools/preview/allScenes';
import { openScene } from '../../tools/preview/openScene';
import { setUpPreviewBrowser } from './setUpPreviewBrowser';

const CONTROL_SELECTOR =
  '[role=button],[role=checkbox],[role=radio],[role=tab],[role=slider],input:not([role=switch]),textarea';

const getBrowser = setUpPreviewBrowser();

describe.each(Object.entries(ALL_SCENES))('the %s scene', (_name, scene) => {
  const requestUrls: string[] = [];
  const errors: string[] = [];
  let page: Page;

  beforeAll(async () => {
    page = await openScene(getBrowser(), {
      ...scene,
      prepare(newPage) {
        newPage.on('request', request => requestUrls.push(request.url()));
        newPage.on('pageerror', error => errors.push(error.message));
        newPage.on('console', message => message.type() === 'error' && errors.push(message.text()));
        return scene.prepare?.(newPage);
      },
    });
  });

  afterAll(() => page.close());

  test('has no serious accessibility fault', async () => {
    await page.evaluate(axe.source);

    const { violations } = await page.evaluate<axe.AxeResults>('axe.run({ resultTypes: ["violations"] })');

    const seriousFaults = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
    expect(seriousFaults).toEqual([]);
  });

  test('has no control under 44 points', async () => {
    const smallControls = await page
      .locator(CONTROL_SELECTOR)
      .filter({ visible: true })
      .evaluateAll((controls: HTMLElement[]) =>
        controls
          .filter(control => Math.min(control.offsetWidth, control.offsetHeight) < 44)
          .map(control => control.outerHTML),
      );

    expect(smallControls).toEqual([]);
  });

  test('makes no outside request', () => {
    expect(new Set(requestUrls.map(url => new URL(url).origin))).toEqual(new Set([getBrowser().origin]));
  });

  test('logs no error', () => {
    expect(errors).toEqual([]);
  });
});
