import type { Snapshot } from '@chart-analyzer/core/contract';
import { formatMove, isoDate, PERIOD_NOUN, priceDecimals, roundTo } from '@chart-analyzer/core/format';
import { describeSeries } from '@chart-analyzer/core/indicators';
import { takeWhileFits, type Count } from './room.ts';

type Column = [label: string, values: readonly (number | null)[]];

/** How many of the newest candles carry their indicators when the whole table does not fit. */
const CANDLES_IN_FULL = 3;

/** As stored, but with its cents, and no longer than four decimals. */
export function figure(value: number): string {
  const rounded = roundTo(value, Math.abs(value) < 0.01 ? 6 : 4);
  const decimals = priceDecimals(value);
  return roundTo(rounded, decimals) === rounded ? rounded.toFixed(decimals) : String(rounded);
}

function cell([label, values]: Column, index: number): string {
  const value = values[index];
  if (value === null) return '';
  return label.endsWith('volume') ? String(Math.round(value)) : figure(value);
}

function priceColumns({ candles: { o, h, l, c, v } }: Snapshot): Column[] {
  return Object.entries({ open: o, high: h, low: l, close: c, volume: v });
}

function allColumns(snapshot: Snapshot): Column[] {
  const { indicators, config, interval } = snapshot;
  const series = Object.entries(indicators).map(([name, values]): Column => {
    return [describeSeries(name, config, interval)?.label ?? name, values];
  });
  return [...priceColumns(snapshot), ...series];
}

export function candleDate({ candles, interval }: Snapshot, index: number): string {
  return `${interval === '1D' ? '' : `${PERIOD_NOUN[interval]} of `}${isoDate(candles.t[index])}`;
}

/** One candle with a label on each figure, which a small model reads far better than a row of a table. */
export function describeCandle(snapshot: Snapshot, index: number): string {
  const { c } = snapshot.candles;
  const figures = allColumns(snapshot).filter(([, values]) => values[index] !== null);
  const change = index > 0 ? `, change ${formatMove(c[index] / c[index - 1] - 1)}` : '';
  return `${candleDate(snapshot, index)}: ${figures.map((column) => `${column[0]} ${cell(column, index)}`).join(', ')}${change}`;
}

/** The candles at these indexes in brief: where they began and ended, and their extremes. */
export function summariseCandles(snapshot: Snapshot, indexes: readonly number[]): string {
  const { o, h, l, c, v } = snapshot.candles;
  const [first, last] = [indexes[0], indexes[indexes.length - 1]];
  const at = (values: number[], i: number) => `${figure(values[i])} (${candleDate(snapshot, i)})`;
  const most = (values: number[], sign = 1) => indexes.reduce((a, b) => (sign * (values[b] - values[a]) > 0 ? b : a));
  const busiest = most(v);
  return [
    `first open ${at(o, first)}, last close ${at(c, last)}, change ${formatMove(c[last] / o[first] - 1)}`,
    `highest high ${at(h, most(h))}, lowest low ${at(l, most(l, -1))}`,
    `heaviest volume ${Math.round(v[busiest])} (${candleDate(snapshot, busiest)})`,
  ].join('; ');
}

/**
 * The candles at these indexes as a table: whole if it fits, and otherwise the newest, of which only the last few
 * keep their indicators. A row of prices alone costs a third as much.
 */
export function fitTable(snapshot: Snapshot, indexes: readonly number[], room: number, count: Count) {
  const [all, prices] = [allColumns(snapshot), priceColumns(snapshot)];
  const header = `date,${all.map(([label]) => label).join(',')}`;
  const row = (index: number, columns: Column[]) =>
    `\n${isoDate(snapshot.candles.t[index])},${columns.map((column) => cell(column, index)).join(',')}`;
  const newestFirst = indexes.toReversed();
  const fit = (inFull: number) => {
    const rowOf = (index: number) => row(index, newestFirst[0] - index < inFull ? all : prices);
    const { taken } = takeWhileFits(newestFirst, room - count(header), (index) => count(rowOf(index)));
    return { shown: taken, text: taken.length ? header + taken.toReversed().map(rowOf).join('') : '' };
  };
  const whole = fit(Infinity);
  return whole.shown.length === indexes.length ? whole : fit(CANDLES_IN_FULL);
}
