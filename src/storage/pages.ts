import type { Sighting } from '../sightings/schema';

export type Page = readonly Sighting[];

const MAX_PAGE_RECORD_COUNT = 250;
/** A UTF-16 code unit takes at most 3 bytes in UTF-8, so a page stays below the 2 MB that Android can read back. */
const MAX_PAGE_LENGTH = 600_000;

const PAGE_KEY_PATTERN = /^sightings(\.[1-9]\d*)?$/;

export function getPageKey(pageIndex: number): string {
  return pageIndex === 0 ? 'sightings' : `sightings.${pageIndex}`;
}

/** The page keys among `keys`, in page order. */
export function filterPageKeys(keys: string[]): string[] {
  return keys
    .filter(key => PAGE_KEY_PATTERN.test(key))
    .sort((left, right) => left.length - right.length || (left < right ? -1 : 1));
}

/** Fills the free space of existing pages first. Unchanged pages keep their identity. */
export function appendToPages(pages: readonly Page[], sightings: readonly Sighting[]): Page[] {
  const result = [...pages];
  let appendedCount = 0;
  for (let pageIndex = 0; appendedCount < sightings.length; pageIndex++) {
    const page = result[pageIndex] ?? [];
    const freeCount = MAX_PAGE_RECORD_COUNT - page.length;
    if (freeCount > 0) {
      result[pageIndex] = [...page, ...sightings.slice(appendedCount, appendedCount + freeCount)];
      appendedCount += freeCount;
    }
  }
  return result;
}

/** Replaces the record whose ID is `id` with `replacements`. Returns `null` when no page holds it. */
export function replaceInPages(pages: readonly Page[], id: string, replacements: Sighting[]): Page[] | null {
  const pageIndex = pages.findIndex(page => page.some(sighting => sighting.id === id));
  if (pageIndex === -1) {
    return null;
  }
  const result = [...pages];
  result[pageIndex] = pages[pageIndex].flatMap(sighting => (sighting.id === id ? replacements : sighting));
  return result;
}

/** Serializes the pages that are not in `storedPages`. An oversized page moves half of its records to a new page. */
export function serializeChangedPages(
  storedPages: readonly Page[],
  nextPages: readonly Page[],
): { pages: Page[]; entries: Record<string, string> } {
  const pages = [...nextPages];
  const entries: Record<string, string> = {};
  for (let pageIndex = 0; pageIndex < pages.length; pageIndex++) {
    if (pages[pageIndex] === storedPages[pageIndex]) {
      continue;
    }
    let text = JSON.stringify(pages[pageIndex]);
    while (text.length > MAX_PAGE_LENGTH) {
      const page = pages[pageIndex];
      if (page.length === 1) {
        throw new Error(`Sighting ${page[0].id} exceeds MAX_PAGE_LENGTH (${MAX_PAGE_LENGTH})`);
      }
      const splitIndex = Math.floor(page.length / 2);
      pages.push(page.slice(splitIndex));
      pages[pageIndex] = page.slice(0, splitIndex);
      text = JSON.stringify(pages[pageIndex]);
    }
    entries[getPageKey(pageIndex)] = text;
  }
  return { pages, entries };
}
