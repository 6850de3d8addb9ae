import type { Bar, CandleColumns } from '../contract/index.ts';

export function toColumns(bars: readonly Bar[]): CandleColumns {
  return {
    t: bars.map((bar) => bar.t),
    o: bars.map((bar) => bar.o),
    h: bars.map((bar) => bar.h),
    l: bars.map((bar) => bar.l),
    c: bars.map((bar) => bar.c),
    v: bars.map((bar) => bar.v),
  };
}

export function toBars({ t, o, h, l, c, v }: CandleColumns): Bar[] {
  return t.map((time, i) => ({ t: time, o: o[i], h: h[i], l: l[i], c: c[i], v: v[i] }));
}
