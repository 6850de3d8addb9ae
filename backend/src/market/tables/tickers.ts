import { canonicalTicker, tickerSchema } from '@chart-analyzer/core/contract';

/** One spelling for "NYSE:BRK/B", "BRK-B.US" and "BRK.B"; a preferred share such as "ABR$D" becomes ABR.PD. */
export function readTicker(text: string): string | undefined {
  const bare = canonicalTicker(text.replace(/^\w+:/, '').replace(/(?<=\w)[$^](?=\w?$)/, '.P'));
  return tickerSchema.safeParse(bare.replace(/\.(US(\.EQUITY)?|OQ?|N)?$/, '')).data;
}

/** For text that may or may not be a ticker, such as a key or a title: only short capitals count. */
export function looksLikeTicker(value: unknown): value is string {
  return typeof value === 'string' && /^([A-Z]+:)?[A-Z]{1,5}([-./][A-Z]{1,2}){0,2}$/.test(value.trim());
}
