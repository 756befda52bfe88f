import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '../../..');

/** Returns a new directory that is deleted when the process exits. */
export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'rigfolio-'));
  process.on('exit', () => rmSync(directory, { recursive: true, force: true }));
  return directory;
}

/** Runs one of Expo's executables offline in `cwd` and returns its output. Throws on a non-zero exit code. */
export function runExpo(
  executable: 'cli' | 'autolinking',
  args: string[],
  cwd: string,
  env: Record<string, string> = {},
): string {
  const executablePath = path.join(PROJECT_ROOT, 'node_modules/expo/bin', executable);
  return execFileSync(process.execPath, [executablePath, ...args], {
    cwd,
    encoding: 'utf8',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', APP_VARIANT: '', ...env },
  });
}
