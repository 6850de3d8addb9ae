import { blankUntil, type Series } from './averages.ts';

/** Relative Strength Index with Wilder's smoothing. Flat prices give 50. */
export function rsi(closes: ArrayLike<number>, period: number): Series {
  const length = closes.length;
  const result = blankUntil(length, period);
  const keep = (period - 1) / period;
  // RSI is the share of all movement that was upward, so neither running total needs dividing by the period.
  let gains = 0;
  let movement = 0;
  for (let i = 1; i < length; i++) {
    const change = closes[i] - closes[i - 1];
    const size = Math.abs(change);
    const decay = i > period ? keep : 1;
    gains = gains * decay + (change + size) / 2;
    movement = movement * decay + size;
    if (i >= period) result[i] = movement === 0 ? 50 : 100 * (gains / movement);
  }
  return result;
}
