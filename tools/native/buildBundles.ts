// Builds the release bundle of each platform and edition with the options of the native builds, then checks it.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import sumBy from 'lodash/sumBy';
import type { EditionName } from '../../src/species/edition';
import type { Photo, Species } from '../../src/species/schema';
import { type Bundle, findBundleErrors } from './findBundleErrors';
import { PLATFORMS, PROJECT_DIRECTORY, runReactNative } from './runReactNative';

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'out/bundles');
const EDITIONS: { editionName: EditionName; entryFile: string }[] = [
  { editionName: 'full', entryFile: 'index.js' },
  { editionName: 'reduced', entryFile: 'index.reduced.js' },
];
const HERMESC_PATHS_BY_HOST: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function compileBytecode(sourcePath: string, bytecodePath: string): void {
  const hostPath = HERMESC_PATHS_BY_HOST[process.platform];
  if (hostPath === undefined) {
    throw new Error(`hermes-compiler has no binary for process.platform (${process.platform})`);
  }
  const hermescPath = path.join(PROJECT_DIRECTORY, 'node_modules/hermes-compiler/hermesc', hostPath);
  const hermescArguments = ['-w', '-emit-binary', '-O', '-output-source-map', '-out', bytecodePath, sourcePath];
  execFileSync(hermescPath, hermescArguments, { stdio: 'inherit' });
}

function buildBundle(platform: string, entryFile: string, directory: string): Omit<Bundle, 'editionName'> {
  const sourcePath = path.join(directory, 'main.js');
  const bytecodePath = path.join(directory, 'main.hbc');
  const assetDirectory = path.join(directory, 'assets');
  mkdirSync(assetDirectory, { recursive: true });

  const options = { platform, dev: false, minify: false, 'entry-file': entryFile };
  const outputOptions = { 'bundle-output': sourcePath, 'assets-dest': assetDirectory };
  const flags = Object.entries({ ...options, ...outputOptions }).map(([name, value]) => `--${name}=${value}`);
  runReactNative('cli.js', ['bundle', ...flags]);
  compileBytecode(sourcePath, bytecodePath);

  const assetPaths = readdirSync(assetDirectory, { recursive: true, encoding: 'utf8' })
    .map(relativePath => path.join(assetDirectory, relativePath))
    .filter(assetPath => statSync(assetPath).isFile());
  return { bytecodeBytes: statSync(bytecodePath).size, assetPaths };
}

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

function readContentJson<Content>(fileName: string): Content {
  return JSON.parse(readFileSync(path.join(PROJECT_DIRECTORY, 'assets/content', fileName), 'utf8'));
}

function buildAndCheckBundles(): void {
  const catalog = {
    species: readContentJson<Species[]>('species.json'),
    photos: readContentJson<Photo[]>('photos.json'),
  };
  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });

  for (const platform of PLATFORMS) {
    for (const { editionName, entryFile } of EDITIONS) {
      const name = `${platform}-${editionName}`;
      const bundle = { editionName, ...buildBundle(platform, entryFile, path.join(OUTPUT_DIRECTORY, name)) };
      const assetBytes = sumBy(bundle.assetPaths, assetPath => statSync(assetPath).size);
      console.log(`${name}: bytecode ${formatMegabytes(bundle.bytecodeBytes)}, assets ${formatMegabytes(assetBytes)}`);

      for (const error of findBundleErrors(bundle, catalog)) {
        console.error(`${name}: ${error}`);
        process.exitCode = 1;
      }
    }
  }
}

buildAndCheckBundles();
