/** A timestamp is a wall-clock time (`YYYY-MM-DDTHH:mm:ss`) followed by its UTC offset. */
const WALL_CLOCK_LENGTH = 19;
const WALL_CLOCK_PATTERN = /^(\d{4})-(\d\d)-(\d\d)T([01]\d|2[0-3]):[0-5]\d:[0-5]\d$/;
export const MINUTE_MS = 60_000;

export function padNumber(value: number | string): string {
  return String(value).padStart(2, '0');
}

/** Rejects days that do not exist, such as 30 February, which `Date.parse` may roll over. */
export function isWallClock(text: string): boolean {
  const match = WALL_CLOCK_PATTERN.exec(text);
  if (!match) {
    return false;
  }
  const monthIndex = Number(match[2]) - 1;
  return new Date(Date.UTC(Number(match[1]), monthIndex, Number(match[3]))).getUTCMonth() === monthIndex;
}

/** `YYYY-MM-DD` in the timestamp's own offset. */
export function getWallClockDate(timestamp: string): string {
  return timestamp.slice(0, 10);
}

/** `HH:mm` in the timestamp's own offset. */
export function getWallClockTime(timestamp: string): string {
  return timestamp.slice(11, 16);
}

function getDeviceOffsetMinutes(epochMs: number): number {
  return -Math.round(new Date(epochMs).getTimezoneOffset());
}

function formatOffset(offsetMinutes: number): string {
  const magnitude = Math.abs(offsetMinutes);
  return `${offsetMinutes < 0 ? '-' : '+'}${padNumber(Math.floor(magnitude / 60))}:${padNumber(magnitude % 60)}`;
}

function getOffset(timestamp: string): string {
  return timestamp.endsWith('Z') ? '+00:00' : timestamp.slice(-6);
}

function hasDeviceOffset(timestamp: string): boolean {
  return getOffset(timestamp) === formatOffset(getDeviceOffsetMinutes(Date.parse(timestamp)));
}

/** The timestamp of `epochMs` in the device's zone, truncated to seconds. */
export function createDeviceTimestamp(epochMs: number): string {
  const offsetMinutes = getDeviceOffsetMinutes(epochMs);
  const wallClock = new Date(epochMs + offsetMinutes * MINUTE_MS).toISOString().slice(0, WALL_CLOCK_LENGTH);
  return wallClock + formatOffset(offsetMinutes);
}

/** Appends the offset that the device's zone has at `wallClock`. The wall-clock time itself never changes. */
export function appendDeviceOffset(wallClock: string): string {
  return wallClock + formatOffset(getDeviceOffsetMinutes(Date.parse(wallClock)));
}

/**
 * Moves `timestamp` to `date` (`YYYY-MM-DD`) and `time` (`HH:mm`), or returns `null` when they are invalid. A timestamp
 * from the device's zone follows that zone's daylight saving; one from another zone keeps its offset.
 */
export function changeWallClock(timestamp: string, date: string, time: string): string | null {
  if (date === getWallClockDate(timestamp) && time === getWallClockTime(timestamp)) {
    return timestamp;
  }
  const wallClock = `${date}T${time}:00`;
  if (!isWallClock(wallClock)) {
    return null;
  }
  const withSameOffset = wallClock + getOffset(timestamp);
  const isOffsetOutdated = hasDeviceOffset(timestamp) && !hasDeviceOffset(withSameOffset);
  return isOffsetOutdated ? appendDeviceOffset(wallClock) : withSameOffset;
}
