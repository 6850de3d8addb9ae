import type { IndicatorConfig } from '../contract/index.ts';

export type AlertKind = 'rsi_overbought' | 'rsi_oversold' | 'macd_bull_cross' | 'macd_bear_cross';

export interface AlertEvent {
  kind: AlertKind;
  index: number;
  candleT: number;
}

/** A computed series, where blank is NaN, or a snapshot's, where it is null. */
type Values = ArrayLike<number | null>;

/** RSI zone crossings and MACD crossovers, oldest first. */
export function findAlertEvents(
  times: readonly number[],
  { rsi, macdHistogram }: Partial<Record<string, Values>>,
  { rsiOverbought, rsiOversold }: IndicatorConfig,
): AlertEvent[] {
  const events: AlertEvent[] = [];
  const add = (kind: AlertKind, index: number) => events.push({ kind, index, candleT: times[index] });
  let rsiBefore = NaN;
  // A histogram that only touches zero has not crossed, so zeros are skipped.
  let lastNonZero = 0;
  for (let i = 0; i < times.length; i++) {
    const rsiNow = rsi?.[i] ?? NaN;
    if (rsiNow > rsiOverbought && rsiBefore <= rsiOverbought) add('rsi_overbought', i);
    if (rsiNow < rsiOversold && rsiBefore >= rsiOversold) add('rsi_oversold', i);
    rsiBefore = rsiNow;

    const histogram = macdHistogram?.[i];
    if (!histogram) continue;
    if (histogram * lastNonZero < 0) add(histogram > 0 ? 'macd_bull_cross' : 'macd_bear_cross', i);
    lastNonZero = histogram;
  }
  return events;
}
