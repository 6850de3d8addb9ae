import type { CandleColumns } from '../contract/index.ts';

/** A turning point: side 1 is a peak and -1 a trough. */
export interface Swing {
  side: 1 | -1;
  index: number;
  price: number;
}

/** How far price must come back, in average candles, for an extreme to count as a turn. */
const REVERSAL = 2;

/** Peaks and troughs in turn, oldest first. The first candle is never one, since what led to it is unknown. */
export function findSwings({ h, l }: CandleColumns, unit: number): Swing[] {
  const reversal = Math.exp(REVERSAL * unit);
  const swings: Swing[] = [];
  let peak = 0;
  let trough = 0;
  for (let i = 1; i < h.length; i++) {
    if (h[i] > h[peak]) peak = i;
    if (l[i] < l[trough]) trough = i;
    const lastSide = swings.at(-1)?.side;
    if (lastSide !== 1 && peak < i && l[i] * reversal <= h[peak]) {
      swings.push({ side: 1, index: peak, price: h[peak] });
      trough = i;
    } else if (lastSide !== -1 && trough < i && h[i] >= l[trough] * reversal) {
      swings.push({ side: -1, index: trough, price: l[trough] });
      peak = i;
    }
  }
  return swings.filter(({ index }) => index > 0);
}
