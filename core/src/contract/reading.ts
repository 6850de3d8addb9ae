import { z } from 'zod';
import { candleTimeSchema } from './snapshot.ts';

const price = z.number().positive();
const sentence = z.string().max(600);
const bias = z.enum(['bullish', 'bearish', 'neutral']);

function list<Item extends z.ZodType>(item: Item) {
  return z.array(item).max(24).default([]);
}

const levelSchema = z.object({
  kind: z.enum(['support', 'resistance']),
  price,
  touches: z.number(),
  /** The `t` of each candle that turned at this level, oldest first. */
  dates: z.array(candleTimeSchema).max(500),
});

const swingSchema = z.object({ t: candleTimeSchema, price, value: z.number() });

const divergenceSchema = z.object({ indicator: z.enum(['rsi', 'macd']), bias, from: swingSchema, to: swingSchema });

const patternSchema = z.object({
  /** As shown to the user, such as "Double top". */
  name: z.string().max(60),
  bias,
  from: candleTimeSchema,
  to: candleTimeSchema,
  confirmed: z.boolean(),
  /** One plain sentence with this chart's prices. */
  detail: sentence,
});

/** Stored with every conversation, so fields may only be added, each with a default. */
export const readingSchema = z.object({
  direction: z.enum(['up', 'down']),
  signal: z.enum(['buy', 'sell', 'hold']),
  target: price,
  /** Whether the target is a level on the chart or a typical move for this volatility. */
  targetBasis: z.enum(['level', 'volatility']).default('volatility'),
  invalidation: price,
  invalidationBasis: z.enum(['level', 'volatility']).default('volatility'),
  /** In candles. */
  horizon: z.number().int().min(1).max(500),
  /** The chance that price touches the target within the horizon. */
  confidence: z.number().min(0).max(1),
  /** An 80% interval for the close at the horizon. */
  rangeLow: price,
  rangeHigh: price,
  trend: z.enum(['up', 'down', 'sideways']).default('sideways'),
  levels: list(levelSchema),
  divergences: list(divergenceSchema),
  patterns: list(patternSchema),
  /** Plain sentences, strongest first, for and against the direction. */
  evidenceFor: list(sentence),
  evidenceAgainst: list(sentence),
  /** What the reading lacked, such as a short history or an unfinished last candle. */
  caveats: list(sentence),
});

export type Reading = z.infer<typeof readingSchema>;
export type Level = z.infer<typeof levelSchema>;
export type Divergence = z.infer<typeof divergenceSchema>;
export type ChartPattern = z.infer<typeof patternSchema>;
