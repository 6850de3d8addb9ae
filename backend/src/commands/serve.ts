import type { AddressInfo } from 'node:net';
import { openAnalysts } from '../analyst/index.ts';
import { createServer } from '../api/server.ts';
import { openMarket } from '../market/index.ts';
import { Refusal } from '../refusal.ts';
import type { Settings } from '../settings.ts';

/** Time for open streams to say goodbye, after which a client that will not hang up is cut off. */
const SHUTDOWN_GRACE_MS = 3000;

function onStopRequest(stop: () => void): void {
  process.once('SIGINT', stop).once('SIGTERM', stop);
  if (!process.env.npm_lifecycle_event) return;
  // npm passes a signal only to the shell that it started, which may end without passing it on.
  const parent = process.ppid;
  const watch = setInterval(() => {
    if (process.ppid === parent) return;
    clearInterval(watch);
    stop();
  }, 200);
}

export async function runServer(settings: Settings, { offerModel }: { offerModel: boolean }): Promise<void> {
  const market = await openMarket(settings);
  const analysts = await openAnalysts(settings);
  const app = await createServer({ settings, market, analysts });

  await app.listen({ host: settings.HOST, port: settings.PORT }).catch(({ code }: NodeJS.ErrnoException) => {
    const portAtFault = code === 'EADDRINUSE' || code === 'EACCES';
    throw new Refusal(
      portAtFault ? `PORT: ${settings.PORT} is in use or not allowed` : 'HOST: is not an address of this machine',
    );
  });
  onStopRequest(() => {
    setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_GRACE_MS);
    void app.close().then(() => process.exit(0));
  });

  const { port } = app.server.address() as AddressInfo;
  const host = ['127.0.0.1', '0.0.0.0', '::'].includes(settings.HOST) ? 'localhost' : settings.HOST;
  console.log(`Chart Analyzer is running at http://${host.includes(':') ? `[${host}]` : host}:${port}`);
  console.log(`Analyst: ${analysts.status().name}`);
  if (offerModel) await analysts.offerLocalModel();
}
