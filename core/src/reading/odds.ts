import { priceDecimals, roundPrice } from '../format/index.ts';
import type { Chart } from './chart.ts';
import { FITTED } from './fitted.ts';

/** In candles. The fitted figures hold for this horizon only. */
export const HORIZON = 10;

/** The signed distance from the close, in typical moves. */
export function movesTo({ close, move }: Chart, price: number): number {
  return Math.log(price / close) / move;
}

/** The price that many typical moves away, and at least one step of price away. */
export function priceAt({ close, move }: Chart, moves: number): number {
  const exact = close * Math.exp(moves * move);
  const step = 10 ** -priceDecimals(close);
  const price = moves > 0 ? Math.max(exact, close + step) : Math.min(exact, close - step);
  return price > 0 ? roundPrice(price) : exact;
}

/** A Weibull curve: half of all horizons get as far as `reach`, and `shape` says how fast the rest thin out. */
export function chanceOfReaching(distance: number, reach: number, shape: number): number {
  return 0.5 ** ((Math.abs(distance) / reach) ** shape);
}

/** The chance that a high or low touches this price within the horizon. */
export function touchChance(chart: Chart, price: number): number {
  const { reachUp, reachDown, shape } = FITTED[chart.interval];
  return chanceOfReaching(movesTo(chart, price), price > chart.close ? reachUp : reachDown, shape);
}

/** An 80% interval for the close at the horizon. */
export function likelyRange(chart: Chart) {
  const { rangeLow, rangeHigh } = FITTED[chart.interval];
  return { rangeLow: priceAt(chart, rangeLow), rangeHigh: priceAt(chart, rangeHigh) };
}
