import { multiple } from '@chart-analyzer/core/candles';
import type { Bar } from '@chart-analyzer/core/contract';

// A price basis is the scale of a history. Splits change it, and so do sources that adjust for dividends.

/** Smaller changes of basis come from dividends, which leave the number of shares alone. */
export const SMALLEST_SPLIT = 1.15;

/** The candle with its prices multiplied by `factor`. */
export function rescale(bar: Bar, factor: number): Bar {
  if (factor === 1) return bar;
  const scaled = (price: number) => +(price * factor).toPrecision(8);
  const v = multiple(factor) < SMALLEST_SPLIT ? bar.v : Math.round(bar.v / factor);
  return { t: bar.t, o: scaled(bar.o), h: scaled(bar.h), l: scaled(bar.l), c: scaled(bar.c), v };
}
