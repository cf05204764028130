import { formatMonthHeading } from './formatDates';
import type { Sighting } from './schema';
import { getMonth } from './sightingOrder';

export type ListItem =
  { type: 'heading'; key: string; title: string } | { type: 'sighting'; key: string; sighting: Sighting };

/** Puts a heading before the first sighting of each month. */
export function createListItems(sortedSightings: readonly Sighting[]): ListItem[] {
  const items: ListItem[] = [];
  let month: string | null = null;
  for (const sighting of sortedSightings) {
    if (month === null || !sighting.observedAt.startsWith(month)) {
      month = getMonth(sighting);
      items.push({ type: 'heading', key: `month ${month}`, title: formatMonthHeading(month) });
    }
    items.push({ type: 'sighting', key: sighting.id, sighting });
  }
  return items;
}
