// Runs the backend on the local network beside Expo's development server, whose QR code opens the app in Expo Go.
import { spawn } from 'node:child_process';
import { existsSync } from 'node:fs';
import { expo, ROOT } from './run.js';

process.chdir(ROOT);
if (existsSync('.env')) process.loadEnvFile();

const [node, expoArgs, expoOptions] = expo(['start', '--go'], { BACKEND_PORT: process.env.PORT || '8787' });
const children = [
  spawn(node, ['backend/dist/cli.js', 'serve'], { env: { ...process.env, HOST: '0.0.0.0' }, stdio: ['ignore', 1, 2] }),
  spawn(node, expoArgs, { ...expoOptions, stdio: 'inherit' }),
];

const stopAll = () => children.forEach((child) => child.kill());
process.on('SIGTERM', stopAll);
for (const child of children) {
  child.on('exit', (code) => {
    process.exitCode ||= code ?? 0;
    stopAll();
  });
}
