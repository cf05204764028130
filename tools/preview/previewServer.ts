import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { resolve } from 'node:path';
import sirv from 'sirv';

const PREVIEW_DIRECTORY = process.env.PREVIEW_DIRECTORY ?? 'out/preview';

export interface PreviewServer {
  origin: string;
  close(): void;
}

/** Makes the production build of the browser preview. */
export function buildPreview(): void {
  const viteArguments = ['build', '--config', 'dev/vite.config.mts', '--logLevel', 'error'];
  execFileSync('npx', ['vite', ...viteArguments, '--outDir', resolve(PREVIEW_DIRECTORY)], {
    stdio: 'inherit',
    env: { ...process.env, NODE_ENV: 'production' },
  });
}

/** Serves the output of `buildPreview` on a free loopback port. */
export async function startPreviewServer(): Promise<PreviewServer> {
  const server = createServer(sirv(PREVIEW_DIRECTORY, { maxAge: 3600 })).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return { origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, close: () => server.close() };
}
