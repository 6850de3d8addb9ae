import type { Reading, Snapshot } from '../contract/index.ts';
import { formatDollars, roundPrice, roundTo } from '../format/index.ts';
import { openChart } from './chart.ts';
import { findLevels } from './levels.ts';
import { HORIZON, touchChance, typicalMove } from './odds.ts';

export function readChart(snapshot: Snapshot): Reading {
  const chart = openChart(snapshot);
  const recent = chart.c.slice(-50);
  const mean = recent.reduce((sum, close) => sum + close) / recent.length;
  const side = chart.close >= mean ? 1 : -1;
  const at = (moves: number) => roundPrice(chart.close * Math.exp(moves * typicalMove(snapshot)));
  const target = at(0.7 * side);
  return {
    direction: side > 0 ? 'up' : 'down',
    signal: 'hold',
    target,
    targetBasis: 'volatility',
    invalidation: at(-0.7 * side),
    invalidationBasis: 'volatility',
    horizon: HORIZON,
    confidence: roundTo(touchChance(snapshot, target), 2),
    rangeLow: at(-1.25),
    rangeHigh: at(1.25),
    trend: side > 0 ? 'up' : 'down',
    levels: findLevels(chart),
    divergences: [],
    patterns: [],
    evidenceFor: [`Price is ${side > 0 ? 'above' : 'below'} its recent mean of ${formatDollars(mean)}.`],
    evidenceAgainst: [],
    caveats: [],
  };
}
