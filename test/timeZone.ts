/** Needs the docblock `@jest-environment ./test/timeZoneEnvironment.js`. The zone lasts until the file's last test. */
export function setTimeZone(name: string) {
  (globalThis as unknown as { setTimeZone(name: string): void }).setTimeZone(name);
}
