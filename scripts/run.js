import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

/** Runs a command to its end, and exits if it fails. Its output goes to stderr, leaving stdout to the caller. */
export function run(command, args, options) {
  const { status } = spawnSync(command, args, { stdio: ['ignore', 2, 2], ...options });
  if (status !== 0) process.exit(status ?? 1);
}

/** The arguments that spawn Expo's command line, set to need none of Expo's own services. */
export function expo(args, env = {}) {
  const cwd = `${ROOT}frontend/`;
  const settings = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env };
  return [process.execPath, [createRequire(cwd).resolve('expo/bin/cli'), ...args], { cwd, env: settings }];
}
