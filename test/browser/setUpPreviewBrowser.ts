import { startPreviewBrowser, type PreviewBrowser } from '../../tools/preview/previewBrowser';

/** Starts one browser for the test file, and returns a function that gives it. */
export function setUpPreviewBrowser() {
  let browser: PreviewBrowser;
  beforeAll(async () => {
    browser = await startPreviewBrowser();
  });
  afterAll(() => browser.close());
  return () => browser;
}
