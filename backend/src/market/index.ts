import { aggregateBars, nextPeriodStart } from '@chart-analyzer/core/candles';
import { DEMO_TICKER, type Bar, type Exchange, type Interval, type PriceSource } from '@chart-analyzer/core/contract';
import { Refusal } from '../refusal.ts';
import type { Settings } from '../settings.ts';
import { nextTradingDay } from './calendar.ts';
import { demoBars, demoListing } from './demo/demo.ts';
import { Streams } from './live/streams.ts';
import { openStore } from './store/open.ts';

export type Market = Awaited<ReturnType<typeof openMarket>>;

export async function openMarket(settings: Settings, now: () => number = Date.now) {
  const store = openStore(settings.DATA_DIR);
  async function requireListed(ticker: string) {
    if (ticker !== DEMO_TICKER && !store.company(ticker)) throw new Refusal(`Unknown ticker ${ticker}`, 404);
  }
  async function candles(ticker: string, interval: Interval): Promise<{ bars: Bar[]; source?: PriceSource }> {
    await requireListed(ticker);
    if (ticker === DEMO_TICKER) return { bars: aggregateBars(demoBars(now()), interval), source: 'simulated' };
    const history = store.history(ticker);
    if (!history) return { bars: [] };
    const bars = aggregateBars(history.bars, interval);
    const { t } = history.bars.at(-1)!;
    if (nextTradingDay(t) < nextPeriodStart(t, interval)) bars.at(-1)!.forming = true;
    return { bars, source: history.source };
  }
  return {
    requireListed,
    candles,
    streams: new Streams(now),
    async listings(exchange?: Exchange) {
      const rows = store
        .listings(exchange)
        .map(({ source, t, close, ...row }) => ({ ...row, last: source && { t, close, source } }));
      if (exchange !== 'NYSE')
        rows.splice(
          rows.findIndex((row) => !row.last || row.ticker > DEMO_TICKER),
          0,
          demoListing(now()),
        );
      return rows;
    },
    barsFrom: (ticker: string, interval: Interval, fromT: number): Promise<Bar[]> =>
      candles(ticker, interval).then(
        ({ bars }) => bars.filter(({ t }) => t >= fromT),
        () => [],
      ),
    status: () => ({
      sample: store.countHistories('sample'),
      imported: store.countHistories('import'),
      url: false,
      feed: false,
    }),
    close: () => store.close(),
  };
}
