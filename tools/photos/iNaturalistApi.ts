import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { computeHash } from '../content/computeHash';
import { writeFileAtomically } from '../content/files';
import type { HttpGet } from './httpClient';

/** Long enough to resume and review a run, and short enough that a changed license is noticed. */
const CACHE_LIFETIME_MS = 24 * 60 * 60 * 1000;
const REGION_BOUNDS = { swlat: '-35', swlng: '10', nelat: '-15', nelng: '41' };
const OBSERVATION_FILTER = {
  quality_grade: 'research',
  photos: 'true',
  photo_license: 'cc0,cc-by,cc-by-sa',
  // Drops records annotated "Alive or Dead" (17) = "Dead" (19), and keeps those without the annotation.
  term_id_or_unknown: '17',
  without_term_value_id: '19',
  order_by: 'votes',
  order: 'desc',
  per_page: '50',
};

const photoSchema = z.object({
  id: z.int(),
  license_code: z.string().nullish(),
  attribution: z.string().nullish(),
  attribution_name: z.string().nullish(),
  url: z.string().nullish(),
  native_page_url: z.string().nullish(),
  original_dimensions: z.object({ width: z.number().nullish(), height: z.number().nullish() }).nullish(),
  flags: z.array(z.object({ resolved: z.boolean().nullish() })).nullish(),
  hidden: z.boolean().nullish(),
});
const taxonSchema = z.object({
  id: z.int(),
  name: z.string(),
  rank: z.string(),
  is_active: z.boolean(),
  iconic_taxon_name: z.string().nullish(),
  current_synonymous_taxon_ids: z.array(z.int()).nullish(),
  names: z.array(z.object({ name: z.string(), locale: z.string().nullish() })).nullish(),
  taxon_photos: z.array(z.object({ photo: photoSchema })).nullish(),
});
const observationSchema = z.object({
  user: z.object({ name: z.string().nullish(), login: z.string().nullish() }).nullish(),
  photos: z.array(photoSchema),
});

export type ApiPhoto = z.infer<typeof photoSchema>;
export type Taxon = z.infer<typeof taxonSchema>;
export type Observation = z.infer<typeof observationSchema>;

export interface INaturalistApi {
  /** The results lack `taxon_photos`, and are sorted by observation count, not relevance. */
  searchTaxa(name: string): Promise<Taxon[]>;
  getTaxon(taxonId: number): Promise<Taxon | null>;
  listObservations(taxonId: number, extent: 'region' | 'world'): Promise<Observation[]>;
}

function readCachedBody(cachePath: string): Buffer | null {
  const stats = statSync(cachePath, { throwIfNoEntry: false });
  return stats && Date.now() - stats.mtimeMs < CACHE_LIFETIME_MS ? readFileSync(cachePath) : null;
}

export function createINaturalistApi(baseUrl: string, httpGet: HttpGet, cacheDirectory: string): INaturalistApi {
  async function getResults<Result>(resource: string, resultSchema: z.ZodType<Result>): Promise<Result[]> {
    const url = `${baseUrl}/${resource}`;
    const cachePath = path.join(cacheDirectory, `${computeHash(url)}.json`);
    const cachedBody = readCachedBody(cachePath);
    const body = cachedBody ?? (await httpGet(url)).body;
    const envelope = z.object({ results: z.array(resultSchema) }).safeParse(JSON.parse(body.toString()));
    if (!envelope.success) {
      throw new Error(`GET ${url} returned an unexpected body: ${z.prettifyError(envelope.error)}`);
    }
    if (!cachedBody) {
      writeFileAtomically(cachePath, body);
    }
    return envelope.data.results;
  }

  return {
    searchTaxa(name) {
      const query = new URLSearchParams({ q: name, is_active: 'any', all_names: 'true', per_page: '30' });
      return getResults(`taxa?${query}`, taxonSchema);
    },
    async getTaxon(taxonId) {
      const taxa = await getResults(`taxa/${taxonId}`, taxonSchema);
      return taxa.find(({ id }) => id === taxonId) ?? null;
    },
    listObservations(taxonId, extent) {
      const bounds = extent === 'region' ? REGION_BOUNDS : {};
      const query = new URLSearchParams({ taxon_id: String(taxonId), ...OBSERVATION_FILTER, ...bounds });
      return getResults(`observations?${query}`, observationSchema);
    },
  };
}
