import type { CandleColumns, Snapshot } from '../contract/index.ts';
import { formatPeriod, formatWhen } from '../format/index.ts';
import { findSwings, type Swing } from './swings.ts';
import { averageRange } from './volatility.ts';

/** A snapshot with the measures that every part of the reading starts from. */
export interface Chart extends Snapshot, CandleColumns {
  /** The index of the newest candle. */
  last: number;
  close: number;
  /** An average candle's height as a share of price: the yardstick for "near" and "far". */
  unit: number;
  swings: Swing[];
  /** "Jan 6, 2025" and "on Jan 6, 2025" for the candle at an index. */
  date(index: number): string;
  when(index: number): string;
}

export function openChart(snapshot: Snapshot): Chart {
  const { candles, interval } = snapshot;
  const last = candles.t.length - 1;
  const unit = averageRange(candles);
  return {
    ...snapshot,
    ...candles,
    last,
    close: candles.c[last],
    unit,
    swings: findSwings(candles, unit),
    date: (index) => formatPeriod(candles.t[index], interval),
    when: (index) => formatWhen(candles.t[index], interval),
  };
}

/** How far `price` lies above `base`, in average candles. */
export function candlesAbove({ unit }: Chart, price: number, base: number): number {
  return Math.log(price / base) / unit;
}
