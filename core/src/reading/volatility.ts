import type { CandleColumns, Interval, Snapshot } from '../contract/index.ts';

/** Keeps distances finite on prices that never move. */
const SMALLEST_RANGE = 0.0005;
const LARGEST_MOVE = 1.5;
/** The median stock's average range. Very calm and very wild charts both drift back towards it. */
const USUAL_RANGE: Record<Interval, number> = { '1D': 0.025, '1W': 0.06, '1M': 0.13 };
const OWN_HISTORY_WEIGHT = 0.93;

/** The mean true range in log terms, weighted so that a candle `halfLife` candles old counts half. */
export function averageRange({ h, l, c }: CandleColumns, halfLife: number): number {
  const decay = 0.5 ** (1 / halfLife);
  let sum = 0;
  let weight = 0;
  for (let i = 0; i < c.length; i++) {
    const before = c[i - 1] ?? c[i];
    sum = sum * decay + Math.log(Math.max(h[i], before) / Math.min(l[i], before));
    weight = weight * decay + 1;
  }
  return Math.max(sum / weight, SMALLEST_RANGE);
}

/** About one standard deviation of the log price over the horizon, which comes to two candles' ranges. */
export function typicalMove({ candles, interval }: Snapshot): number {
  const own = Math.sqrt(averageRange(candles, 4) * averageRange(candles, 120));
  const trust = (OWN_HISTORY_WEIGHT * candles.t.length) / (candles.t.length + 1);
  return Math.min(2 * own ** trust * USUAL_RANGE[interval] ** (1 - trust), LARGEST_MOVE);
}
