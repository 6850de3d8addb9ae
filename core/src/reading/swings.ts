import type { CandleColumns } from '../contract/index.ts';

/** 1 is up or a peak, -1 is down or a trough. Multiplying by it lets one rule serve both mirror images. */
export type Side = 1 | -1;
export const SIDES: readonly Side[] = [1, -1];

export interface Swing {
  side: Side;
  index: number;
  price: number;
}

/** The newest extreme counts as a turn once it has stood this many candles. */
const SETTLING_CANDLES = 2;

/** Peaks and troughs in turn, oldest first: the extremes from which price came back by `reversal` average candles. */
export function findSwings({ h, l }: CandleColumns, unit: number, reversal = 2): Swing[] {
  const ratio = Math.exp(reversal * unit);
  const swings: Swing[] = [];
  let peak: Swing = { side: 1, index: 0, price: h[0] };
  let trough: Swing = { side: -1, index: 0, price: l[0] };
  for (let index = 1; index < h.length; index++) {
    const lastSide = swings.at(-1)?.side;
    const turnedDown = lastSide !== 1 && h[index] <= peak.price && l[index] * ratio <= peak.price;
    const turnedUp = !turnedDown && lastSide !== -1 && l[index] >= trough.price && h[index] >= trough.price * ratio;
    if (turnedDown || turnedUp) swings.push(turnedDown ? peak : trough);
    if (turnedUp || h[index] > peak.price) peak = { side: 1, index, price: h[index] };
    if (turnedDown || l[index] < trough.price) trough = { side: -1, index, price: l[index] };
  }
  const pending = swings.at(-1)?.side === 1 ? trough : peak;
  if (swings.length > 0 && pending.index < h.length - SETTLING_CANDLES) swings.push(pending);
  // What led to the first candle is unknown, so it is no turn.
  return swings.filter(({ index }) => index > 0);
}
