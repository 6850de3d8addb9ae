import { DAY_MS, nextPeriodStart } from '@chart-analyzer/core/candles';
import type { Snapshot } from '@chart-analyzer/core/contract';
import { casual } from 'chrono-node/en';

export interface NamedSpan {
  phrase: string;
  /** The first and last date named, at 00:00 UTC. */
  from: number;
  to: number;
  /** Empty where the span is outside the snapshot or holds no trading day. */
  indexes: number[];
}

/** Each date or span that the text names, with the snapshot's candles that it covers. */
export function namedCandles(text: string, { candles, interval }: Snapshot): NamedSpan[] {
  return casual
    .parse(text, { instant: new Date(candles.t.at(-1)!), timezone: 0 })
    .map(({ text: phrase, start, end }) => {
      const [from, to] = [start, end ?? start].map((part) => Math.floor(part.date().getTime() / DAY_MS) * DAY_MS);
      const indexes = candles.t.flatMap((t, i) => (t <= to && nextPeriodStart(t, interval) > from ? [i] : []));
      return { phrase, from, to, indexes };
    });
}
