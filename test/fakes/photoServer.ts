import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import sharp from 'sharp';
import type { ImportOptions } from '../../tools/photos/importPhotos';
import type { ApiPhoto, Taxon } from '../../tools/photos/iNaturalistApi';

/** Each field overrides that of a usable CC BY photo by Thandi Nkosi. */
type FakePhoto = Partial<ApiPhoto> & { id: number };

/** Each field overrides that of an active reptile species. */
export interface FakeTaxon extends Partial<Omit<Taxon, 'taxon_photos'>> {
  id: number;
  name: string;
  curatedPhotos?: FakePhoto[];
  observations?: { photos: FakePhoto[]; user?: { name: string | null; login: string }; isOutsideRegion?: boolean }[];
}

type Reply = { status?: number; headers?: Record<string, string>; body?: Buffer | string } | 'no response';

export interface PhotoServer {
  baseUrl: string;
  /** The path and query of each request received. */
  requests: string[];
  /** Answers the next `count` requests whose path and query contain `text` with `reply`. */
  overrideReply(text: string, reply: Reply, count?: number): void;
  close(): Promise<void>;
}

/** Returns a JPEG that is stored in landscape, displays in portrait, and has a GPS position. */
export function createCameraJpeg(width = 1024, height = 768): Promise<Buffer> {
  return sharp({ create: { width, height, channels: 3, background: 'olive' } })
    .withExif({ IFD3: { GPSLatitudeRef: 'S', GPSLatitude: '33/1 55/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
}

function formatPhoto(photo: FakePhoto, origin: string): ApiPhoto {
  return {
    license_code: 'cc-by',
    attribution: '(c) Thandi Nkosi, some rights reserved (CC BY)',
    url: `${origin}/photos/${photo.id}/square.jpg`,
    original_dimensions: { width: 2048, height: 1536 },
    flags: [],
    ...photo,
  };
}

function formatTaxon({ curatedPhotos: _photos, observations: _observations, ...fields }: FakeTaxon): Taxon {
  return {
    rank: 'species',
    is_active: true,
    iconic_taxon_name: 'Reptilia',
    current_synonymous_taxon_ids: null,
    ...fields,
  };
}

function findResults(taxa: FakeTaxon[], { origin, pathname, searchParams }: URL): object[] {
  if (pathname === '/v1/taxa') {
    const query = searchParams.get('q')?.toLowerCase() ?? '';
    return taxa
      .filter(taxon => [taxon, ...(taxon.names ?? [])].some(({ name }) => name.toLowerCase().includes(query)))
      .map(formatTaxon);
  }
  if (pathname === '/v1/observations') {
    return (taxa.find(({ id }) => String(id) === searchParams.get('taxon_id'))?.observations ?? [])
      .filter(({ isOutsideRegion }) => !isOutsideRegion || !searchParams.has('swlat'))
      .map(({ photos, user }) => ({ user, photos: photos.map(photo => formatPhoto(photo, origin)) }));
  }
  return taxa
    .filter(({ id }) => pathname === `/v1/taxa/${id}`)
    .map(taxon => ({
      ...formatTaxon(taxon),
      taxon_photos: (taxon.curatedPhotos ?? []).map(photo => ({
        photo: formatPhoto({ attribution_name: 'Thandi Nkosi', ...photo }, origin),
      })),
    }));
}

function sendReply(response: ServerResponse, reply: Reply): void {
  if (reply !== 'no response') {
    response.writeHead(reply.status ?? 200, reply.headers).end(reply.body);
  }
}

/** Serves the parts of the iNaturalist API that the photo import uses, on a free port of 127.0.0.1. */
export async function startPhotoServer(taxa: FakeTaxon[]): Promise<PhotoServer> {
  const jpeg = await createCameraJpeg();
  const requests: string[] = [];
  const overrides: { text: string; reply: Reply; count: number }[] = [];

  const server = createServer(({ url: target = '', headers }, response) => {
    requests.push(target);
    const url = new URL(target, `http://${headers.host}`);
    const override = overrides.find(({ text, count }) => count > 0 && target.includes(text));
    if (override) {
      override.count--;
      sendReply(response, override.reply);
    } else if (url.pathname.startsWith('/v1/')) {
      sendReply(response, { body: JSON.stringify({ results: findResults(taxa, url) }) });
    } else {
      const isPhoto = /^\/photos\/\d+\/large\.jpg$/.test(url.pathname);
      sendReply(response, isPhoto ? { headers: { 'content-type': 'image/jpeg' }, body: jpeg } : { status: 404 });
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    baseUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`,
    requests,
    overrideReply: (text, reply, count = Infinity) => overrides.push({ text, reply, count }),
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}

/** Returns options that import every species from `server`, without delays or output. */
export function createImportOptions(server: PhotoServer, sourceDirectory: string): ImportOptions {
  return {
    baseUrl: server.baseUrl,
    sourceDirectory,
    workDirectory: path.join(sourceDirectory, '../photo-import'),
    speciesIds: [],
    maxPhotoCount: 4,
    requestPolicy: { intervalMs: 0, timeoutMs: 30_000, maxAttemptCount: 2, retryDelayMs: 0, sleep: async () => {} },
    log: () => {},
  };
}
