import { existsSync, rmSync } from 'node:fs';
import path from 'node:path';
import { parseDocument, type YAMLSeq } from 'yaml';
import { z } from 'zod';
import { formatFault } from '../content/fault';
import { readFileIfExists, writeFileAtomically } from '../content/files';
import { getCreditsFile, getPhotoDirectory, readCredits, type PhotoCredit } from '../content/photoCredits';
import { readYamlFile, type ParseResult } from '../content/readYamlFile';

const EXCLUSIONS_FILE = 'photos/exclusions.yaml';
/** A file that holds only comments parses as `null`. */
const exclusionsSchema = z.array(z.strictObject({ photoId: z.int(), reason: z.string().min(1) })).nullable();

function throwIfFaulty<Value>({ value, faults }: ParseResult<Value>): Value | null {
  if (faults.length > 0) {
    throw new Error(faults.map(formatFault).join('\n'));
  }
  return value;
}

export function loadExcludedIds(sourceDirectory: string): Set<number> {
  const exclusions = existsSync(path.join(sourceDirectory, EXCLUSIONS_FILE))
    ? throwIfFaulty(readYamlFile(sourceDirectory, EXCLUSIONS_FILE, exclusionsSchema))
    : null;
  return new Set(exclusions?.map(({ photoId }) => photoId));
}

export function loadCredits(sourceDirectory: string, speciesId: string): PhotoCredit[] {
  return throwIfFaulty(readCredits(sourceDirectory, speciesId)) ?? [];
}

/** Edits the YAML document in place, which preserves a maintainer's comments. */
function editCredits(sourceDirectory: string, speciesId: string, edit: (credits: YAMLSeq) => void): void {
  const creditsPath = path.join(sourceDirectory, getCreditsFile(speciesId));
  const document = parseDocument<YAMLSeq>(readFileIfExists(creditsPath)?.toString() ?? '[]');
  const credits = document.contents as YAMLSeq;
  credits.flow = false;
  edit(credits);
  writeFileAtomically(creditsPath, document.toString({ singleQuote: true, lineWidth: 0 }));
}

/** Writes the credit last. After an interruption, the next run downloads the uncredited file again. */
export function addPhoto(sourceDirectory: string, speciesId: string, credit: PhotoCredit, image: Buffer): void {
  writeFileAtomically(path.join(sourceDirectory, getPhotoDirectory(speciesId), credit.file), image);
  editCredits(sourceDirectory, speciesId, credits => credits.add(credit));
}

export function removeExcludedPhotos(sourceDirectory: string, speciesId: string, excludedIds: Set<number>): void {
  // Descending order keeps the remaining indexes valid.
  for (const [index, { file, iNaturalist }] of [...loadCredits(sourceDirectory, speciesId).entries()].reverse()) {
    if (iNaturalist && excludedIds.has(iNaturalist.photoId)) {
      rmSync(path.join(sourceDirectory, getPhotoDirectory(speciesId), path.basename(file)), { force: true });
      editCredits(sourceDirectory, speciesId, credits => credits.delete(index));
    }
  }
}
