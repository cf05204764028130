// Usage: npm run screenshots -- [--scene REGEXP] [--variant REGEXP]
import { mkdirSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { ALL_SCENES } from './allScenes';
import { openScene, type Variant } from './openScene';
import { startPreviewBrowser } from './previewBrowser';
import { buildPreview } from './previewServer';

const OUTPUT_DIRECTORY = 'out/screenshots';

const VARIANTS: Record<string, Variant> = {
  '320-light': { device: 'small', colorScheme: 'light' },
  '320-dark': { device: 'small', colorScheme: 'dark' },
  '320-large-text': { device: 'small', colorScheme: 'light', isLargeText: true },
  '390-light': { device: 'phone', colorScheme: 'light' },
  '390-dark': { device: 'phone', colorScheme: 'dark' },
  'tablet-light': { device: 'tablet', colorScheme: 'light' },
  'tablet-dark': { device: 'tablet', colorScheme: 'dark' },
};

function filterByName<Value>(values: Record<string, Value>, pattern = ''): [string, Value][] {
  return Object.entries(values).filter(([name]) => new RegExp(pattern).test(name));
}

async function captureScreenshots(): Promise<void> {
  const { values: options } = parseArgs({ options: { scene: { type: 'string' }, variant: { type: 'string' } } });
  buildPreview();
  const browser = await startPreviewBrowser();
  try {
    for (const [variantName, variant] of filterByName(VARIANTS, options.variant)) {
      mkdirSync(`${OUTPUT_DIRECTORY}/${variantName}`, { recursive: true });
      for (const [sceneName, scene] of filterByName(ALL_SCENES, options.scene)) {
        const path = `${OUTPUT_DIRECTORY}/${variantName}/${sceneName}.png`;
        console.log(path);
        const page = await openScene(browser, scene, variant);
        await page.screenshot({ path });
        await page.close();
      }
    }
  } finally {
    await browser.close();
  }
}

captureScreenshots();
