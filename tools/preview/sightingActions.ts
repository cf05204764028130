import type { Locator, Page } from 'playwright-core';
import { findControl, pressButton } from './pageActions';

const SWIPE_DISTANCE = 160;
const SWIPE_STEP_COUNT = 8;

export function findSightingRows(page: Page): Locator {
  return page.getByTestId('sighting-row').filter({ visible: true });
}

export function fillField(page: Page, label: string, text: string): Promise<void> {
  return findControl(page, 'textbox', label).fill(text);
}

/** Drags `row` to the left with touch events, as a finger does. */
export async function swipeRow(page: Page, row: Locator): Promise<void> {
  await row.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await row.evaluate(element => element.getBoundingClientRect().toJSON());
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= SWIPE_STEP_COUNT; step++) {
    const touchPoints = [{ x: x + 0.7 * width - (SWIPE_DISTANCE * step) / SWIPE_STEP_COUNT, y: y + height / 2 }];
    await session.send('Input.dispatchTouchEvent', { type: step === 0 ? 'touchStart' : 'touchMove', touchPoints });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

/** Answers the Import screen's file picker with a file that holds `content`. */
export async function chooseImportFile(page: Page, content: string | Buffer): Promise<void> {
  const fileChooserPromise = page.waitForEvent('filechooser');
  await pressButton(page, /^Choose (a|another) file$/);
  const fileChooser = await fileChooserPromise;
  await fileChooser.setFiles({ name: 'field-notes.csv', mimeType: 'text/csv', buffer: Buffer.from(content) });
}
