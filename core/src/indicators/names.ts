import type { IndicatorConfig, IndicatorGroup, Interval } from '../contract/index.ts';
import { PERIOD_NOUN } from '../format/index.ts';

export const GROUP_LABELS: Record<IndicatorGroup, string> = {
  sma: 'SMA',
  bollinger: 'Bollinger Bands',
  volume: 'Volume averages',
  rsi: 'RSI',
  macd: 'MACD',
};

export interface SeriesDescription {
  group: IndicatorGroup;
  label: string;
  period: number;
}

/** What a series name stands for; undefined for a name that this release does not know. */
export function describeSeries(
  name: string,
  config: IndicatorConfig,
  interval: Interval,
): SeriesDescription | undefined {
  const [, average, digits] = /^(sma|volMa)(\d+)$/.exec(name) ?? [];
  const period = Number(digits);
  switch (average ?? name) {
    case 'sma':
      return average ? { group: 'sma', label: `SMA ${period}`, period } : undefined;
    case 'volMa':
      return average
        ? { group: 'volume', label: `${period}-${PERIOD_NOUN[interval]} average volume`, period }
        : undefined;
    case 'bbUpper':
    case 'bbMiddle':
    case 'bbLower':
      return { group: 'bollinger', label: `${name.slice(2).toLowerCase()} Bollinger Band`, period: config.bbPeriod };
    case 'rsi':
      return { group: 'rsi', label: 'RSI', period: config.rsiPeriod };
    case 'macd':
      return { group: 'macd', label: 'MACD', period: config.macdSlow };
    case 'macdSignal':
      return { group: 'macd', label: 'MACD signal line', period: config.macdSignal };
    case 'macdHistogram':
      return { group: 'macd', label: 'MACD histogram', period: config.macdSignal };
    default:
      return undefined;
  }
}
