import uniqBy from 'lodash/uniqBy';
import type { License } from '../content/photoCredits';
import type { ApiPhoto, INaturalistApi, Observation, Taxon } from './iNaturalistApi';

export const MIN_LONG_SIDE_PX = 800;

/** The API gives no license version. These are the versions that iNaturalist's site links. */
const LICENSES_BY_CODE: Record<string, License | undefined> = {
  cc0: 'CC0 1.0',
  'cc-by': 'CC BY 4.0',
  'cc-by-sa': 'CC BY-SA 4.0',
};
const UNNAMED_AUTHORS = ['', 'null', 'undefined', 'anonymous'];

export interface Candidate {
  photoId: number;
  author: string;
  license: License;
  downloadUrl: string;
}

function isUsable({ hidden, flags, native_page_url: importedFromUrl, original_dimensions: size }: ApiPhoto): boolean {
  const isKnownTooSmall = size?.width && size.height && Math.max(size.width, size.height) < MIN_LONG_SIDE_PX;
  const isFlagged = flags?.some(flag => !flag.resolved);
  // iNaturalist discards the license version of a Flickr or Commons import, so its credit could be wrong.
  return !hidden && !isFlagged && !isKnownTooSmall && !importedFromUrl;
}

/** Returns `null` for a placeholder, which the API substitutes for a hidden or unprocessed photo. */
function getDownloadUrl({ id, url }: ApiPhoto): string | null {
  const match = url?.match(new RegExp(`^(https?://.+/photos/${id}/)square(\\.\\w+(?:\\?\\d*)?)$`));
  return match ? `${match[1]}large${match[2]}` : null;
}

function createCandidates(photo: ApiPhoto, authorName: string | null | undefined): Candidate[] {
  const license = LICENSES_BY_CODE[photo.license_code ?? ''];
  const downloadUrl = getDownloadUrl(photo);
  const author = authorName?.trim() ?? '';
  if (!license || !downloadUrl || UNNAMED_AUTHORS.includes(author.toLowerCase()) || !isUsable(photo)) {
    return [];
  }
  return [{ photoId: photo.id, author, license, downloadUrl }];
}

/** A CC0 attribution names nobody, so the observer is credited. */
function getObservationAuthor(photo: ApiPhoto, { user }: Observation): string | null | undefined {
  return photo.license_code === 'cc0'
    ? user?.name || user?.login
    : photo.attribution?.match(/^\(c\) (.+), some rights reserved \(.+\)$/)?.[1];
}

/** Takes one photo from each observation, because the rest show the same animal. */
function listObservationCandidates(observations: Observation[]): Candidate[] {
  return observations.flatMap(observation =>
    observation.photos.flatMap(photo => createCandidates(photo, getObservationAuthor(photo, observation))).slice(0, 1),
  );
}

/** Returns curated photos, then the region's observations by votes. Searches worldwide only if both have none. */
export async function listCandidates(
  api: INaturalistApi,
  taxon: Taxon,
  excludedIds: Set<number>,
): Promise<Candidate[]> {
  const selectCandidates = (candidates: Candidate[]): Candidate[] =>
    uniqBy(candidates, 'photoId').filter(({ photoId }) => !excludedIds.has(photoId));

  const candidates = selectCandidates([
    ...(taxon.taxon_photos ?? []).flatMap(({ photo }) => createCandidates(photo, photo.attribution_name)),
    ...listObservationCandidates(await api.listObservations(taxon.id, 'region')),
  ]);
  return candidates.length > 0
    ? candidates
    : selectCandidates(listObservationCandidates(await api.listObservations(taxon.id, 'world')));
}
