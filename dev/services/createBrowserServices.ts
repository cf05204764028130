import type { Services } from '../../src/services/services';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { createSendFile, pickFile, writeCacheFile } from './files';
import { createGetFix } from './location';
import { createStorage } from './storage';

export function createBrowserServices(options: URLSearchParams): Services {
  return {
    storage: createStorage(options.get('storage')),
    getFix: createGetFix(options.get('location')),
    writeCacheFile,
    sendFile: createSendFile(options.get('send')),
    pickFile,
    async openUrl(url) {
      if (url.startsWith('tel:')) {
        throw new Error(`The preview cannot dial ${url}`);
      }
      window.open(url, '_blank', 'noopener');
    },
    openSettings: async () => console.info("The preview has no system settings. Use the browser's site permissions."),
    // The preview has no splash screen.
    hideSplashScreen: async () => {},
    DateTimePicker: BrowserDateTimePicker,
  };
}
