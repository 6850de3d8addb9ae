import { aggregateBars, foldTick } from '@chart-analyzer/core/candles';
import type { Bar, Interval, Tick } from '@chart-analyzer/core/contract';

/** Older candles are kept only while they are on the same price basis as the fresh ones, which a split ends. */
export function withFreshBars(held: readonly Bar[], fresh: Bar[]): Bar[] {
  const joint = held.findIndex(({ t }) => t === fresh[0]?.t);
  return joint > 0 && held[joint].c === fresh[0].c ? [...held.slice(0, joint), ...fresh] : fresh;
}

export function withTicks(daily: readonly Bar[], ticks: readonly Tick[]): Bar[] {
  const bars = [...daily];
  for (const tick of ticks) {
    const last = bars.at(-1);
    const folded = foldTick(last, tick);
    if (last && folded.t > last.t) bars[bars.length - 1] = { ...last, forming: false };
    bars[folded.t === last?.t ? bars.length - 1 : bars.length] = folded;
  }
  return bars;
}

/** Rebuilds the last week or month, and any after it, from daily candles that have taken in trades. */
export function withFormingPeriod(bars: Bar[], daily: readonly Bar[], interval: Interval): Bar[] {
  const last = bars.at(-1);
  if (!last) return bars;
  const rebuilt = aggregateBars(
    daily.filter(({ t }) => t >= last.t),
    interval,
  );
  // Another open means that one of the two is from before a split, and is about to be fetched again.
  return rebuilt[0]?.o === last.o ? [...bars.slice(0, -1), ...rebuilt] : bars;
}
