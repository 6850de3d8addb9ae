import {
  CANDLE_HEADERS,
  candlesQuerySchema,
  symbolsQuerySchema,
  type Candle,
  type Listing,
} from '@chart-analyzer/core/contract';
import compress from '@fastify/compress';
import type { FastifyInstance } from 'fastify';
import type { Market } from '../market/index.ts';
import { checked } from '../refusal.ts';
import { addLogoRoute, logoUrls } from './logos.ts';
import { addStreamRoute } from './stream.ts';

export async function addMarketRoutes(app: FastifyInstance, market: Market): Promise<void> {
  await addStreamRoute(app, market);
  addLogoRoute(app, market);
  // Compression has a scope of its own, so that it cannot hold back the analysis stream.
  await app.register(async (routes) => {
    await routes.register(compress, { encodings: ['gzip'], zlibOptions: { level: 3 }, globalDecompression: false });

    routes.get('/symbols', async (request): Promise<Listing[]> => {
      const { exchange } = checked(symbolsQuerySchema, request.query, 'query');
      const listings = await market.listings(exchange);
      const logoUrlOf = logoUrls(request, market);
      return listings.map((listing) => ({ ...listing, logoUrl: logoUrlOf(listing.ticker) }));
    });

    routes.get('/candles', async (request, reply): Promise<Candle[]> => {
      const { ticker, interval, limit, before = Infinity } = checked(candlesQuerySchema, request.query, 'query');
      const { bars, source, staleSince } = await market.candles(ticker, interval);
      if (source) reply.header(CANDLE_HEADERS.source, source);
      if (staleSince) reply.header(CANDLE_HEADERS.staleSince, new Date(staleSince).toISOString());
      return bars
        .filter(({ t }) => t < before)
        .slice(-limit)
        .map((bar) => ({ ticker, interval, ...bar }));
    });
  });
}
