import type { Bar } from '@chart-analyzer/core/contract';

// A history is one value, since it is read and rescaled as a whole: t, o, h, l, c, v as little-endian doubles.
const BAR_BYTES = 48;

const viewOf = (bytes: Buffer) => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

export function packBars(bars: readonly Bar[]): Buffer {
  const bytes = Buffer.alloc(bars.length * BAR_BYTES);
  const view = viewOf(bytes);
  bars.forEach(({ t, o, h, l, c, v }, i) => {
    [t, o, h, l, c, v].forEach((value, field) => view.setFloat64(i * BAR_BYTES + field * 8, value, true));
  });
  return bytes;
}

export function unpackBars(bytes: Buffer): Bar[] {
  const view = viewOf(bytes);
  const read = (offset: number) => view.getFloat64(offset, true);
  const bars: Bar[] = [];
  for (let at = 0; at < bytes.length; at += BAR_BYTES) {
    bars.push({ t: read(at), o: read(at + 8), h: read(at + 16), l: read(at + 24), c: read(at + 32), v: read(at + 40) });
  }
  return bars;
}
