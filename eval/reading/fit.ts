// Rewrites core/src/reading/fitted.ts. Run it after changing how the reading picks targets or measures volatility.
import { writeFileSync } from 'node:fs';
import { INTERVALS } from '@chart-analyzer/core/contract';
import { roundTo } from '@chart-analyzer/core/format';
import { movesTo, touchChance } from '../../core/src/reading/odds.ts';
import { mean, walkForward, type Trial } from './walk-forward.ts';

/** Every stock in the data survived to its end, so it drifted up faster than a stock picked today should. */
const DRIFT_KEPT = 0.75;

/** Where a loss with a single dip is least, by ternary search. */
function lowest(loss: (value: number) => number, from: number, to: number): number {
  if (to - from < 0.0002) return roundTo(from, 3);
  const third = (to - from) / 3;
  return loss(from + third) <= loss(to - third) ? lowest(loss, from, to - third) : lowest(loss, from + third, to);
}

function fit(trials: Trial[]) {
  const outcomes = trials.map((trial) => movesTo(trial, trial.finalClose)).sort((a, b) => a - b);
  const [rangeLow, rangeHigh] = [0.1, 0.9].map((share) => roundTo(outcomes[Math.floor(share * outcomes.length)], 2));
  const fitted = { reach: 0.7, shape: 1.2, drift: 0, rangeLow, rangeHigh };
  const logLoss = (tried: typeof fitted) =>
    mean(trials, (trial) => {
      const chance = touchChance(trial, trial.reading.target, tried);
      return -Math.log(trial.touched ? chance : 1 - chance);
    });
  for (let round = 0; round < 4; round++) {
    for (const key of ['reach', 'shape', 'drift'] as const) {
      fitted[key] = lowest((value) => logLoss({ ...fitted, [key]: value }), 0, key === 'drift' ? 0.1 : 2);
    }
  }
  return { ...fitted, drift: roundTo(fitted.drift * DRIFT_KEPT, 4) };
}

const rows = INTERVALS.map((interval) => {
  const fields = Object.entries(fit(walkForward('fitted', interval))).map((field) => field.join(': '));
  return `  '${interval}': { ${fields.join(', ')} },\n`;
});
const source = `// Written by eval/reading/fit.ts. Drift is in log terms; distances are in typical moves.\nexport const FITTED = {\n${rows.join('')}};\n`;
writeFileSync('core/src/reading/fitted.ts', source);
console.log(source);
