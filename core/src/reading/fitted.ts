// Written by eval/reading/fit.ts. Drift is in log terms; distances are in typical moves.
export const FITTED = {
  '1D': { reach: 0.685, shape: 1.185, drift: 0.0015, rangeLow: -1.37, rangeHigh: 1.42 },
  '1W': { reach: 0.685, shape: 1.09, drift: 0.012, rangeLow: -1.14, rangeHigh: 1.48 },
  '1M': { reach: 0.709, shape: 1.361, drift: 0.036, rangeLow: -0.97, rangeHigh: 1.59 },
};
