// Usage: npm run screenshots -- [--scene REGEXP] [--variant REGEXP]
import { parseArgs } from 'node:util';
import { ALL_SCENES } from './allScenes';
import { openScene, type Variant } from './openScene';
import { enterSearchQuery } from './pageActions';
import { startPreviewBrowser, type PreviewBrowser } from './previewBrowser';
import { buildPreview } from './previewServer';
import type { Scene } from './scene';

const OUTPUT_DIRECTORY = 'out/screenshots';

const VARIANTS: Record<string, Variant> = {
  '320-light': { device: 'small', colorScheme: 'light' },
  '320-dark': { device: 'small', colorScheme: 'dark' },
  '320-large-text': { device: 'small', colorScheme: 'light', isLargeText: true },
  '390-light': { device: 'phone', colorScheme: 'light' },
  '390-dark': { device: 'phone', colorScheme: 'dark' },
  'landscape-light': { device: 'landscape', colorScheme: 'light' },
  'tablet-light': { device: 'tablet', colorScheme: 'light' },
  'tablet-dark': { device: 'tablet', colorScheme: 'dark' },
};

/** Only for the screenshots: the browser tests fail any scene that logs an error. */
const CRASH_SCENE: Scene = {
  async show(page) {
    await page.evaluate('String.prototype.normalize = undefined');
    await enterSearchQuery(page, 'cobra');
  },
};

function filterByName<Value>(values: Record<string, Value>, pattern = ''): [string, Value][] {
  return Object.entries(values).filter(([name]) => new RegExp(pattern).test(name));
}

async function captureVariant(browser: PreviewBrowser, variantName: string, scenePattern?: string): Promise<void> {
  for (const [sceneName, scene] of filterByName({ ...ALL_SCENES, crash: CRASH_SCENE }, scenePattern)) {
    const path = `${OUTPUT_DIRECTORY}/${variantName}/${sceneName}.png`;
    try {
      const page = await openScene(browser, scene, VARIANTS[variantName]);
      await page.screenshot({ path });
      await page.close();
      console.log(path);
    } catch (error) {
      console.error(`${path}: ${error}`);
      process.exitCode = 1;
    }
  }
}

async function captureScreenshots(): Promise<void> {
  const { values: options } = parseArgs({ options: { scene: { type: 'string' }, variant: { type: 'string' } } });
  buildPreview();
  const browser = await startPreviewBrowser();
  const variants = filterByName(VARIANTS, options.variant);
  await Promise.all(variants.map(([variantName]) => captureVariant(browser, variantName, options.scene)));
  await browser.close();
}

captureScreenshots();
