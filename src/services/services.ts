import type { ComponentType } from 'react';

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  getAllKeys(): Promise<string[]>;
  /** Writes every entry or none. */
  setMany(entries: Record<string, string>): Promise<void>;
}

export const FIX_TIMEOUT_MS = 15_000;

export interface Fix {
  latitude: number;
  longitude: number;
  accuracyMeters: number;
}

export type FixResult = { status: 'found'; fix: Fix } | { status: 'denied' } | { status: 'unavailable' };

/** `unknown`: the user has returned to the app, but the platform does not report whether the file was sent. */
export type SendResult = 'sent' | 'cancelled' | 'unavailable' | 'unknown';

export interface PickedFile {
  name: string;
  sizeBytes: number;
  /** Decodes the file as UTF-8. A byte-order mark is kept, and each invalid sequence becomes U+FFFD. */
  readText(): Promise<string>;
}

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** A wall-clock value without a time zone: `YYYY-MM-DD` in date mode, `HH:mm` in time mode. */
  value: string;
  accessibilityLabel: string;
  onChange(value: string): void;
  /** Called when a picker that is a dialog closes. An inline picker stays until its parent unmounts it. */
  onClose(): void;
}

/** The device capabilities that an entry point passes to `<App>`. */
export interface Services {
  storage: KeyValueStore;
  /** Prompts for permission when needed. Call it through `requestFix`, which enforces `FIX_TIMEOUT_MS`. */
  getFix(): Promise<FixResult>;
  /** Writes `text` as UTF-8 to the cache directory and resolves to the file's path. */
  writeCacheFile(fileName: string, text: string): Promise<string>;
  /** Opens the mail composer, or the share sheet when mail is not set up. */
  sendFile(path: string, subject: string): Promise<SendResult>;
  /** Resolves to `null` when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Rejects when no installed app handles `url`, such as a `tel:` URL on a tablet. */
  openUrl(url: string): Promise<void>;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
  hideSplashScreen(): Promise<void>;
  /** Mounted below its field while the user edits that field. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
