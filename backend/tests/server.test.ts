import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { promisify } from 'node:util';
import { describe, expect, onTestFinished, test } from 'vitest';
import { WebSocket } from 'ws';
import { readSettings } from '../src/settings.ts';
import { startBackend, tempFolder } from './market/harness.ts';

const CLI = ['--import', 'tsx', 'backend/src/cli.ts'];

describe('other websites', () => {
  test.each([
    ['the app itself', 200, { origin: 'http://localhost:8787', 'sec-fetch-site': 'same-origin' }],
    ['a phone on the network', 200, { host: '192.0.2.7:8787' }],
    ['an allowed name', 200, { host: 'charts.example', origin: 'https://charts.example' }],
    ["another site's script", 403, { origin: 'https://other.example' }],
    ['a page on another port', 403, { origin: 'http://localhost:3000' }],
    ['a sandboxed page', 403, { origin: 'null' }],
    ["another site's image or link", 403, { 'sec-fetch-site': 'cross-site', 'sec-fetch-dest': 'document' }],
    ['a name pointed at this address', 403, { host: 'other.example:8787', origin: 'http://other.example:8787' }],
  ])('%s gets %i', async (_, status, headers) => {
    const { app } = await startBackend({ ALLOWED_ORIGINS: 'https://charts.example' });
    const reply = await app.inject({ url: '/candles?ticker=IBM', headers: { host: 'localhost:8787', ...headers } });
    expect(reply.statusCode).toBe(status);
  });

  test('cannot open the stream', async () => {
    const { origin } = await startBackend();
    const socket = new WebSocket(`${origin}/stream?ticker=DEMO`, { origin: 'https://other.example' });
    await expect(once(socket, 'open')).rejects.toThrow('403');
  });
});

test.each([
  ['PORT', 'eighty'],
  ['MODEL_URL', 'ftp://SECRET'],
  ['CANDLES_URL', 'https://prices.example/?key=SECRET'],
  ['CANDLES_HEADERS', 'Bearer SECRET'],
  ['FEED_FILE', '/no/such/SECRET'],
])('a bad %s is named in one line, without its value', (name, value) => {
  expect(() => readSettings({ [name]: value })).toThrow(new RegExp(`^${name}: (?!.*SECRET).+$`));
});

describe('the command', () => {
  test('stops on a bad setting with one line', async () => {
    const run = promisify(execFile)(process.execPath, [...CLI, 'serve'], { env: { PORT: '99999' } });
    await expect(run).rejects.toMatchObject({ code: 1, stderr: 'PORT: must be a whole number from 0 to 65535\n' });
  });

  test('listens on loopback, and ends its streams cleanly on SIGTERM', async () => {
    const server = spawn(process.execPath, CLI, { env: { PORT: '0', DATA_DIR: tempFolder() } });
    onTestFinished(() => void server.kill('SIGKILL'));
    const [address] = /localhost:\d+/.exec(await once(server.stdout, 'data'));
    const socket = new WebSocket(`ws://${address}/stream?ticker=DEMO`);
    await once(socket, 'message');
    server.kill('SIGTERM');
    const [[closeCode], [exitCode]] = await Promise.all([once(socket, 'close'), once(server, 'exit')]);
    expect([closeCode, exitCode]).toEqual([1001, 0]);
  });
});
