import type { CandleColumns } from '../contract/index.ts';

/** Keeps distances finite on prices that never move. */
const SMALLEST_RANGE = 0.0005;

/** The mean true range in log terms, weighted so that a candle `halfLife` candles old counts half. */
export function averageRange({ h, l, c }: CandleColumns, halfLife = 60): number {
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
