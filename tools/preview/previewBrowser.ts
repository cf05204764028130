import { chromium, type BrowserContextOptions, type Page } from 'playwright-core';
import which from 'which';
import { startPreviewServer } from './previewServer';

export const DEVICES = {
  small: { width: 320, height: 568, insets: { top: 20, bottom: 0 } },
  phone: { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  landscape: { width: 844, height: 390, insets: { left: 47, right: 47, bottom: 21 } },
  tablet: { width: 820, height: 1180, insets: { top: 24, bottom: 20 } },
};

export type DeviceName = keyof typeof DEVICES;

export interface PageOptions {
  device?: DeviceName;
  colorScheme?: BrowserContextOptions['colorScheme'];
  /** The preview's query parameters, such as `edition` and `location`. */
  query?: Record<string, string>;
  /** Runs before the page loads. */
  prepare?(page: Page): Promise<void> | void;
}

export interface PreviewBrowser {
  origin: string;
  /** Opens the app with empty storage, and resolves once the first species rows show. */
  openApp(options?: PageOptions): Promise<Page>;
  close(): Promise<void>;
}

const ACTION_TIMEOUT_MS = 20_000;

function findChromium(): string {
  const path = ['chromium', 'chromium-browser', 'google-chrome']
    .map(name => which.sync(name, { nothrow: true }))
    .find(Boolean);
  if (!path) {
    throw new Error('No chromium, chromium-browser or google-chrome executable is on PATH');
  }
  return path;
}

/** Serves the built preview and starts a headless Chromium. */
export async function startPreviewBrowser(): Promise<PreviewBrowser> {
  const browser = await chromium.launch({ executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] });
  const server = await startPreviewServer();

  async function openApp({ device = 'phone', colorScheme, query, prepare }: PageOptions = {}): Promise<Page> {
    const { width, height, insets } = DEVICES[device];
    const page = await browser.newPage({
      viewport: { width, height },
      deviceScaleFactor: 2,
      hasTouch: true,
      colorScheme,
      timezoneId: 'Africa/Johannesburg',
    });
    page.setDefaultTimeout(ACTION_TIMEOUT_MS);
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await prepare?.(page);
    await page.goto(`${server.origin}/?${new URLSearchParams({ frame: 'none', ...query })}`);
    await page.getByTestId('species-row').first().waitFor();
    return page;
  }

  return {
    origin: server.origin,
    openApp,
    async close() {
      await browser.close();
      server.close();
    },
  };
}
