import type { Page } from 'playwright-core';
import { getMaxFontScale, MAX_BAR_FONT_SCALE, TYPOGRAPHY } from '../../src/theme/typography';
import type { PageOptions, PreviewBrowser } from './previewBrowser';
import type { Scene } from './scene';

/** Long enough for a sheet to fade in and for images to decode. */
const SETTLE_DURATION_MS = 450;

export interface Variant extends Pick<PageOptions, 'device' | 'colorScheme'> {
  /** Shows the app as a phone does at its 200% text size. */
  isLargeText?: boolean;
}

/** Overrides react-native-web's one-property CSS classes, with the limits that the app sets on a phone. */
async function enlargeText(page: Page): Promise<void> {
  const variants = Object.values(TYPOGRAPHY).map(({ fontSize, lineHeight }) => ({
    fontSize,
    lineHeight,
    scale: getMaxFontScale(fontSize),
  }));
  await page.evaluate(
    ({ textVariants, barScale }) => {
      const rules = [...document.styleSheets].flatMap(sheet => [...sheet.cssRules]) as CSSStyleRule[];
      const style = document.head.appendChild(document.createElement('style'));
      for (const { fontSize, lineHeight, scale } of textVariants) {
        const sizeClass = rules.find(rule => rule.style?.length === 1 && rule.style.fontSize === `${fontSize}px`);
        const selector = `${sizeClass?.selectorText}:not([role=slider] *)`;
        style.append(`${selector} { font-size: ${fontSize * scale}px; line-height: ${lineHeight / fontSize}; }`);
        style.append(`:is([role=tab], [aria-label="Bitten?"]) ${selector} { font-size: ${fontSize * barScale}px; }`);
      }
    },
    { textVariants: variants, barScale: MAX_BAR_FONT_SCALE },
  );
}

export async function openScene(browser: PreviewBrowser, scene: Scene, variant: Variant = {}): Promise<Page> {
  const query = { ...scene.query, fontScale: variant.isLargeText ? '2' : '1' };
  const page = await browser.openApp({ ...variant, query, prepare: scene.prepare });
  if (variant.isLargeText) {
    await enlargeText(page);
  }
  await scene.show?.(page);
  await page.waitForTimeout(SETTLE_DURATION_MS);
  return page;
}
