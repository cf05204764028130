import { MONTH_NAMES } from '../formatDates';
import { appendDeviceOffset, createDeviceTimestamp, getWallClockDate, isWallClock, padNumber } from '../timestamps';

/** What a cell states: an instant, a time without an offset, or a date alone. */
export type TimePrecision = 'instant' | 'wallClock' | 'date';
export type DateOrder = 'dayFirst' | 'monthFirst';
export type CsvDate = { observedAt: string; precision: TimePrecision } | { error: string };

const MAX_CELL_LENGTH = 80;
const YEAR_FIRST_PATTERN = /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)(?!\d)/;
const COMPACT_PATTERN = /^(\d{4})(\d\d)(\d\d)(?!\d)/;
const YEAR_LAST_PATTERN = /^(\d\d?)[-/.](\d\d?)[-/.](\d{4})(?!\d)/;
const DAY_AND_NAME_PATTERN = /^(\d\d?)(?:st|nd|rd|th)?[-/ ]([a-z]{3,})\.?,?[-/ ](\d{4})(?!\d)/;
const NAME_AND_DAY_PATTERN = /^([a-z]{3,})\.? (\d\d?)(?:st|nd|rd|th)?,? (\d{4})(?!\d)/;
const WEEKDAY_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*,? /;
const TIME_PATTERN = /^(?:t|,? |,? at )(\d\d?)[:h](\d\d)(?::(\d\d)(?:[.,]\d+)?)? ?(?:([ap])\.?m\.?)? ?(.*)$/;
const OFFSET_PATTERN = /^(?:utc|gmt)? ?([+-])(0?\d|1[0-4])(?::?([0-5]\d))?$/;
const NAMED_OFFSETS = new Map([
  ['z', '+00:00'],
  ['utc', '+00:00'],
  ['gmt', '+00:00'],
  ['sast', '+02:00'],
  ['cat', '+02:00'],
]);

const INVALID_DATE = { error: 'Write a date that exists, with a four-digit year, such as 2026-03-14 16:05' };
const AMBIGUOUS_DATE = {
  error: 'This date is ambiguous: it could be day/month or month/day. Write the year first, such as 2026-03-14',
};

function normalizeCell(cell: string): string {
  return cell.trim().toLowerCase().replace(/\s+/g, ' ').replace(WEEKDAY_PATTERN, '');
}

/** The order that the file's own dates prove, as `14/03/2026` does. `null` when they prove neither order, or both. */
export function inferDateOrder(cells: string[]): DateOrder | null {
  const orders = new Set<DateOrder>();
  for (const cell of cells) {
    const match = YEAR_LAST_PATTERN.exec(normalizeCell(cell));
    if (match && Number(match[1]) > 12 !== Number(match[2]) > 12) {
      orders.add(Number(match[1]) > 12 ? 'dayFirst' : 'monthFirst');
    }
  }
  return orders.size === 1 ? [...orders][0] : null;
}

function findMonthNumber(name: string): number {
  return MONTH_NAMES.findIndex(monthName => monthName.toLowerCase().startsWith(name)) + 1;
}

interface DatePart {
  date: string;
  remainingText: string;
}

function createDatePart(match: RegExpExecArray, year: string, month: string | number, day: string): DatePart {
  return { date: `${year}-${padNumber(month)}-${padNumber(day)}`, remainingText: match.input.slice(match[0].length) };
}

function parseDatePart(text: string, fileOrder: DateOrder | null): DatePart | { error: string } {
  const yearFirst = YEAR_FIRST_PATTERN.exec(text) ?? COMPACT_PATTERN.exec(text);
  if (yearFirst) {
    return createDatePart(yearFirst, yearFirst[1], yearFirst[2], yearFirst[3]);
  }
  const yearLast = YEAR_LAST_PATTERN.exec(text);
  if (yearLast) {
    const [, first, second, year] = yearLast;
    const order = inferDateOrder([text]) ?? fileOrder;
    if (order === null && Number(first) !== Number(second) && Number(first) <= 12) {
      return AMBIGUOUS_DATE;
    }
    const [month, day] = order === 'monthFirst' ? [first, second] : [second, first];
    return createDatePart(yearLast, year, month, day);
  }
  const dayAndName = DAY_AND_NAME_PATTERN.exec(text);
  if (dayAndName) {
    return createDatePart(dayAndName, dayAndName[3], findMonthNumber(dayAndName[2]), dayAndName[1]);
  }
  const nameAndDay = NAME_AND_DAY_PATTERN.exec(text);
  return nameAndDay
    ? createDatePart(nameAndDay, nameAndDay[3], findMonthNumber(nameAndDay[1]), nameAndDay[2])
    : INVALID_DATE;
}

function parseOffset(text: string): string | undefined {
  const match = OFFSET_PATTERN.exec(text);
  return match ? `${match[1]}${padNumber(match[2])}:${match[3] ?? '00'}` : NAMED_OFFSETS.get(text);
}

/** Noon, or now when the date is today and noon is still to come. */
function parseDateOnly(date: string, nowMs: number): CsvDate {
  const wallClock = `${date}T12:00:00`;
  if (!isWallClock(wallClock)) {
    return INVALID_DATE;
  }
  const noon = appendDeviceOffset(wallClock);
  const isBeforeNoonToday = Date.parse(noon) > nowMs && getWallClockDate(createDeviceTimestamp(nowMs)) === date;
  return { observedAt: isBeforeNoonToday ? createDeviceTimestamp(nowMs) : noon, precision: 'date' };
}

function parseDateAndTime({ date, remainingText }: DatePart): CsvDate {
  const match = TIME_PATTERN.exec(remainingText);
  if (!match) {
    return INVALID_DATE;
  }
  const [, hourText, minutes, seconds = '00', meridiem, offsetText] = match;
  const hour = meridiem ? (Number(hourText) % 12) + (meridiem === 'p' ? 12 : 0) : hourText;
  const wallClock = `${date}T${padNumber(hour)}:${minutes}:${seconds}`;
  if (!isWallClock(wallClock) || (meridiem && Number(hourText) > 12)) {
    return INVALID_DATE;
  }
  if (offsetText === '') {
    return { observedAt: appendDeviceOffset(wallClock), precision: 'wallClock' };
  }
  const offset = parseOffset(offsetText);
  return offset ? { observedAt: wallClock + offset, precision: 'instant' } : INVALID_DATE;
}

export function parseCsvDate(cell: string, fileOrder: DateOrder | null, nowMs: number): CsvDate {
  const datePart = cell.length <= MAX_CELL_LENGTH ? parseDatePart(normalizeCell(cell), fileOrder) : INVALID_DATE;
  if ('error' in datePart) {
    return datePart;
  }
  return datePart.remainingText === '' ? parseDateOnly(datePart.date, nowMs) : parseDateAndTime(datePart);
}
