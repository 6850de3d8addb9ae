import type { Snapshot } from '@chart-analyzer/core/contract';
import {
  formatDate,
  formatDollars,
  formatMove,
  formatPeriod,
  formatPrice,
  formatVolume,
  formatWhen,
  PERIOD_NOUN,
} from '@chart-analyzer/core/format';
import { describeSeries } from '@chart-analyzer/core/indicators';
import { describeSince } from '@chart-analyzer/core/since';
import { laterChart } from '../../later-chart.ts';
import { namedCandles } from '../../named-dates.ts';
import { boldPrice, bullets, type Blocks, type Desk } from '../desk.ts';

const MOST_DATES = 6;

export function sinceThen({ since, snapshot, reading, chart, today }: Desk): Blocks {
  if (!since) {
    return [
      `I have no later prices for ${chart.ticker} that I can check against this chart, so I cannot tell what has happened since, or whether the target of ${formatDollars(reading.target)} was reached. The chart ends ${chart.when(chart.last)}, and today is ${formatDate(today.getTime())}.`,
    ];
  }
  const [move, ...outcome] = describeSince(since, snapshot, reading);
  return [move, bullets(outcome)];
}

/** Keeps an answer about an old chart from being taken for today's. */
export function staleness({ since, chart }: Desk): string | undefined {
  if (!since?.candles) return;
  const lapsed = since.horizonPassed || since.invalidatedAt !== null || since.targetReachedAt !== null;
  return `That describes the chart as it was ${chart.when(chart.last)}. Price has since moved ${formatMove(since.change, 1)}, to ${formatDollars(since.lastClose)}${since.splitFactor === 1 ? '' : ' after a split'}${lapsed ? ', and the call has run its course: run a fresh analysis for a current view' : ''}.`;
}

function oneCandle(
  { candles: { t, o, h, l, c, v }, indicators, config, interval, ticker, forming }: Snapshot,
  i: number,
): Blocks {
  const change = i > 0 ? `, ${formatMove(c[i] / c[i - 1] - 1)} on the ${PERIOD_NOUN[interval]}` : '';
  const values = Object.entries(indicators).map(([name, series]) => {
    const about = describeSeries(name, config, interval);
    const value = series[i];
    if (!about || value === null) return false;
    return `${about.label}: ${about.group === 'volume' ? formatVolume(value) : formatPrice(value)}`;
  });
  return [
    `${ticker} ${forming && i === t.length - 1 ? 'was trading' : 'closed'} at ${boldPrice(c[i])} ${formatWhen(t[i], interval)}${change}. It opened at ${formatDollars(o[i])}, with a high of ${formatDollars(h[i])} and a low of ${formatDollars(l[i])}, on a volume of ${formatVolume(v[i])}.`,
    bullets(values),
  ];
}

/** How a run of candles went, and its extremes. */
export function stretch(
  { candles: { t, o, h, l, c, v }, interval, ticker }: Snapshot,
  indexes = [...t.keys()],
): Blocks {
  const [first, last] = [indexes[0], indexes[indexes.length - 1]];
  const most = (value: (i: number) => number) => indexes.reduce((best, i) => (value(i) > value(best) ? i : best));
  const changeAt = (i: number) => c[i] / (c[i - 1] ?? o[i]) - 1;
  const [top, bottom, wildest, busiest] = [
    most((i) => h[i]),
    most((i) => -l[i]),
    most((i) => Math.abs(changeAt(i))),
    most((i) => v[i]),
  ];
  const when = (i: number) => formatWhen(t[i], interval);
  const [from, to] = [first, last].map((i) => formatPeriod(t[i], interval).replace(/^week/, 'the week'));
  return [
    `From ${from} to ${to}, ${ticker} went from an open of ${formatDollars(o[first])} to ${boldPrice(c[last])} (${formatMove(c[last] / o[first] - 1, 1)}).`,
    bullets([
      `Highest price: ${boldPrice(h[top])} ${when(top)}`,
      `Lowest price: ${boldPrice(l[bottom])} ${when(bottom)}`,
      `Largest move: ${formatMove(changeAt(wildest), 1)} ${when(wildest)}`,
      `Heaviest volume: ${formatVolume(v[busiest])} ${when(busiest)}`,
    ]),
  ];
}

function candlesAt(chart: Snapshot, indexes: number[]): Blocks {
  return indexes.length === 1 ? oneCandle(chart, indexes[0]) : stretch(chart, indexes);
}

function noCandle({ snapshot, chart }: Desk, time: number): Blocks {
  const before = chart.t.findLastIndex((t) => t < time);
  if (before < 0 || before === chart.last) {
    return [
      `I have no candle for ${formatDate(time)}: this chart starts ${chart.when(0)} and ends ${chart.when(chart.last)}.`,
    ];
  }
  return [`There was no trading on ${formatDate(time)}. This is the candle before it.`, ...oneCandle(snapshot, before)];
}

/** The candles for each date that the text names. Those after the analysis are labelled as such. */
export function namedDates(desk: Desk, text: string): Blocks {
  const later = laterChart(desk);
  const afterwards = later ? namedCandles(text, later, desk.today) : [];
  // "Yesterday" is the user's; on a chart with nothing after it, it can only mean the chart's.
  const spans = namedCandles(text, desk.snapshot, later && desk.today).slice(0, MOST_DATES);
  return spans.flatMap(({ phrase, from, indexes }) => {
    const after = afterwards.find((span) => span.phrase === phrase && (span.from === from || indexes.length === 0));
    const then = indexes.length > 0 ? candlesAt(desk.snapshot, indexes) : [];
    if (later && after?.indexes.length)
      return [...then, '**After the analysis,** as quoted today:', ...candlesAt(later, after.indexes)];
    return then.length > 0 ? then : noCandle(desk, from);
  });
}
