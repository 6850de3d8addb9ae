// Runs the backend on the local network beside Expo's development server, whose QR code opens the app in Expo Go.
import { spawn } from 'node:child_process';
import { existsSync } from 'node:fs';
import { createRequire } from 'node:module';
import { EXPO_SETTINGS, ROOT } from './run.js';

process.chdir(ROOT);
if (existsSync('.env')) process.loadEnvFile();
const start = (args, env, options) => spawn(process.execPath, args, { env: { ...process.env, ...env }, ...options });

const expoCli = createRequire(`${ROOT}frontend/`).resolve('expo/bin/cli');
const children = [
  start(['backend/dist/cli.js', 'serve'], { HOST: '0.0.0.0' }, { stdio: ['ignore', 'inherit', 'inherit'] }),
  start(
    [expoCli, 'start', '--go'],
    { ...EXPO_SETTINGS, BACKEND_PORT: process.env.PORT || '8787' },
    { cwd: 'frontend', stdio: 'inherit' },
  ),
];

const stopAll = () => children.forEach((child) => child.kill());
process.on('SIGTERM', stopAll);
for (const child of children) {
  child.on('exit', (code) => {
    process.exitCode ||= code ?? 0;
    stopAll();
  });
}
