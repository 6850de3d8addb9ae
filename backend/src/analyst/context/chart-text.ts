import type { Reading, Snapshot } from '@chart-analyzer/core/contract';
import { formatChance, formatMove, formatSpan, isoDate, PERIOD_NOUN } from '@chart-analyzer/core/format';
import { findAlertEvents, type AlertKind } from '@chart-analyzer/core/indicators';
import { candleDate, describeCandle, figure, summariseCandles } from './candle-text.ts';

const INSTRUCTIONS = `You explain one stock chart to an investor, in plain language and short Markdown, with no tables, links or images.
Code computed the reading below from the candles. Explain it, and never change its direction, signal, target or confidence.
Quote only figures that you were given. If something is not given, say so.
The chart is frozen at its last candle. Anything later is given under "Since the analysis": keep then and since apart.
This is information, not financial advice.`;

const EVENT_NAMES: Record<AlertKind, string> = {
  rsi_overbought: 'RSI turned overbought',
  rsi_oversold: 'RSI turned oversold',
  macd_bull_cross: 'MACD crossed above its signal',
  macd_bear_cross: 'MACD crossed below its signal',
};
const PATH_POINTS = 5;

function listed(title: string, items: string[]): string[] {
  return items.length ? [`${title}: ${items.join('; ')}`] : [];
}

function digest(snapshot: Snapshot): string[] {
  const { ticker, name, interval, candles, forming } = snapshot;
  const { length } = candles.t;
  return [
    `# Chart of ${ticker}${name && ` (${name})`}, as analysed on ${snapshot.takenAt.slice(0, 10)}`,
    `${length} candles of one ${PERIOD_NOUN[interval]}: ${summariseCandles(snapshot, [...candles.t.keys()])}`,
    `Last candle${forming ? ' (unfinished, so provisional)' : ''}, ${describeCandle(snapshot, length - 1)}`,
  ];
}

function digestDetails(snapshot: Snapshot): string[] {
  const { candles, indicators, config } = snapshot;
  const { t, c } = candles;
  const dated = (text: string, i: number) => `${text} (${candleDate(snapshot, i)})`;
  const path = Array.from({ length: PATH_POINTS }, (_, n) => Math.floor((n * (t.length - 1)) / PATH_POINTS));
  const move = (i: number) => c[i] / c[i - 1] - 1;
  const byMove = [...t.keys()].slice(1).sort((a, b) => move(a) - move(b));
  const newestOfEachKind = new Map(findAlertEvents(t, indicators, config).map(({ kind, index }) => [kind, index]));
  const settings = Object.entries({
    rsi: `RSI ${config.rsiPeriod}, overbought ${config.rsiOverbought}, oversold ${config.rsiOversold}`,
    macd: `MACD ${config.macdFast}, ${config.macdSlow}, ${config.macdSignal}`,
    bbUpper: `Bollinger ${config.bbPeriod}, ${config.bbDev} deviations`,
  });
  return [
    ...listed(
      'Closes along the way',
      [...new Set(path)].map((i) => dated(figure(c[i]), i)),
    ),
    ...listed(
      'Worst and best candle',
      [...byMove.slice(0, 1), ...byMove.slice(-1)].map((i) => dated(formatMove(move(i)), i)),
    ),
    ...listed(
      'Latest events',
      [...newestOfEachKind].map(([kind, i]) => dated(EVENT_NAMES[kind], i)),
    ),
    ...listed(
      'Settings',
      settings.flatMap(([series, text]) => (series in indicators ? text : [])),
    ),
  ];
}

function call(reading: Reading, { interval }: Snapshot): string[] {
  const basis = { level: 'a level on the chart', volatility: 'a typical move for this volatility' };
  const levels = reading.levels
    .slice(0, 6)
    .map(({ kind, price, touches }) => `${kind} ${figure(price)} (touches: ${touches})`);
  return [
    '# Reading',
    `Trend: ${reading.trend}. Direction: ${reading.direction}. Signal: ${reading.signal}.`,
    `Target: ${figure(reading.target)}, ${basis[reading.targetBasis]}.`,
    `Confidence: ${formatChance(reading.confidence)}, the chance that price touches the target within ${formatSpan(reading.horizon, interval)}.`,
    `Invalidation, where the call is wrong: ${figure(reading.invalidation)}, ${basis[reading.invalidationBasis]}.`,
    `80% range for the close at that time: ${figure(reading.rangeLow)} to ${figure(reading.rangeHigh)}.`,
    ...listed('Levels', levels),
  ];
}

function grounds({ divergences, patterns, evidenceFor, evidenceAgainst, caveats }: Reading, most: number): string[] {
  const findings = {
    Divergences: divergences.map(
      ({ bias, indicator, from, to }) =>
        `${bias} in ${indicator.toUpperCase()}, ${isoDate(from.t)} to ${isoDate(to.t)}.`,
    ),
    Patterns: patterns.map(
      ({ name, bias, confirmed, detail }) => `${name} (${bias}, ${confirmed ? '' : 'un'}confirmed): ${detail}`,
    ),
    'For the call': evidenceFor,
    'Against the call': evidenceAgainst,
    Caveats: caveats,
  };
  return Object.entries(findings).map(([title, items]) => `${title}: ${items.slice(0, most).join(' ') || 'none.'}`);
}

/** The instructions, a digest of the whole snapshot and the reading: in full, then ever shorter for small windows. */
export function chartTexts(snapshot: Snapshot, reading: Reading): string[] {
  const [chart, verdict] = [digest(snapshot), call(reading, snapshot)];
  const details = digestDetails(snapshot);
  return [
    [...chart, ...details, ...verdict, ...grounds(reading, Infinity)],
    [...chart, ...details, ...verdict, ...grounds(reading, 2)],
    [...chart, ...verdict, ...grounds(reading, 1)],
    [...chart, ...verdict],
  ].map((lines) => [INSTRUCTIONS, ...lines].join('\n'));
}
