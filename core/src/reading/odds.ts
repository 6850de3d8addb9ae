import type { Snapshot } from '../contract/index.ts';
import { averageRange } from './volatility.ts';

export const HORIZON = 10;

export function typicalMove({ candles }: Snapshot): number {
  return 0.68 * averageRange(candles) * Math.sqrt(HORIZON);
}

export function touchChance(snapshot: Snapshot, price: number): number {
  const distance = Math.abs(Math.log(price / snapshot.candles.c[snapshot.candles.c.length - 1]));
  return 0.5 ** ((distance / typicalMove(snapshot) / 0.65) ** 1.25);
}
