// Checks that every dependency with native code autolinks on both platforms, and that codegen accepts its specs.
import { readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { dependencies } from '../../package.json';
import { PLATFORMS, PROJECT_DIRECTORY, runReactNative } from './runReactNative';

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'out/codegen');

interface CliConfig {
  dependencies: Partial<Record<string, { platforms: Record<(typeof PLATFORMS)[number], object | null> }>>;
}

function getPackageDirectory(packageName: string): string {
  return path.join(PROJECT_DIRECTORY, 'node_modules', packageName);
}

function hasNativeCode(packageName: string): boolean {
  const fileNames = readdirSync(getPackageDirectory(packageName));
  return packageName !== 'react-native' && fileNames.some(name => name === 'android' || name.endsWith('.podspec'));
}

function findAutolinkingErrors(packageNames: string[]): string[] {
  const config: CliConfig = JSON.parse(runReactNative('cli.js', ['config']));
  return PLATFORMS.flatMap(platform =>
    packageNames
      .filter(packageName => !config.dependencies[packageName]?.platforms[platform])
      .map(packageName => `${packageName} does not autolink on ${platform}`),
  );
}

function findCodegenErrors(packageNames: string[]): string[] {
  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  const specNames = packageNames.flatMap(packageName => {
    const manifest = JSON.parse(readFileSync(path.join(getPackageDirectory(packageName), 'package.json'), 'utf8'));
    return manifest.codegenConfig?.name ?? [];
  });
  return PLATFORMS.flatMap(platform => {
    const platformDirectory = path.join(OUTPUT_DIRECTORY, platform);
    const codegenArguments = ['-p', PROJECT_DIRECTORY, '-t', platform, '-o', platformDirectory, '--forceOutputPath'];
    runReactNative('scripts/generate-codegen-artifacts.js', codegenArguments);
    const outputPaths = readdirSync(platformDirectory, { recursive: true, encoding: 'utf8' });
    return specNames
      .filter(specName => !outputPaths.some(outputPath => outputPath.includes(specName)))
      .map(specName => `Codegen wrote no ${platform} file for ${specName}`);
  });
}

const nativePackageNames = Object.keys(dependencies).filter(hasNativeCode);
const errors = [...findAutolinkingErrors(nativePackageNames), ...findCodegenErrors(nativePackageNames)];
if (errors.length > 0) {
  throw new Error(errors.join('\n'));
}
console.log(
  `${nativePackageNames.length} native dependencies autolink and pass codegen on ${PLATFORMS.join(' and ')}.`,
);
