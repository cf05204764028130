import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const PLATFORMS = ['android', 'ios'] as const;
export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

/** Runs a script of the react-native package and returns its stdout. Throws on a non-zero exit code. */
export function runReactNative(scriptPath: string, scriptArguments: string[]): string {
  const absoluteScriptPath = path.join(PROJECT_DIRECTORY, 'node_modules/react-native', scriptPath);
  return execFileSync(process.execPath, [absoluteScriptPath, ...scriptArguments], {
    cwd: PROJECT_DIRECTORY,
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}
