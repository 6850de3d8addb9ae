import type { IndicatorConfig, IndicatorGroup } from '@chart-analyzer/core/contract';
import { formatSpan, PERIOD_NOUN } from '@chart-analyzer/core/format';
import { GROUP_LABELS } from '@chart-analyzer/core/indicators';
import { INDICATOR_NOTES } from '@chart-analyzer/core/reading';
import { bullets, type Blocks, type Desk } from '../desk.ts';

const LESSONS: Record<IndicatorGroup, (config: IndicatorConfig, desk: Desk) => string> = {
  sma: (_, { chart }) =>
    `A simple moving average (SMA) is the mean close over a set number of ${PERIOD_NOUN[chart.interval]}s. It smooths out the noise: price above it suggests an uptrend, and price below it a downtrend.`,
  bollinger: ({ bbPeriod, bbDev }, { chart }) =>
    `Bollinger Bands show the normal range of price: ${bbDev} standard deviations either side of the ${bbPeriod}-${PERIOD_NOUN[chart.interval]} average. They widen when the stock is volatile and narrow when it is calm.`,
  volume: () =>
    'Volume is the number of shares traded. When its short average rises above its long one, more people are taking part, which makes a move more convincing.',
  rsi: ({ rsiPeriod, rsiOverbought, rsiOversold }, { chart }) =>
    `The Relative Strength Index (RSI) weighs gains against losses over about ${formatSpan(rsiPeriod, chart.interval)}, on a scale of 0 to 100. Above ${rsiOverbought} is called overbought and below ${rsiOversold} oversold, though a strong trend can stay there for a long time.`,
  macd: ({ macdFast, macdSlow, macdSignal }, { chart }) =>
    `MACD measures momentum as the gap between a fast (${macdFast}-${PERIOD_NOUN[chart.interval]}) and a slow (${macdSlow}-${PERIOD_NOUN[chart.interval]}) average of price. Its signal line is its own ${macdSignal}-${PERIOD_NOUN[chart.interval]} average, and the histogram is the distance between the two. A cross above the signal line is read as bullish, and a cross below as bearish.`,
};

/** What the indicator measures, then what it says on this chart. */
export function indicator(desk: Desk, group: IndicatorGroup): [lesson: string, finding: string] {
  const notes = INDICATOR_NOTES[group](desk.chart).map(({ text }) => text);
  const missing = `This snapshot holds no values for ${GROUP_LABELS[group]}: they were left out, or the history is too short. To get them, run a new analysis that includes them.`;
  return [
    LESSONS[group](desk.chart.config, desk),
    notes.length > 0 ? `**On this chart:** ${notes.join(' ')}` : missing,
  ];
}

/** The answer first and the lesson after it, as befits a question. */
export function askedIndicator(desk: Desk, group: IndicatorGroup, question: string): Blocks {
  const { indicators, interval } = desk.chart;
  const [lesson, finding] = indicator(desk, group);
  const period =
    group === 'sma' && /(\d+)[ -]?(?:day|week|month|period|d?[se]?ma\b|moving)|sma\W?(\d+)/i.exec(question);
  const lacking = period && !(`sma${period[1] ?? period[2]}` in indicators);
  return [
    lacking ? `This snapshot holds no ${period[1] ?? period[2]}-${PERIOD_NOUN[interval]} average.` : false,
    finding,
    lesson,
  ];
}

export function allIndicators({ chart }: Desk): Blocks {
  const findings = Object.values(INDICATOR_NOTES).map((notesOn) =>
    notesOn(chart)
      .map(({ text }) => text)
      .join(' '),
  );
  return [bullets(findings) || 'This snapshot holds no indicator values.'];
}
