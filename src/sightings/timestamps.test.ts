/** @jest-environment ./test/timeZoneEnvironment.js */
import fc from 'fast-check';
import { setTimeZone } from '../../test/timeZone';
import { formatDate, formatDayAndTime, formatMonthHeading } from './formatDates';
import { changeWallClock, createDeviceTimestamp, getWallClockDate, getWallClockTime } from './timestamps';

const timeZone = fc.constantFrom(
  'Africa/Johannesburg',
  'Africa/Windhoek',
  'America/Los_Angeles',
  'America/St_Johns',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Europe/London',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
);
const epochMs = fc.integer({ min: 0, max: 2_000_000_000 }).map(seconds => seconds * 1000);

function formatWithIntl(timeMs: number, zone: string) {
  return new Date(timeMs).toLocaleString('sv-SE', { timeZone: zone }).slice(0, 16);
}

test("records the instant and the wall-clock time of the device's zone", () => {
  fc.assert(
    fc.property(timeZone, epochMs, (zone, timeMs) => {
      setTimeZone(zone);
      const timestamp = createDeviceTimestamp(timeMs);

      expect(Date.parse(timestamp)).toBe(timeMs);
      expect(`${getWallClockDate(timestamp)} ${getWallClockTime(timestamp)}`).toBe(formatWithIntl(timeMs, zone));
    }),
    { seed: 1 },
  );
});

test('keeps the chosen date and time whichever zone the device has moved to', () => {
  fc.assert(
    fc.property(timeZone, timeZone, epochMs, epochMs, (savedZone, currentZone, savedMs, chosenMs) => {
      setTimeZone(savedZone);
      const timestamp = createDeviceTimestamp(savedMs);
      setTimeZone(currentZone);
      const [date, time] = formatWithIntl(chosenMs, 'UTC').split(' ');

      expect(changeWallClock(timestamp, date, time)?.slice(0, 16)).toBe(`${date}T${time}`);
    }),
    { seed: 1 },
  );
});

test('keeps a timestamp whose date and time are unchanged, whichever zone the device has moved to', () => {
  fc.assert(
    fc.property(timeZone, timeZone, epochMs, (savedZone, currentZone, savedMs) => {
      setTimeZone(savedZone);
      const timestamp = createDeviceTimestamp(savedMs);
      setTimeZone(currentZone);

      expect(changeWallClock(timestamp, getWallClockDate(timestamp), getWallClockTime(timestamp))).toBe(timestamp);
    }),
    { seed: 1 },
  );
});

test('formats a timestamp in its own offset', () => {
  setTimeZone('America/Los_Angeles');
  const timestamp = '2026-01-01T00:30:00+02:00';

  expect([formatDayAndTime(timestamp), formatDate(timestamp), formatMonthHeading(timestamp)]).toEqual([
    '1 Jan, 00:30',
    '1 Jan 2026',
    'January 2026',
  ]);
});

test('keeps the offset of another zone when the date changes', () => {
  setTimeZone('America/Los_Angeles');

  expect(changeWallClock('2026-01-01T00:30:00+02:00', '2025-07-01', '08:00')).toBe('2025-07-01T08:00:00+02:00');
});

test("follows daylight saving in the device's zone when the date changes", () => {
  setTimeZone('Europe/London');

  expect(changeWallClock('2026-01-15T10:00:00+00:00', '2025-07-01', '10:00')).toBe('2025-07-01T10:00:00+01:00');
});

test('keeps the offset within the hour that repeats when daylight saving ends', () => {
  setTimeZone('Europe/London');

  expect(changeWallClock('2025-10-26T01:30:00+00:00', '2025-10-26', '01:45')).toBe('2025-10-26T01:45:00+00:00');
});
