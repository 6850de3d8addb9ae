import { formatDollars, formatMove, formatSpan } from '@chart-analyzer/core/format';
import { openChart, type Chart } from '@chart-analyzer/core/reading';
import type { Briefing } from '../briefing.ts';

/** The briefing, with what nearly every sentence needs worked out once. */
export interface Desk extends Briefing {
  chart: Chart;
  /** 1 if the call is up, -1 if down. */
  side: number;
  /** "10 trading days". */
  horizon: string;
}

/** Markdown paragraphs, headings and lists. A false or empty one is left out. */
export type Blocks = (string | false | undefined)[];

export function openDesk(briefing: Briefing): Desk {
  const { snapshot, reading } = briefing;
  return {
    ...briefing,
    chart: openChart(snapshot),
    side: reading.direction === 'up' ? 1 : -1,
    horizon: formatSpan(reading.horizon, snapshot.interval),
  };
}

export function heading(title: string): string {
  return `### ${title}`;
}

export function bullets(items: Blocks): string {
  return items.flatMap((item) => (item ? `- ${item}` : [])).join('\n');
}

export function boldPrice(price: number): string {
  return `**${formatDollars(price)}**`;
}

/** "**$172.50** (+3.1%)", measured from the last close. */
export function priceAndMove({ chart }: Desk, price: number): string {
  return `${boldPrice(price)} (${formatMove(price / chart.close - 1, 1)})`;
}

/** A share of something as "3.1%". */
export function formatShare(fraction: number): string {
  return `${Math.abs(100 * fraction).toFixed(1)}%`;
}

export function toMarkdown(blocks: Blocks): string {
  return [...new Set(blocks)].filter(Boolean).join('\n\n');
}
