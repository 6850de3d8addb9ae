import { formatDollars, formatMove } from '@chart-analyzer/core/format';
import { bySide } from '@chart-analyzer/core/reading';
import type { Blocks, Desk } from '../desk.ts';
import { oddsOf, placeOf, pricesIn, touchSince } from '../prose/prices.ts';
import { personalTopics } from './memory.ts';

/** Where "I bought at 163 with a stop at 150" divides. An amendment after "…" stays with what it amends. */
const NEXT_FACT = /(?<!….*)(?:,| and| with| but) /i;

const AFTER_A_SPLIT =
  "The stock has split since the analysis, so a price from before the split needs adjusting before it is compared with today's.";

function entryNote({ chart, since }: Desk, price: number, statement: string): string {
  const latest = since?.lastClose ?? chart.close;
  const gain = (latest / price - 1) * (personalTopics(statement).includes('#short') ? -1 : 1);
  return `At the latest price I have, ${formatDollars(latest)}, a position opened at ${formatDollars(price)} is ${gain ? bySide(gain, 'in profit', 'at a loss') : 'even'}: **${formatMove(gain, 1)}**.`;
}

function exitNote(desk: Desk, name: string, price: number): string {
  return `A ${name} at ${formatDollars(price)} is ${placeOf(desk, price)}. ${touchSince(desk, price) ?? oddsOf(desk, price)}`;
}

/** How the entry, stop or target in one of the user's statements stands against the chart. */
export function weighStatement(desk: Desk, statement: string, only?: string[]): Blocks {
  return statement.split(NEXT_FACT).map((fact) => {
    const topics = personalTopics(fact);
    const topic = ['#stop', '#goal', '#entry', '#short'].find((each) => topics.includes(each));
    const price = pricesIn(desk, fact.replace(/\bnot \$?[\d.]+|\binstead of \$?[\d.]+/gi, '')).at(-1);
    if (!topic || !price || (only?.length && !only.includes(topic))) return false;
    if (desk.since && desk.since.splitFactor !== 1) return AFTER_A_SPLIT;
    if (topic === '#stop' || topic === '#goal') return exitNote(desk, topic === '#stop' ? 'stop' : 'target', price);
    return entryNote(desk, price, statement);
  });
}
