import { aggregateBars, nextPeriodStart } from '@chart-analyzer/core/candles';
import {
  DEMO_TICKER,
  type Bar,
  type Exchange,
  type Interval,
  type Listing,
  type PriceSource,
  type PricesStatus,
} from '@chart-analyzer/core/contract';
import { Refusal } from '../refusal.ts';
import type { Settings } from '../settings.ts';
import { nextTradingDay } from './calendar.ts';
import { demoBars, demoListing } from './demo/demo.ts';
import { readFeedFile } from './live/feed-file.ts';
import { Feed } from './live/feed.ts';
import { LiveDays } from './live/live-days.ts';
import { Streams } from './live/streams.ts';
import { Logos } from './logos.ts';
import { CandlesUrl } from './sources/candles-url.ts';
import { SymbolsUrl } from './sources/symbols-url.ts';
import type { Store } from './store/store.ts';

interface Candles {
  bars: Bar[];
  source?: PriceSource;
  /** When the stored candles were written, if a refresh is due and has not succeeded. */
  staleSince?: number;
}

/** The one seam between the API and every source of market data. */
export class Market {
  readonly logos: Logos;
  readonly streams: Streams;
  private readonly liveDays: LiveDays;
  private readonly candlesUrl?: CandlesUrl;
  private readonly symbolsUrl?: SymbolsUrl;
  private readonly feed?: Feed;

  constructor(
    settings: Settings,
    private readonly store: Store,
    private readonly now: () => number,
  ) {
    const { CANDLES_URL, CANDLES_HEADERS, SYMBOLS_URL, SYMBOLS_HEADERS, FEED_FILE } = settings;
    if (CANDLES_URL) this.candlesUrl = new CandlesUrl(CANDLES_URL, CANDLES_HEADERS, store, now);
    if (SYMBOLS_URL) this.symbolsUrl = new SymbolsUrl(SYMBOLS_URL, SYMBOLS_HEADERS, store, now);
    if (FEED_FILE) this.feed = new Feed(readFeedFile(FEED_FILE));
    this.logos = new Logos(settings.DATA_DIR, settings.LOGO_URL, now);
    this.liveDays = new LiveDays(now);
    this.streams = new Streams(now, this.liveDays, this.feed);
  }

  status(): PricesStatus {
    const [sample, imported] = [this.store.countHistories('sample'), this.store.countHistories('import')];
    return { sample, imported, url: !!this.candlesUrl, feed: !!this.feed };
  }

  /** Those with prices first, then by ticker. */
  async listings(exchange?: Exchange): Promise<Omit<Listing, 'logoUrl'>[]> {
    await this.symbolsUrl?.refreshIfDue();
    const listings = this.store.listings(exchange);
    if (exchange === 'NYSE') return listings;
    const place = listings.findIndex(({ ticker, last }) => !last || ticker > DEMO_TICKER);
    return listings.toSpliced(place < 0 ? listings.length : place, 0, demoListing(this.now()));
  }

  async requireListed(ticker: string): Promise<void> {
    if (ticker === DEMO_TICKER || this.store.company(ticker)) return;
    await this.symbolsUrl?.refreshIfDue();
    if (!this.store.company(ticker)) throw new Refusal(`${ticker} is not a listed ticker`, 404);
  }

  /** The whole history, oldest first, with the forming candle. */
  async candles(ticker: string, interval: Interval): Promise<Candles> {
    await this.requireListed(ticker);
    if (ticker === DEMO_TICKER) return { bars: aggregateBars(demoBars(this.now()), interval), source: 'simulated' };
    const { history, stale } = (await this.candlesUrl?.history(ticker)) ?? { history: this.store.history(ticker) };
    const daily = this.liveDays.join(ticker, history);
    const bars = interval === '1D' ? daily : aggregateBars(daily, interval);
    const lastDay = daily.at(-1)?.t;
    if (lastDay && nextTradingDay(lastDay) < nextPeriodStart(lastDay, interval)) bars.at(-1)!.forming = true;
    return { bars, source: history?.source, staleSince: stale ? history?.writtenAt : undefined };
  }

  /** The candles from `fromT` on; none for an unknown ticker, or for a failed source with nothing stored. */
  async barsFrom(ticker: string, interval: Interval, fromT: number): Promise<Bar[]> {
    const { bars } = await this.candles(ticker, interval).catch(() => ({ bars: [] }));
    return bars.filter(({ t }) => t >= fromT);
  }

  /** Trades build on the newest candle, so that is loaded before a client starts to watch. */
  async prepareStream(ticker: string): Promise<void> {
    await this.requireListed(ticker);
    if (this.feed) await this.barsFrom(ticker, '1D', Infinity);
  }

  async close(): Promise<void> {
    this.feed?.close();
    await Promise.all([this.candlesUrl?.close(), this.symbolsUrl?.close(), this.logos.close()]);
    this.store.close();
  }
}
