// Written by eval/reading/fit.ts. Distances are in typical moves.
export const FITTED = {
  '1D': { reachUp: 0.71, reachDown: 0.66, shape: 1.19, rangeLow: -1.37, rangeHigh: 1.42 },
  '1W': { reachUp: 0.8, reachDown: 0.6, shape: 1.09, rangeLow: -1.14, rangeHigh: 1.48 },
  '1M': { reachUp: 0.87, reachDown: 0.58, shape: 1.33, rangeLow: -0.97, rangeHigh: 1.59 },
};
