import { ema, type Series } from './averages.ts';

/** Overwrites `from`, since allocating a series costs more than filling it. */
function subtract(from: Series, values: Series): Series {
  for (let i = 0; i < from.length; i++) from[i] -= values[i];
  return from;
}

/** The fast EMA less the slow one, that line's own EMA, and the gap between the two. */
export function macd(closes: ArrayLike<number>, fast: number, slow: number, signalPeriod: number) {
  const line = subtract(ema(closes, fast), ema(closes, slow));
  const signal = ema(line, signalPeriod, slow - 1);
  return { line, signal, histogram: subtract(line.slice(), signal) };
}
