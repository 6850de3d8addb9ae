import { httpApi } from './http-api';
import type { MarketApi } from './market-api';

// The setting is fixed when the app is built, so an ordinary build holds no stand-in at all.
export const api: MarketApi =
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  process.env.EXPO_PUBLIC_STAND_IN === '1' ? require('./stand-in-api').standInApi : httpApi;
