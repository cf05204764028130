import { formatDate } from './formatDates';
import type { Sighting } from './schema';
import { getWallClockTime } from './timestamps';

/** `Puff Adder × 2`. The spaces do not break, so that the count stays with the name. */
export function formatSightingTitle(speciesName: string, count: number): string {
  return count > 1 ? `${speciesName}\u00a0×\u00a0${count}` : speciesName;
}

/** `9 Jan, 10:42 · De Hoop`, or `dateText` alone for a sighting without a place. */
export function appendPlace(dateText: string, { placeText }: Sighting): string {
  return placeText === '' ? dateText : `${dateText} · ${placeText}`;
}

/** `9 Jan 2026, 10:42 · De Hoop`. */
export function formatDateAndPlace(sighting: Sighting): string {
  return appendPlace(`${formatDate(sighting.observedAt)}, ${getWallClockTime(sighting.observedAt)}`, sighting);
}
