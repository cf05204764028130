import path from 'node:path';
import { z } from 'zod';
import type { Account } from '../content/accountSchema';
import { formatFault } from '../content/fault';
import { writeFileAtomically } from '../content/files';
import { loadSpecies } from '../content/loadSpecies';
import { createContactSheet } from './contactSheet';
import { createHttpGet, type RequestPolicy } from './httpClient';
import { importSpeciesPhotos } from './importSpeciesPhotos';
import { createINaturalistApi } from './iNaturalistApi';
import { loadCredits, loadExcludedIds } from './photoStore';
import { UnresolvedTaxonError } from './resolveTaxon';

/** After this many species fail in a row, the service is taken to be unavailable. */
const MAX_CONSECUTIVE_FAILURE_COUNT = 3;

export interface ImportOptions {
  /** The API's root without a trailing slash, ending in `/v1`. */
  baseUrl: string;
  sourceDirectory: string;
  /** Receives the response cache and the contact sheet. */
  workDirectory: string;
  /** An empty list selects every species. */
  speciesIds: string[];
  /** Includes the photographs that a species already has. */
  maxPhotoCount: number;
  requestPolicy: RequestPolicy;
  log: (message: string) => void;
}

export interface ImportResult {
  failedSpeciesIds: string[];
  contactSheetPath: string;
}

/** Throws on any invalid local input, so that it is reported before the first request. */
function loadAccounts({ sourceDirectory, speciesIds }: ImportOptions): Map<string, Account> {
  const { accounts, faults } = loadSpecies(sourceDirectory, z.unknown());
  const messages = [
    ...faults.map(formatFault),
    ...speciesIds.filter(speciesId => !accounts.has(speciesId)).map(speciesId => `"${speciesId}" is not a species ID`),
  ];
  if (messages.length > 0) {
    throw new Error(messages.join('\n'));
  }
  accounts.forEach((_, speciesId) => loadCredits(sourceDirectory, speciesId));
  return accounts;
}

/** Adds openly licensed iNaturalist photographs to `<sourceDirectory>/photos/`. A repeated call resumes. */
export async function importPhotos(options: ImportOptions): Promise<ImportResult> {
  const { baseUrl, sourceDirectory, workDirectory, speciesIds, maxPhotoCount, requestPolicy } = options;
  const accounts = loadAccounts(options);
  const httpGet = createHttpGet(requestPolicy);
  const api = createINaturalistApi(baseUrl, httpGet, path.join(workDirectory, 'cache'));
  const context = { api, httpGet, sourceDirectory, maxPhotoCount, excludedIds: loadExcludedIds(sourceDirectory) };
  const selection = [...accounts].filter(([speciesId]) => speciesIds.length === 0 || speciesIds.includes(speciesId));
  const failedSpeciesIds: string[] = [];
  let consecutiveFailureCount = 0;

  for (const [index, [speciesId, account]] of selection.entries()) {
    const log = (message: string): void => options.log(`[${index + 1}/${selection.length}] ${speciesId}: ${message}`);
    try {
      await importSpeciesPhotos(speciesId, account, { ...context, log });
      consecutiveFailureCount = 0;
    } catch (error) {
      log(`failed: ${(error as Error).message}`);
      failedSpeciesIds.push(speciesId);
      consecutiveFailureCount = error instanceof UnresolvedTaxonError ? 0 : consecutiveFailureCount + 1;
    }
    if (consecutiveFailureCount === MAX_CONSECUTIVE_FAILURE_COUNT) {
      options.log(`Stopped after ${consecutiveFailureCount} consecutive failures. Run the command again to resume.`);
      break;
    }
  }

  const contactSheetPath = path.join(workDirectory, 'contact-sheet.html');
  writeFileAtomically(contactSheetPath, createContactSheet(sourceDirectory, accounts));
  return { failedSpeciesIds, contactSheetPath };
}
