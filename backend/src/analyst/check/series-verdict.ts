import { SUPPOSES, type Claim } from './claims.ts';
import { seriesOf, type Facts, type NamedDate } from './facts.ts';
import { agrees, isDistance, judgeLoose, type Verdict } from './prices.ts';

export const ANOTHER_TIME =
  /\b(?:previous|prior|next|following|earlier|later|before|after|since|then|from|ago|now|current(?:ly)?|today|latest|last|average|record|all-time|52-week|recent|swing|highest|lowest|peak)\b/i;
/** "Broke above the high of 155 on March 3" dates the break, and not the high. */
const LANDMARK = /\b(?:above|below|through|past|near|toward|broke|tested|cleared) (?:the|its|a)\b[\w -]{0,20}$/i;
const MOVED = /\b(?:rose|fell|climbed|dropped|jumped|slid|sank|reached|hit|touched|peaked|bottomed|to|between|and)\b/i;
const PRESENT = /\b(?:is|now|currently|stands|sits|reads|remains)\b/i;
const PAST = /\b(?:was|were|had|been|stood)\b/i;

const isCandlePrice = (subject: string) => /^(?:[ohlc]|price)$/.test(subject);

/** Holds a claim against one candle, or against a span's open, high, low or close. */
export function judgeDated(claim: Claim, subject: string, date: NamedDate, facts: Facts): Verdict {
  const { chart, indexes, alternatives } = date;
  const { value, step } = claim.figure;
  const series = seriesOf(chart, subject) ?? [];
  const isTrueOf = (i: number) =>
    agrees(claim, isCandlePrice(subject) ? facts.eitherBasis(series[i]!) : [series[i]]) ||
    (subject === 'price' && value > chart.candles.l[i] - step && value < chart.candles.h[i] + step);
  if ([...indexes, ...alternatives].some(isTrueOf)) return 'stands';
  if (date.orElse && judgeDated(claim, subject, date.orElse, facts) === 'stands') return 'stands';
  const values = indexes.flatMap((i) => series[i] ?? []);
  if (!values.length || (values.length > 1 && !/^[ohlc]$/.test(subject))) return 'unfounded';
  return { o: values[0], h: Math.max(...values), l: Math.min(...values) }[subject] ?? values[values.length - 1];
}

/** "An RSI of 70", "MACD at 0 or higher": a lesson about the indicator, not its value here. */
function isGeneral({ figure, lead, link, rest, date }: Claim, subject: string, facts: Facts): boolean {
  const { rsiOverbought, rsiOversold, rsiPeriod } = facts.briefing.snapshot.config;
  const landmarks = subject === 'rsi' ? [0, 50, 100, rsiOverbought, rsiOversold, rsiPeriod] : [0];
  const isLandmark = figure.step === 1 && landmarks.includes(figure.value) && !PRESENT.test(link) && !date;
  return isLandmark || SUPPOSES.test(lead + link) || /^ *or (?:more|less|higher|lower|above|below)/i.test(rest);
}

/** Holds a stated price, volume or indicator against the candle that it is said of, or else the latest. */
export function judgeSeries(claim: Claim, subject: string, asked: NamedDate[], facts: Facts): Verdict {
  const { figure, lead, link, rest, date, dateAttached } = claim;
  const { snapshot, since } = facts.briefing;
  const isPrice = isCandlePrice(subject);
  const latest = seriesOf(snapshot, subject)?.at(-1) ?? undefined;
  const everWas = () => facts.charts.some((chart) => agrees(claim, seriesOf(chart, subject) ?? []));
  const anywhere = (): Verdict => (isPrice ? judgeLoose(claim, facts) : everWas() ? 'stands' : 'unfounded');
  if (figure.unit === '%' || isDistance(claim)) return 'stands';
  const isOfACandle = dateAttached && date?.indexes.length;
  if ((!isOfACandle && isGeneral(claim, subject, facts)) || (isPrice && LANDMARK.test(lead)))
    return judgeLoose(claim, facts);

  const shifted = ANOTHER_TIME.test(lead + link);
  const isNow = PRESENT.test(link) || /\b(?:current|latest|last) +$/i.test(lead);
  const isLatest = agrees(claim, [latest, isPrice ? since?.lastClose : undefined]);
  if (date && (dateAttached || !shifted)) {
    if (isLatest && !dateAttached && (isNow || ANOTHER_TIME.test(rest))) return 'stands';
    if (!date.indexes.length && isPrice && facts.inReading(figure)) return 'stands';
    return judgeDated(claim, subject, date, facts);
  }

  const forAsked = asked.map((each) => judgeDated(claim, subject, each, facts));
  const unplaced = shifted || MOVED.test(link);
  if (forAsked.includes('stands')) return 'stands';
  if (asked.length === 1 && !date && !unplaced && !(isNow && isLatest)) return forAsked[0];
  if (isLatest) return 'stands';
  if (isPrice) return isNow && subject === 'c' && !since?.candles ? latest! : anywhere();
  const ofAnyTime = unplaced || subject === 'v' || (PAST.test(link) && everWas());
  return latest !== undefined && (isNow || !ofAnyTime) ? latest : anywhere();
}
