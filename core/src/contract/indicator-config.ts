import { z } from 'zod';

export const INDICATOR_GROUPS = ['sma', 'bollinger', 'volume', 'rsi', 'macd'] as const;
export const indicatorGroupSchema = z.enum(INDICATOR_GROUPS);
export const MAX_PERIOD = 250;

function between(min: number, max: number, rule = `Use a number from ${min} to ${max}`) {
  return z.number(rule).min(min, rule).max(max, rule);
}

const periodRule = `Use a whole number from 2 to ${MAX_PERIOD}`;
// A refinement rather than int(), which would keep the order rules below from being reported.
const period = between(2, MAX_PERIOD, periodRule).refine(Number.isInteger, periodRule);
const toggle = z.boolean().default(true);

export const indicatorConfigSchema = z
  .object({
    smaPeriods: z.array(period).length(4).default([5, 20, 50, 200]),
    smaEnabled: z.array(z.boolean()).length(4).default([true, true, true, true]),
    rsiEnabled: toggle,
    rsiPeriod: period.default(14),
    rsiOverbought: between(1, 99).default(70),
    rsiOversold: between(1, 99).default(30),
    macdEnabled: toggle,
    macdFast: period.default(12),
    macdSlow: period.default(26),
    macdSignal: period.default(9),
    bbEnabled: toggle,
    bbPeriod: period.default(20),
    bbDev: between(0.5, 4).default(2),
    volMaEnabled: toggle,
    volMaShort: period.default(5),
    volMaLong: period.default(20),
  })
  .refine((config) => config.macdFast < config.macdSlow, { path: ['macdFast'], error: 'Fast must be lower than slow' })
  .refine((config) => config.rsiOversold < config.rsiOverbought, {
    path: ['rsiOversold'],
    error: 'Oversold must be lower than overbought',
  });

export type IndicatorConfig = z.infer<typeof indicatorConfigSchema>;
export type IndicatorGroup = z.infer<typeof indicatorGroupSchema>;

export const DEFAULT_INDICATOR_CONFIG: IndicatorConfig = indicatorConfigSchema.parse({});
