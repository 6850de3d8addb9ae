import type { ChartPattern } from '../../contract/index.ts';
import type { Chart } from '../chart.ts';
import { findSwings, type Swing } from '../swings.ts';
import { rangeBreak, triangle } from './ranges.ts';
import { doubleTurn, headAndShoulders } from './reversals.ts';

/** Reversal sizes in average candles. The coarser ones see a large pattern through the wiggles inside it. */
const SCALES = [6, 3.5, 2];

/** Patterns that span many candles: the largest recent one of each family. */
export function findShapes(chart: Chart): ChartPattern[] {
  const scales = SCALES.map((reversal) => findSwings(chart, chart.unit, reversal));
  const search = (size: number, match: (chart: Chart, swings: Swing[]) => ChartPattern | undefined) =>
    scales
      .flatMap((swings) => [0, 1, 2].map((newer) => swings.slice(-size - newer, -newer || undefined)))
      .map((run) => (run.length === size ? match(chart, run) : undefined))
      .find(Boolean);

  const turn = search(5, headAndShoulders) ?? search(3, doubleTurn);
  const onUnfinishedCandle = (pattern: ChartPattern) => chart.forming && pattern.to === chart.t[chart.last];
  return [turn, search(5, triangle), rangeBreak(chart)]
    .filter((pattern) => pattern !== undefined)
    .map((pattern) => (onUnfinishedCandle(pattern) ? { ...pattern, confirmed: false } : pattern));
}
