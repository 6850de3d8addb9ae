import { z } from 'zod';
import { indicatorConfigSchema } from './indicator-config.ts';
import { intervalSchema, tickerSchema } from './market.ts';

export const MAX_SNAPSHOT_CANDLES = 500;
const MAX_SERIES = 24;
const YEAR_2200 = Date.UTC(2200, 0, 1);

function column<Value extends z.ZodType>(value: Value) {
  return z.array(value).max(MAX_SNAPSHOT_CANDLES, `holds more than ${MAX_SNAPSHOT_CANDLES} candles`);
}

export const candleTimeSchema = z.number().min(-YEAR_2200).max(YEAR_2200);
const prices = column(z.number().min(1e-8, 'must be above zero').max(1e12));

const candleColumnsSchema = z.object({
  t: column(candleTimeSchema).min(1, 'holds no candles'),
  o: prices,
  h: prices,
  l: prices,
  c: prices,
  v: column(z.number().nonnegative()),
});

// Counted before any is checked, so that a flood of names is refused at once.
const fewSeries = z.custom((series) => Object.keys(series ?? {}).length <= MAX_SERIES, {
  error: `holds more than ${MAX_SERIES} series`,
  abort: true,
});

export const snapshotSchema = z
  .object({
    ticker: tickerSchema,
    name: z.string().max(300).default(''),
    interval: intervalSchema,
    takenAt: z.iso.datetime({ offset: true }),
    /** Whether the last candle was unfinished, which makes its signals provisional. */
    forming: z.boolean().default(false),
    candles: candleColumnsSchema,
    /** Series by name (see `describeSeries`), aligned with the candles, null where blank. */
    indicators: fewSeries
      .pipe(z.record(z.string().regex(/^[a-z]\w{0,23}$/i), column(z.number().nullable())))
      .default({}),
    config: indicatorConfigSchema.prefault({}),
  })
  .superRefine(({ candles, indicators }, context) => {
    const refuse = (path: string[], message: string) => context.addIssue({ code: 'custom', path, message });
    for (const [part, columns] of Object.entries({ candles, indicators })) {
      for (const [name, values] of Object.entries(columns)) {
        if (values.length !== candles.t.length) refuse([part, name], 'must be as long as candles.t');
      }
    }
    if (candles.t.some((t, i) => i > 0 && t <= candles.t[i - 1])) refuse(['candles', 't'], 'must run oldest first');
    if (candles.h.some((high, i) => high < candles.l[i])) refuse(['candles', 'h'], 'has a high below its low');
  });

export type CandleColumns = z.infer<typeof candleColumnsSchema>;
export type Snapshot = z.infer<typeof snapshotSchema>;
