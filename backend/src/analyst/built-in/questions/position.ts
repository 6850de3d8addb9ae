import { formatDollars, formatMove } from '@chart-analyzer/core/format';
import { bySide } from '@chart-analyzer/core/reading';
import type { Blocks, Desk } from '../desk.ts';
import { oddsOf, onBothBases, placeOf, pricesIn, touchSince } from '../prose/prices.ts';
import { AMENDED, personalTopics, PRICE_TOPICS } from './memory.ts';

/** Where "I bought at 163 with a stop at 150" divides. */
const NEXT_FACT = /(?:,| and| with| but) /i;

function entryNote(desk: Desk, price: number, isShort: boolean): string {
  const latest = desk.since?.lastClose ?? desk.chart.close;
  const gain = ((latest * (desk.since?.splitFactor ?? 1)) / price - 1) * (isShort ? -1 : 1);
  const state = gain ? bySide(gain, 'in profit', 'at a loss') : 'even';
  return `At the latest price I have, ${formatDollars(latest)}, a ${isShort ? 'short ' : ''}position opened at ${onBothBases(desk, price)} is ${state}: **${formatMove(gain, 1)}**.`;
}

function exitNote(desk: Desk, name: string, price: number): string {
  return `A ${name} at ${formatDollars(price)} is ${placeOf(desk, price)}. ${touchSince(desk, price) ?? oddsOf(desk, price)}`;
}

/** How the entry, stop or target in one of the user's statements stands against the chart. */
export function weighStatement(desk: Desk, statement: string, only?: string[]): Blocks {
  const [original, ...amendments] = statement.split(AMENDED);
  const facts = original.split(NEXT_FACT);
  return facts.with(-1, [facts.at(-1), ...amendments].join(' ')).map((fact) => {
    const topics = personalTopics(fact);
    const topic = [...PRICE_TOPICS, '#short'].find((each) => topics.includes(each));
    const price = pricesIn(desk, fact.replace(/\bnot \$?[\d.]+|\binstead of \$?[\d.]+/gi, '')).at(-1);
    if (!topic || !price || (only?.length && !only.includes(topic.replace('#short', '#entry')))) return false;
    if (topic === '#stop' || topic === '#goal') return exitNote(desk, topic === '#stop' ? 'stop' : 'target', price);
    return entryNote(desk, price, topics.includes('#short'));
  });
}
