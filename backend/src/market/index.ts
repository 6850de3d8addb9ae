import type { Settings } from '../settings.ts';
import { Market } from './market.ts';
import { openStore } from './store/open.ts';

export type { Market };

/** Contacts nothing: sources are fetched on demand. Tests pass their own clock as `now`. */
export async function openMarket(settings: Settings, now: () => number = Date.now): Promise<Market> {
  return new Market(settings, openStore(settings.DATA_DIR), now);
}
