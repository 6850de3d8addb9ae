import { INDICATOR_GROUPS } from '@chart-analyzer/core/contract';
import { formatChance, formatDollars } from '@chart-analyzer/core/format';
import { GROUP_LABELS } from '@chart-analyzer/core/indicators';
import { bySide, INDICATOR_NOTES, joinWords, trendNote } from '@chart-analyzer/core/reading';
import { boldPrice, bullets, heading, priceAndMove, type Blocks, type Desk } from './desk.ts';
import { forecast, likelyRange, signal, undoing } from './prose/call.ts';
import { divergences, lastPrice, levels, patterns, trend } from './prose/chart.ts';
import { indicator } from './prose/indicators.ts';

function trendAndPrediction(desk: Desk): Blocks {
  const { chart, reading } = desk;
  const state = { up: 'is in an uptrend', down: 'is in a downtrend', sideways: 'has no clear recent trend' }[
    reading.trend
  ];
  return [
    `${chart.ticker} ${state} at ${formatDollars(chart.close)}. The call is **${reading.direction}**, and the signal is **${reading.signal}**.`,
    heading('Trend'),
    ...trend(desk),
    heading('Support and resistance'),
    ...levels(desk),
    heading('Forecast'),
    forecast(desk),
    likelyRange(desk),
    heading('Signal'),
    signal(desk),
    undoing(desk),
  ];
}

function technicalSummary(desk: Desk): Blocks {
  const { chart, reading } = desk;
  const held = INDICATOR_GROUPS.filter((group) => INDICATOR_NOTES[group](chart).length > 0);
  const leanings = [1, -1, 0].flatMap((side) => {
    const leaning = held.filter(
      (group) => Math.sign(INDICATOR_NOTES[group](chart).reduce((sum, { weight }) => sum + weight, 0)) === side,
    );
    const label = side ? bySide(side, 'Leaning up', 'Leaning down') : 'Neutral';
    return leaning.length > 0 && `**${label}:** ${joinWords(leaning.map((group) => GROUP_LABELS[group]))}`;
  });
  return [
    `${lastPrice(desk)} ${trendNote(chart).text}`,
    held.length === 0 && 'No indicator has values in this snapshot, so this summary is from the candles alone.',
    ...held.flatMap((group) => [heading(GROUP_LABELS[group]), ...indicator(desk, group)]),
    heading('Divergences'),
    ...divergences(desk),
    heading('Chart patterns'),
    ...patterns(desk),
    heading('Putting it together'),
    bullets(leanings),
    `With the trend and patterns counted, the chart leans **${reading.direction}**, with a target of ${boldPrice(reading.target)}. Indicators describe what price has already done, so treat that as a lean and not a promise.`,
  ];
}

export function quickOutlook(desk: Desk): Blocks {
  const { chart, reading, horizon } = desk;
  const [reason] = reading.evidenceFor;
  const [doubt] = reading.evidenceAgainst;
  return [
    `The call on ${chart.ticker} is **${reading.direction}**, from ${formatDollars(chart.close)} towards ${formatDollars(reading.target)}.`,
    bullets([
      `Direction: **${reading.direction}**`,
      `Target price: ${priceAndMove(desk, reading.target)}`,
      `Confidence: **${formatChance(reading.confidence)}**, the chance that price touches the target within ${horizon}`,
    ]),
    reason && `**Main reason.** ${reason}`,
    doubt && `**Main doubt.** ${doubt}`,
    undoing(desk),
  ];
}

export const TEMPLATES = { trend: trendAndPrediction, summary: technicalSummary, outlook: quickOutlook };
