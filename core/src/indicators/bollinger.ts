import { blankUntil } from './averages.ts';

/** The mean close, plus and minus a multiple of the population standard deviation. */
export function bollinger(closes: ArrayLike<number>, period: number, deviations: number) {
  const length = closes.length;
  const upper = blankUntil(length, period - 1);
  const middle = blankUntil(length, period - 1);
  const lower = blankUntil(length, period - 1);
  // Rolling sums of squares lose digits once price has moved far, so each block restarts them about its own price.
  for (let block = period - 1; block < length; block += period) {
    const origin = closes[block];
    let sum = 0;
    let squares = 0;
    for (let i = block - period + 1; i < block; i++) {
      const offset = closes[i] - origin;
      sum += offset;
      squares += offset * offset;
    }
    for (let i = block, end = Math.min(block + period, length); i < end; i++) {
      const entering = closes[i] - origin;
      sum += entering;
      squares += entering * entering;
      const mean = sum / period;
      const variance = squares / period - mean * mean;
      const width = variance > 0 ? deviations * Math.sqrt(variance) : 0;
      middle[i] = origin + mean;
      upper[i] = origin + mean + width;
      lower[i] = origin + mean - width;
      const leaving = closes[i - period + 1] - origin;
      sum -= leaving;
      squares -= leaving * leaving;
    }
  }
  return { upper, middle, lower };
}
