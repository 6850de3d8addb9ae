import { priceDecimals, roundPrice } from '../format/index.ts';
import type { Chart } from './chart.ts';
import { FITTED } from './fitted.ts';

/** In candles. The fitted figures hold for this horizon only. */
export const HORIZON = 10;
const LARGEST_TILT = 0.4;

type Scale = Pick<Chart, 'close' | 'move' | 'interval'>;

/** The signed distance from the close, in typical moves. */
export function movesTo({ close, move }: Scale, price: number): number {
  return Math.log(price / close) / move;
}

/** The price that many typical moves away, and at least one step of price away. */
export function priceAt({ close, move }: Chart, moves: number): number {
  const exact = close * Math.exp(moves * move);
  const step = 10 ** -priceDecimals(close);
  const price = moves > 0 ? Math.max(exact, close + step) : Math.min(exact, close - step);
  return price > 0 ? roundPrice(price) : exact;
}

/**
 * The chance that a high or low touches this price within the horizon. It is a Weibull curve: half of all horizons
 * get as far as `reach`, and `shape` says how fast the rest thin out. The market's upward `drift` lengthens the reach
 * upwards and shortens it downwards, the more so the calmer the stock.
 */
export function touchChance(chart: Scale, price: number, { reach, shape, drift } = FITTED[chart.interval]): number {
  const moves = movesTo(chart, price);
  const tilt = Math.sign(moves) * Math.min(drift / chart.move, LARGEST_TILT);
  return 0.5 ** ((Math.abs(moves) / (reach * Math.exp(tilt))) ** shape);
}

/** An 80% interval for the close at the horizon. */
export function likelyRange(chart: Chart) {
  const { rangeLow, rangeHigh } = FITTED[chart.interval];
  return { rangeLow: priceAt(chart, rangeLow), rangeHigh: priceAt(chart, rangeHigh) };
}
