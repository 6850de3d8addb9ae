import { DAY_MS, median, multiple } from '@chart-analyzer/core/candles';
import type { Bar } from '@chart-analyzer/core/contract';
import { formatPrice, isoDate } from '@chart-analyzer/core/format';
import { Refusal } from '../../refusal.ts';
import { rescale, SMALLEST_SPLIT } from './basis.ts';

/** One day in both histories. */
type Pair = [leading: Bar, other: Bar];

const NEARBY_DAYS = 5;
const byDate = (a: Bar, b: Bar) => a.t - b.t;

/**
 * Joins two histories without a false cliff and without losing a day. The one that reaches later sets the price
 * basis, and the other is rescaled by what their nearest shared days show. `factor` is that of the oldest such day.
 */
export function mergeBars(stored: Bar[], offered: Bar[]): { bars: Bar[]; factor: number } {
  const incoming = withKnownVolumes(offered, stored);
  const [leading, other] = incoming.at(-1)!.t >= stored.at(-1)!.t ? [incoming, stored] : [stored, incoming];
  const days = new Map(leading.map((bar) => [bar.t, bar]));
  const pairs = other.flatMap((bar): Pair[] => (days.has(bar.t) ? [[days.get(bar.t)!, bar]] : []));
  if (leading === incoming && pairs.length === stored.length) return { bars: incoming, factor: 1 };
  if (pairs.length === 0) return { bars: joinApart(stored, incoming), factor: 1 };
  requireSameStock(pairs);

  let [pairsPassed, factor] = [0, factorNear(pairs, 0)];
  for (const bar of other) {
    if (days.has(bar.t)) {
      // On the same basis the incoming candle is a correction; on another it has nothing to add.
      if (other === incoming && factor === 1) days.set(bar.t, bar);
      factor = factorNear(pairs, ++pairsPassed);
    } else days.set(bar.t, rescale(bar, factor));
  }
  return { bars: [...days.values()].sort(byDate), factor: factorNear(pairs, 0) };
}

/** A table without volumes must not wipe the stored ones. */
function withKnownVolumes(incoming: Bar[], stored: Bar[]): Bar[] {
  const known = new Map(stored.map((bar) => [bar.t, bar]));
  return incoming.map((bar) => {
    const twin = known.get(bar.t);
    return bar.v === 0 && twin ? { ...bar, v: rescale(twin, bar.c / twin.c).v } : bar;
  });
}

function factorNear(pairs: Pair[], position: number): number {
  const start = Math.max(0, Math.min(position - (NEARBY_DAYS >> 1), pairs.length - NEARBY_DAYS));
  const nearby = pairs.slice(start, start + NEARBY_DAYS);
  const ratios = nearby.flatMap(([a, b]) => [a.o / b.o, a.h / b.h, a.l / b.l, a.c / b.c]);
  if (nearby.length >= 3) return multiple(median(ratios)) < 1.002 ? 1 : median(ratios);
  // A day or two may differ by being corrected or unfinished. Only a split moves every price, and the open shows it best.
  return ratios.every((ratio) => multiple(ratio) >= SMALLEST_SPLIT) ? ratios[0] : 1;
}

/** Whatever the basis, one stock makes the same daily moves in both histories. */
function requireSameStock(pairs: Pair[]): void {
  if (pairs.length < 20) return;
  const moves = pairs.slice(1).map((pair, i) => pair.map((bar, side) => Math.log(bar.c / pairs[i][side].c)));
  const disagreement = median(moves.map(([a, b]) => Math.abs(a - b)));
  if (disagreement > Math.max(0.003, median(moves.map(([a]) => Math.abs(a))) / 2)) {
    throw new Refusal('moves differently from the stored prices on the same days, so it may be another stock');
  }
}

/** With no shared day the basis cannot be measured, so a jump that only a split would explain is refused. */
function joinApart(stored: Bar[], incoming: Bar[]): Bar[] {
  const bars = [...stored, ...incoming].sort(byDate);
  const isNew = new Set(incoming);
  bars.slice(1).forEach((bar, i) => {
    const before = bars[i];
    const believable = 1.35 * Math.exp(0.05 * Math.sqrt((bar.t - before.t) / DAY_MS));
    if (isNew.has(bar) === isNew.has(before) || multiple(bar.o / before.c) <= believable) return;
    const jump = `${formatPrice(before.c)} on ${isoDate(before.t)} to ${formatPrice(bar.o)} on ${isoDate(bar.t)}`;
    throw new Refusal(`would jump from ${jump}, perhaps for a split; include some days that are already stored`);
  });
  return bars;
}
