import { formatDate, formatDollars, formatMove } from '@chart-analyzer/core/format';
import { describeSince } from '@chart-analyzer/core/since';
import { bullets, type Blocks, type Desk } from '../desk.ts';

export function sinceThen({ since, snapshot, reading, chart, today }: Desk, question: string): Blocks {
  if (!since) {
    return [
      `I have no later prices for ${chart.ticker} that I can check against this chart, so I cannot tell what has happened since, or whether the target of ${formatDollars(reading.target)} was reached. The chart ends ${chart.when(chart.last)}, and today is ${formatDate(today.getTime())}.`,
    ];
  }
  const facts = describeSince(since, snapshot, reading);
  const [move, target, invalidation] = facts;
  const lead = /target/i.test(question) ? target : /invalidat|stop/i.test(question) ? invalidation : move;
  return [lead, bullets(facts.filter((fact) => fact !== lead))];
}

/** Keeps an answer about an old chart from being taken for today's. */
export function staleness({ since, chart }: Desk): string | undefined {
  if (!since?.candles) return;
  const lapsed = since.horizonPassed || since.invalidatedAt !== null || since.targetReachedAt !== null;
  return `That describes the chart as it was ${chart.when(chart.last)}. Price has since moved ${formatMove(since.change, 1)}, to ${formatDollars(since.lastClose)}${since.splitFactor === 1 ? '' : ' after a split'}${lapsed ? ', and the call has run its course: run a fresh analysis for a current view' : ''}.`;
}
