import type { Level } from '@chart-analyzer/core/contract';
import { formatDollars, formatMove, formatSpan, formatWhen, PERIOD_NOUN } from '@chart-analyzer/core/format';
import { describeDivergence, INDICATOR_NOTES, trendNote } from '@chart-analyzer/core/reading';
import { boldPrice, bullets, formatShare, priceAndMove, type Blocks, type Desk } from '../desk.ts';

export const CANDLE_LESSON =
  'Each candle is one period of trading. Its body runs from the open to the close, and its thin wicks reach to the high and the low.';

const PATTERN_LESSONS: [name: RegExp, lesson: string][] = [
  [/double[ -]top/i, 'A double top is two failures at about one price, a hint that a rise is ending.'],
  [/double[ -]bottom/i, 'A double bottom is two bounces from about one price, a hint that a fall is ending.'],
  [
    /shoulders/i,
    'In a head and shoulders, the third push falls short of the second, a hint that the trend is turning.',
  ],
  [/triangle/i, 'In a triangle the swings shrink until price breaks out, often sharply.'],
  [/break ?(?:out|down)/i, 'Leaving a long range suggests that one side has won, as long as price stays outside it.'],
  [/engulfing/i, 'An engulfing candle wipes out the previous one, a brief sign that control has changed hands.'],
  [/hammer|shooting star/i, 'A hammer or shooting star is one candle whose long wick hints at a turn.'],
  [/(?:morning|evening) star/i, 'A morning or evening star is a turn that takes three candles.'],
  [/doji/i, 'A doji closes where it opened, so neither side won.'],
];

export function lastPrice({ chart }: Desk): string {
  const { ticker, forming, close, c, last } = chart;
  const change = last > 0 ? ` (${formatMove(close / c[last - 1] - 1)} on the ${PERIOD_NOUN[chart.interval]})` : '';
  return `${ticker} ${forming ? 'was trading' : 'closed'} at ${boldPrice(close)} ${chart.when(last)}${change}.`;
}

export function trend({ chart }: Desk): Blocks {
  const whole = `Across all ${formatSpan(chart.last + 1, chart.interval)} on the chart, price went from ${formatDollars(chart.c[0])} to ${formatDollars(chart.close)} (${formatMove(chart.close / chart.c[0] - 1, 1)}).`;
  return [
    chart.last > 60 ? `${trendNote(chart).text} ${whole}` : trendNote(chart).text,
    INDICATOR_NOTES.sma(chart)
      .map(({ text }) => text)
      .join(' '),
  ];
}

/** "turned there 3 times, most recently on Jan 6, 2025". */
export function turnsAt({ chart }: Desk, { touches, dates }: Level): string {
  const count = ['once', 'twice'][touches - 1] ?? `${touches} times`;
  const latest = dates.slice(-1).map((t) => `, ${touches > 1 ? 'most recently ' : ''}${formatWhen(t, chart.interval)}`);
  return `turned there ${count}${latest.join('')}`;
}

function levelsOfKind(desk: Desk, kind: Level['kind']): Blocks {
  const { chart, reading } = desk;
  const found = reading.levels.filter((level) => level.kind === kind);
  const [meaning, edge, extreme] =
    kind === 'support'
      ? ['**Support** is a price below, where buyers may step in.', 'low', Math.min(...chart.l)]
      : ['**Resistance** is a price above, where sellers may step in.', 'high', Math.max(...chart.h)];
  if (found.length === 0)
    return [`${meaning} No past turn lies on that side; the ${edge} of the chart is ${boldPrice(extreme)}.`];
  return [meaning, bullets(found.map((level) => `${priceAndMove(desk, level.price)}: ${turnsAt(desk, level)}`))];
}

export function levels(desk: Desk, question = ''): Blocks {
  const support = /support|floor/i.test(question);
  const resistance = /resist|ceiling|overhead/i.test(question);
  return [
    ...(resistance || !support ? levelsOfKind(desk, 'resistance') : []),
    ...(support || !resistance ? levelsOfKind(desk, 'support') : []),
  ];
}

export function divergences({ chart, reading }: Desk): Blocks {
  const lesson =
    'A divergence is when price reaches a new high or low but momentum does not, a hint that the move is tiring.';
  const searched = ['rsi', 'macd'].filter((name) => name in chart.indicators).map((name) => name.toUpperCase());
  if (reading.divergences.length > 0) {
    return [lesson, bullets(reading.divergences.map((found) => describeDivergence(found, chart.interval)))];
  }
  const finding =
    searched.length > 0
      ? `There is no recent divergence in ${searched.join(' or ')}.`
      : 'Finding one takes RSI or MACD, and this snapshot holds neither.';
  return [`${lesson} ${finding}`];
}

export function patterns({ reading }: Desk, question = ''): Blocks {
  const lessonOn = (name: string) => PATTERN_LESSONS.find(([pattern]) => pattern.test(name))?.[1] ?? '';
  const absent = PATTERN_LESSONS.filter(
    ([pattern]) => pattern.test(question) && !reading.patterns.some(({ name }) => pattern.test(name)),
  );
  const found = reading.patterns.map(({ name, bias, detail }) =>
    `**${name}** (${bias}). ${detail} ${lessonOn(name)}`.trim(),
  );
  const none =
    'There is no clear chart pattern near the last candle. I look for double tops and bottoms, head and shoulders, triangles, range breakouts and the common candlestick patterns.';
  return [
    ...absent.map(([, lesson]) => `${lesson} I see none near the end of this chart.`),
    bullets(found) || (absent.length === 0 && none),
  ];
}

export function volatility({ chart, horizon }: Desk): string {
  return `In an average ${PERIOD_NOUN[chart.interval]}, ${chart.ticker} covers about **${formatShare(chart.unit)}** from low to high, gaps included, or ${formatDollars(chart.unit * chart.close)}. Over ${horizon}, a move of ${formatShare(chart.move)} either way would be ordinary.`;
}
