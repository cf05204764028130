import type { Sighting } from './schema';
import { getMonth } from './sightingOrder';

/** A sighting, or the month (`YYYY-MM`) that heads a run of them. An unchanged item keeps its identity. */
export type ListItem = Sighting | string;

export function isMonthHeading(item: ListItem): item is string {
  return typeof item === 'string';
}

/** Puts a heading before the first sighting of each month. */
export function createListItems(sortedSightings: readonly Sighting[]): ListItem[] {
  const items: ListItem[] = [];
  let month: string | null = null;
  for (const sighting of sortedSightings) {
    if (month === null || !sighting.observedAt.startsWith(month)) {
      month = getMonth(sighting);
      items.push(month);
    }
    items.push(sighting);
  }
  return items;
}
