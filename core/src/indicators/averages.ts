/** One value per candle. NaN is blank: the history before it is too short. */
export type Series = Float64Array;

/** A series whose values before `firstValue` are blank. */
export function blankUntil(length: number, firstValue: number): Series {
  return new Float64Array(length).fill(NaN, 0, firstValue);
}

export function sma(values: ArrayLike<number>, period: number): Series {
  const length = values.length;
  const result = blankUntil(length, period - 1);
  let sum = 0;
  for (let i = 0; i < period - 1 && i < length; i++) sum += values[i];
  for (let i = period - 1; i < length; i++) {
    sum += values[i];
    result[i] = sum / period;
    sum -= values[i - period + 1];
  }
  return result;
}

/** Starts from the mean of the first `period` values at or after `start`. */
export function ema(values: ArrayLike<number>, period: number, start = 0): Series {
  const length = values.length;
  const first = start + period - 1;
  const result = blankUntil(length, first);
  if (first >= length) return result;
  // Averaging offsets from the first value keeps flat prices exactly flat, so they give no MACD crossover.
  let offsets = 0;
  for (let i = start; i <= first; i++) offsets += values[i] - values[start];
  let average = values[start] + offsets / period;
  result[first] = average;
  const weight = 2 / (period + 1);
  for (let i = first + 1; i < length; i++) {
    average += (values[i] - average) * weight;
    result[i] = average;
  }
  return result;
}
