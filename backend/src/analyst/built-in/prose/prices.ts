import { formatChance, formatDollars, formatWhen } from '@chart-analyzer/core/format';
import { bySide, touchChance } from '@chart-analyzer/core/reading';
import { formatAcrossSplit } from '@chart-analyzer/core/since';
import { findFigures } from '../../check/figures.ts';
import { laterChart } from '../../later-chart.ts';
import { boldPrice, formatShare, type Blocks, type Desk } from '../desk.ts';
import { turnsAt } from './chart.ts';

const COUNTS_SOMETHING =
  /^(?:[ -]?(?:shares?|days?|weeks?|months?|years?|candles?|bars?|periods?|sessions?|trading|d?[se]?ma|moving|words?|sentences?|times)\b|[-/:]\d)/i;
const NAMES_SOMETHING = /(?:\b(?:sma|ma|ema|rsi|macd|from)\b(?: (?:is|of|at|above|below|over|under))?\W*|[-/:])$/i;
/** A bare number further than this factor from the close is taken for something else. */
const PRICE_LIKE = 3;
/** The odds were fitted on ordinary distances, so rarer ones are only bounded. */
const RARE = 0.05;

/**
 * The numbers in a text that can be prices of this stock, in the snapshot's terms. After a split, each is taken on
 * the basis that it lies nearer to. In "from 150 to 155", only the second counts.
 */
export function pricesIn({ chart, since }: Desk, text: string): number[] {
  const distance = (price: number) => Math.abs(Math.log(price / chart.close));
  return findFigures(text).flatMap(({ at, end, value, unit }) => {
    const before = text.slice(Math.max(0, at - 16), at);
    if (unit === '%' || COUNTS_SOMETHING.test(text.slice(end)) || NAMES_SOMETHING.test(before)) return [];
    const beforeSplit = value * (since?.splitFactor ?? 1);
    const price = distance(beforeSplit) < distance(value) ? beforeSplit : value;
    return distance(price) < Math.log(unit === '$' ? PRICE_LIKE ** 2 : PRICE_LIKE) ? price : [];
  });
}

export function onBothBases({ since }: Desk, price: number): string {
  return formatAcrossSplit(price, since?.splitFactor ?? 1);
}

/** "3.1% below the analysed close of $160.00". */
export function placeOf({ chart }: Desk, price: number): string {
  const gap = price / chart.close - 1;
  return `${gap ? `${formatShare(gap)} ${bySide(gap, 'above', 'below')}` : 'level with'} the analysed close of ${formatDollars(chart.close)}`;
}

export function oddsOf({ chart, reading, horizon }: Desk, price: number): string {
  const chance = price === reading.target ? reading.confidence : touchChance(chart, price);
  const odds =
    chance < RARE
      ? `under ${formatChance(RARE)}`
      : chance > 1 - RARE
        ? `over ${formatChance(1 - RARE)}`
        : `about ${formatChance(chance)}`;
  return `The chance of touching it within ${horizon} of the analysis is **${odds}**.`;
}

/** Whether the candles after the analysis have reached a price that is given in the snapshot's terms. */
export function touchSince(desk: Desk, price: number): string | undefined {
  const later = laterChart(desk)?.candles;
  if (!later || !desk.since) return;
  const quoted = price / desk.since.splitFactor;
  const t = later.t.find((_, i) => (price > desk.chart.close ? later.h[i] >= quoted : later.l[i] <= quoted));
  const level = onBothBases(desk, price);
  return t === undefined
    ? `No later candle has touched ${level}.`
    : `After the analysis, price first touched ${level} ${formatWhen(t, desk.chart.interval)}.`;
}

export function aboutPrice(desk: Desk, price: number): Blocks {
  const { chart, reading } = desk;
  const near = reading.levels.find((level) => Math.abs(Math.log(level.price / price)) < chart.unit / 2);
  const role =
    price === reading.target
      ? ' It is the target.'
      : price === reading.invalidation
        ? ' It is the invalidation level.'
        : '';
  const level =
    near &&
    `It is ${near.price === price ? '' : 'close to '}the ${near.kind} at ${formatDollars(near.price)}: price ${turnsAt(desk, near)}.`;
  return [
    `${boldPrice(price)} is ${placeOf(desk, price)}.${role} ${level ? `${level} ` : ''}${oddsOf(desk, price)}`,
    touchSince(desk, price),
  ];
}
