import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { WebSocketServer } from 'ws';

const PLAIN_FEED = {
  subscribe: 'watch {ticker}',
  unsubscribe: 'drop {ticker}',
  trades: { ticker: 'ticker', price: 'price', size: 'size', time: 't' },
};

/** A trade feed on loopback. `feedFile`, written into `folder`, is the value for FEED_FILE. */
export async function startTradeFeed(folder: string, description: object = PLAIN_FEED) {
  const server = new WebSocketServer({ port: 0, host: '127.0.0.1' });
  await once(server, 'listening');
  const feedFile = join(folder, 'feed.json');
  const url = `ws://127.0.0.1:${(server.address() as AddressInfo).port}/?key=SECRET`;
  writeFileSync(feedFile, JSON.stringify({ url, ...description }));

  const feed = {
    feedFile,
    connections: 0,
    /** All that the backend has sent, such as "watch IBM". */
    received: [] as string[],
    /** With the default description a trade is `{ticker, price, size, t}`. */
    send(message: unknown) {
      for (const client of server.clients) client.send(typeof message === 'string' ? message : JSON.stringify(message));
    },
    dropConnections() {
      for (const client of server.clients) client.terminate();
    },
    close() {
      feed.dropConnections();
      return new Promise((resolve) => server.close(resolve));
    },
  };
  server.on('connection', (client) => {
    feed.connections++;
    client.on('message', (data) => feed.received.push(String(data)));
  });
  return feed;
}
