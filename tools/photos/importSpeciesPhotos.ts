import { formatISO } from 'date-fns';
import type { Account } from '../content/accountSchema';
import type { PhotoCredit } from '../content/photoCredits';
import { downloadPhoto } from './downloadPhoto';
import type { HttpGet } from './httpClient';
import type { INaturalistApi, Taxon } from './iNaturalistApi';
import { listCandidates, type Candidate } from './listCandidates';
import { addPhoto, loadCredits, removeExcludedPhotos } from './photoStore';
import { resolveTaxon } from './resolveTaxon';

interface ImportContext {
  api: INaturalistApi;
  httpGet: HttpGet;
  sourceDirectory: string;
  maxPhotoCount: number;
  excludedIds: Set<number>;
  log: (message: string) => void;
}

function createCredit({ photoId, author, license, downloadUrl }: Candidate, taxon: Taxon, sha256: string): PhotoCredit {
  const retrievedOn = formatISO(new Date(), { representation: 'date' });
  return {
    file: `inaturalist_${photoId}.webp`,
    author,
    license,
    source: `https://www.inaturalist.org/photos/${photoId}`,
    iNaturalist: { photoId, taxonId: taxon.id, taxonName: taxon.name, downloadUrl, retrievedOn, sha256 },
  };
}

/** Removes the species' excluded photographs, then downloads until it has `maxPhotoCount` or no candidate is left. */
export async function importSpeciesPhotos(speciesId: string, account: Account, context: ImportContext): Promise<void> {
  const { api, httpGet, sourceDirectory, maxPhotoCount, excludedIds, log } = context;
  removeExcludedPhotos(sourceDirectory, speciesId, excludedIds);
  const credits = loadCredits(sourceDirectory, speciesId);
  if (credits.length >= maxPhotoCount) {
    log(`already has ${credits.length}`);
    return;
  }

  const taxon = await resolveTaxon(api, account);
  if (taxon.name !== account.scientificName) {
    log(`review: "${account.scientificName}" resolved to "${taxon.name}"`);
  }
  const storedIds = new Set(credits.map(credit => credit.iNaturalist?.photoId));
  const candidates = (await listCandidates(api, taxon, excludedIds)).filter(({ photoId }) => !storedIds.has(photoId));
  let photoCount = credits.length;
  for (const candidate of candidates) {
    if (photoCount === maxPhotoCount) {
      break;
    }
    const download = await downloadPhoto(httpGet, candidate.downloadUrl);
    if ('skipReason' in download) {
      log(`skipped photo ${candidate.photoId}: ${download.skipReason}`);
    } else {
      addPhoto(sourceDirectory, speciesId, createCredit(candidate, taxon, download.sha256), download.image);
      photoCount++;
    }
  }
  log(`added ${photoCount - credits.length}, has ${photoCount} (taxon ${taxon.id})`);
}
