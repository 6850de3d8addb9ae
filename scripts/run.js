import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

/** Expo then contacts none of its own servers. */
export const EXPO_SETTINGS = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Runs a fixed command line to its end, and exits if it fails. Its output goes to stderr, leaving stdout to the caller. */
export function run(command, { cwd = ROOT, env = {} } = {}) {
  const { status } = spawnSync(command, { cwd, env: { ...process.env, ...env }, shell: true, stdio: ['ignore', 2, 2] });
  if (status !== 0) process.exit(status ?? 1);
}
