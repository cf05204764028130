import { getWallClockTime } from './timestamps';

// These functions read the wall-clock digits of their argument, so the device's zone has no effect on them.

export const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];

function getMonthName(date: string): string {
  return MONTH_NAMES[Number(date.slice(5, 7)) - 1] ?? '';
}

function formatDayAndMonth(date: string): string {
  return `${Number(date.slice(8, 10))} ${getMonthName(date).slice(0, 3)}`;
}

/** `January 2026`, from a timestamp or `YYYY-MM`. */
export function formatMonthHeading(date: string): string {
  return `${getMonthName(date)} ${date.slice(0, 4)}`;
}

/** `9 Jan 2026`, from a timestamp or `YYYY-MM-DD`. */
export function formatDate(date: string): string {
  return `${formatDayAndMonth(date)} ${date.slice(0, 4)}`;
}

/** `9 Jan, 10:42`, for a row under a month heading. */
export function formatDayAndTime(timestamp: string): string {
  return `${formatDayAndMonth(timestamp)}, ${getWallClockTime(timestamp)}`;
}
