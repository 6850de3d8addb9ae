// Rewrites core/src/reading/fitted.ts. Run it after changing how the reading picks targets or measures volatility.
import { writeFileSync } from 'node:fs';
import { INTERVALS } from '@chart-analyzer/core/contract';
import { roundTo } from '@chart-analyzer/core/format';
import { chanceOfReaching } from '../../core/src/reading/odds.ts';
import { mean, walkForward, type Trial } from './walk-forward.ts';

/** The hundredth in a range that gives the least loss. */
function best(from: number, to: number, loss: (value: number) => number): number {
  const values = Array.from({ length: Math.round((to - from) * 100) }, (_, i) => roundTo(from + i / 100, 2));
  const losses = values.map(loss);
  return values[losses.indexOf(Math.min(...losses))];
}

function movesTo({ close, move }: Trial, price: number): number {
  return Math.log(price / close) / move;
}

function fit(trials: Trial[]) {
  const odds = { up: 0.6, down: 0.6, shape: 1.2 };
  const logLoss = (tried: typeof odds) =>
    mean(trials, (trial) => {
      const { target, direction } = trial.reading;
      const chance = chanceOfReaching(movesTo(trial, target), tried[direction], tried.shape);
      return -Math.log(trial.touched ? chance : 1 - chance);
    });
  for (let round = 0; round < 3; round++) {
    for (const key of ['up', 'down', 'shape'] as const)
      odds[key] = best(0.3, 2, (value) => logLoss({ ...odds, [key]: value }));
  }
  const outcomes = trials.map((trial) => movesTo(trial, trial.finalClose)).sort((a, b) => a - b);
  const [rangeLow, rangeHigh] = [0.1, 0.9].map((share) => roundTo(outcomes[Math.floor(share * outcomes.length)], 2));
  return { reachUp: odds.up, reachDown: odds.down, shape: odds.shape, rangeLow, rangeHigh };
}

const rows = INTERVALS.map((interval) => {
  const fields = Object.entries(fit(walkForward('fitted', interval))).map((field) => field.join(': '));
  return `  '${interval}': { ${fields.join(', ')} },\n`;
});
const source = `// Written by eval/reading/fit.ts. Distances are in typical moves.\nexport const FITTED = {\n${rows.join('')}};\n`;
writeFileSync('core/src/reading/fitted.ts', source);
console.log(source);
