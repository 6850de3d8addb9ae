import { test as base, expect } from '@playwright/test';
import { startStandInModel } from '../../backend/tests/analyst/stand-in-model.ts';
import { appOn } from './app.ts';
import { startBackend } from './backend.ts';
import { fingersOn } from './fingers.ts';

/** The browser's own report of a request that a test made fail. */
const NETWORK_FAULT = /^(Failed to load resource|WebSocket connection to)/;

/** Every test also fails on a console error, or on any request that is not to its backend. */
export const test = base.extend({
  analyst: ['built-in', { option: true }],
  breaksNetwork: [false, { option: true }],

  model: async ({}, provide) => {
    const model = await startStandInModel();
    await provide(model);
    await model.close();
  },

  backend: async ({ analyst, model }, provide) => {
    const backend = await startBackend(analyst === 'model' ? { MODEL_URL: model.url, MODEL_NAME: 'test-model' } : {});
    await provide(backend);
    await backend.remove();
  },

  app: async ({ page, context, backend, breaksNetwork }, provide) => {
    const errors = [];
    const hosts = new Set();
    context.on('weberror', (error) => errors.push(error.error().stack));
    context.on('console', (message) => {
      if (message.type() === 'error' && !(breaksNetwork && NETWORK_FAULT.test(message.text())))
        errors.push(message.text());
    });
    context.on('request', (request) => hosts.add(new URL(request.url()).host));
    page.on('websocket', (socket) => hosts.add(new URL(socket.url()).host));

    await provide(appOn(page, backend.url));
    await context.close();
    expect(errors).toEqual([]);
    expect([...hosts].filter(Boolean)).toEqual([new URL(backend.url).host]);
  },

  fingers: async ({ page }, provide) => provide(await fingersOn(page)),
});

/** A promise for a scripted reply to wait on, and the function that lets it go on. */
export function gate() {
  let open;
  const opened = new Promise((resolve) => (open = resolve));
  return { opened, open };
}

export { expect };
