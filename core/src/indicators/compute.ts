import type { CandleColumns, IndicatorConfig } from '../contract/index.ts';
import { sma, type Series } from './averages.ts';
import { bollinger } from './bollinger.ts';
import { macd } from './macd.ts';
import { rsi } from './rsi.ts';

/** Series by the names that `describeSeries` explains. */
export type IndicatorSeries = Partial<Record<string, Series>>;

/** Every indicator that is switched on. A series that the history is too short for is left out. */
export function computeIndicators({ c, v }: Pick<CandleColumns, 'c' | 'v'>, config: IndicatorConfig): IndicatorSeries {
  const closes = new Float64Array(c);
  const all: IndicatorSeries = {};
  const add = (name: string, series: Series) => {
    if (Number.isFinite(series[series.length - 1])) all[name] = series;
  };

  config.smaPeriods.forEach((period, slot) => {
    if (config.smaEnabled[slot]) add(`sma${period}`, sma(closes, period));
  });
  if (config.bbEnabled) {
    const bands = bollinger(closes, config.bbPeriod, config.bbDev);
    add('bbUpper', bands.upper);
    add('bbMiddle', bands.middle);
    add('bbLower', bands.lower);
  }
  if (config.volMaEnabled) {
    const volumes = new Float64Array(v);
    for (const period of [config.volMaShort, config.volMaLong]) add(`volMa${period}`, sma(volumes, period));
  }
  if (config.rsiEnabled) add('rsi', rsi(closes, config.rsiPeriod));
  if (config.macdEnabled) {
    const { line, signal, histogram } = macd(closes, config.macdFast, config.macdSlow, config.macdSignal);
    add('macd', line);
    add('macdSignal', signal);
    add('macdHistogram', histogram);
  }
  return all;
}
