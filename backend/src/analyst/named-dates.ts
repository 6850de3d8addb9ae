import { DAY_MS, nextPeriodStart, periodStart } from '@chart-analyzer/core/candles';
import type { Interval, Snapshot } from '@chart-analyzer/core/contract';
import { casual, type ParsedResult } from 'chrono-node/en';
import { respellDates } from './date-spellings.ts';

export interface NamedSpan {
  phrase: string;
  /** The first and last date named, at 00:00 UTC. */
  from: number;
  to: number;
  /** Empty where the span is outside the snapshot or holds no trading day. */
  indexes: number[];
  /** The candles of its less likely meanings: the same day in other years, or day and month the other way round. */
  alternatives: number[];
}

type Chart = Pick<Snapshot, 'interval'> & { candles: { t: number[] } };
type Span = [from: number, to: number];

const COUNTED_BACK =
  /\b(?:(\d+) (?:candle|bar|session|trading day)s? (?:ago|back)|(?:last|past) (\d+) (?:candle|bar|session|trading day)s|(?:first|oldest) (?:candle|bar))\b/gi;
const NOT_PAST =
  /\b(?:now|today|tonight|tomorrow|next|within|later|this (?:morning|afternoon|evening))\b|^(?:in|for|after|\+)\b|^(?:sat|sun)$/i;

function wholePeriod(time: number, interval: Interval): Span {
  return [periodStart(time, interval), nextPeriodStart(time, interval) - DAY_MS];
}

/** What a relative phrase covers: "yesterday", "last week", "the past 10 days", "on Friday". */
function relativeSpan({ text, start }: ParsedResult, reference: number): Span | undefined {
  const weekday = start.get('weekday');
  if (/this week/i.test(text)) return wholePeriod(reference, '1W');
  if (!start.isCertain('month')) {
    if (weekday === null || !start.isCertain('weekday')) return undefined;
    const back = (new Date(reference).getUTCDay() - weekday + 7) % 7 || (/last/i.test(text) ? 7 : 0);
    return wholePeriod(reference - back * DAY_MS, '1D');
  }
  const day = Date.UTC(start.get('year')!, start.get('month')! - 1, start.get('day')!);
  if (/^(?:last|past) (?!week|month|night)|^past/i.test(text)) return [day, reference];
  return wholePeriod(day, /last week/i.test(text) ? '1W' : /(?:last|this) month/i.test(text) ? '1M' : '1D');
}

/** What a calendar date may mean, likeliest first: it may lack its year, and 3/4 is also the third of April. */
function calendarSpans({ text, start, end }: ParsedResult, possibleYears: number[]): Span[] {
  const inYear = (part: ParsedResult['start'], year: number) =>
    wholePeriod(Date.UTC(year, part.get('month')! - 1, part.get('day')!), part.isCertain('day') ? '1D' : '1M');
  const years = start.isCertain('year') ? [start.get('year')!] : possibleYears;
  const spans = years.map((year): Span => {
    const last = end ?? start;
    const yearsApart = last.isCertain('year')
      ? last.get('year')! - start.get('year')!
      : +(last.get('month')! < start.get('month')!);
    return [inYear(start, year)[0], inYear(last, year + yearsApart)[1]];
  });

  const [, first, separator, second] = /^(\d\d?)([-/.])(\d\d?)(?:\2\d+)?$/.exec(text) ?? [];
  if (!(+first <= 12 && +second <= 12)) return spans;
  const dayFirst = years.map((year) => wholePeriod(Date.UTC(year, +second - 1, +first), '1D'));
  return separator === '.' ? [...dayFirst, ...spans] : [...spans, ...dayFirst];
}

/**
 * Each date or span that the text names, with the chart's candles that it covers. Words such as "last week" count
 * back from `today`, or else from the last candle.
 */
export function namedCandles(text: string, { candles: { t }, interval }: Chart, today?: Date): NamedSpan[] {
  const lastT = t[t.length - 1];
  const reference = periodStart(today?.getTime() ?? lastT, '1D');
  const chartEnd = nextPeriodStart(lastT, interval);
  const [thisYear, firstYear] = [reference, t[0]].map((time) => new Date(time).getUTCFullYear());
  const years = Array.from({ length: Math.max(2, thisYear - firstYear + 1) }, (_, back) => thisYear - back);
  const within = ([from, to]: Span) => {
    const firstT = periodStart(from, interval);
    return [...t.keys()].filter((i) => t[i] >= firstT && t[i] < to + DAY_MS);
  };
  const covering = (phrase: string, [from, to]: Span, others: Span[] = []): NamedSpan => {
    return { phrase, from, to, indexes: within([from, to]), alternatives: others.flatMap(within) };
  };

  const counted = Array.from(text.matchAll(COUNTED_BACK), ([phrase, ago, count]) => {
    const first = t[Math.max(0, ago ? t.length - 1 - +ago : count ? t.length - Math.max(1, +count) : 0)];
    return covering(phrase, [first, count ? lastT : first]);
  });

  const respelled = respellDates(text.replace(COUNTED_BACK, '#'), new Date(reference));
  const dated = casual
    .parse(respelled, { instant: new Date(reference + DAY_MS / 2), timezone: 0 })
    .flatMap((result) => {
      const phrase = result.text.trim();
      if (NOT_PAST.test(phrase)) return [];
      const relative =
        !result.start.isCertain('month') || /\b(?:ago|before|earlier|last|past|this|yesterday)\b/i.test(phrase);
      const spans = relative ? [relativeSpan(result, reference)] : calendarSpans(result, years);
      // A date with no year is the chart's own where it can be, and otherwise the nearest.
      const distance = ([from, to]: Span) => Math.max(0, from - chartEnd + 1, t[0] - to);
      const [span, ...others] = spans.filter((each) => each !== undefined).sort((a, b) => distance(a) - distance(b));
      if (!span) return [];
      const wholeWeek = /week (?:of|ending|starting|beginning) (?:the )?$/i.test(respelled.slice(0, result.index));
      return covering(phrase, wholeWeek ? wholePeriod(span[0], '1W') : span, others);
    });
  return [...dated, ...counted];
}
