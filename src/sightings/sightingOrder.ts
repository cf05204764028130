import type { Sighting } from './schema';

interface SortEntry {
  sighting: Sighting;
  month: string;
  observedAtMs: number;
}

/** `YYYY-MM` in the sighting's own UTC offset. */
export function getMonth(sighting: Sighting): string {
  return sighting.observedAt.slice(0, 7);
}

function createSortEntry(sighting: Sighting): SortEntry {
  return { sighting, month: getMonth(sighting), observedAtMs: Date.parse(sighting.observedAt) };
}

/** The month outranks the instant, so that sightings with different offsets never repeat a month heading. */
function compareNewestFirst(left: SortEntry, right: SortEntry): number {
  if (left.month !== right.month) {
    return left.month < right.month ? 1 : -1;
  }
  return right.observedAtMs - left.observedAtMs || (left.sighting.id < right.sighting.id ? -1 : 1);
}

export function sortNewestFirst(sightings: readonly Sighting[]): Sighting[] {
  return sightings
    .map(createSortEntry)
    .sort(compareNewestFirst)
    .map(entry => entry.sighting);
}

/** Inserts or replaces `sighting` by binary search, which parses about log2(n) dates. */
export function upsertNewestFirst(sortedSightings: readonly Sighting[], sighting: Sighting): Sighting[] {
  const result = sortedSightings.filter(other => other.id !== sighting.id);
  const entry = createSortEntry(sighting);
  let lowIndex = 0;
  let highIndex = result.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (compareNewestFirst(createSortEntry(result[middleIndex]), entry) < 0) {
      lowIndex = middleIndex + 1;
    } else {
      highIndex = middleIndex;
    }
  }
  result.splice(lowIndex, 0, sighting);
  return result;
}
