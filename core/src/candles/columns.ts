import type { Bar, CandleColumns } from '../contract/index.ts';

export function toColumns(bars: readonly Bar[]): CandleColumns {
  const columns: CandleColumns = { t: [], o: [], h: [], l: [], c: [], v: [] };
  for (const { t, o, h, l, c, v } of bars) {
    columns.t.push(t);
    columns.o.push(o);
    columns.h.push(h);
    columns.l.push(l);
    columns.c.push(c);
    columns.v.push(v);
  }
  return columns;
}

export function toBars({ t, o, h, l, c, v }: CandleColumns): Bar[] {
  return t.map((time, i) => ({ t: time, o: o[i], h: h[i], l: l[i], c: c[i], v: v[i] }));
}
