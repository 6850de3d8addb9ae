import type { Claim } from './claims.ts';
import type { Facts } from './facts.ts';
import { states } from './figures.ts';

/** The figure stands, has nothing behind it, or should be this number. */
export type Verdict = 'stands' | 'unfounded' | number;

const HEDGED = /(?:\b(?:about|around|near(?:ly)?|roughly|approximately|almost|some)|~) *$/i;
const AMOUNT_BEFORE =
  /\b(?:by|up|down|gain\w*|los(?:e|ing|t)|(?<!stop.)loss|(?<!take.)profit|risk\w*|reward|difference|gap|move|spread|width|dividend)(?: (?:of|is|about|around|roughly|nearly))* +$/i;
const AMOUNT_AFTER =
  /^ *(?:(?:a|per) share )?(?:above|below|higher|lower|more|less|away|apart|short|gain|loss|profit|move|wide|of (?:up|down)side)\b/i;
const LEVEL_BEFORE = /\b(?:at|to|near|around|of|above|below|toward|reach|hit) +$/i;
const OSCILLATOR = /\b(?:rsi|macd|histogram|overbought|oversold|ratio)\b/i;

/** "$5 above the average" is a distance, where "at $150 above the average" is a price. */
export function isDistance({ link, rest }: Claim): boolean {
  return AMOUNT_AFTER.test(rest) && !/\b(?:at|to) +$/i.test(link);
}

export function isPrice(claim: Claim, facts: Facts): boolean {
  const { figure, lead, link, rest } = claim;
  const isAmount = AMOUNT_BEFORE.test(lead + link) || isDistance(claim) || /^ *shares\b/i.test(rest);
  if (figure.unit === '%' || figure.value <= 0 || figure.step > 1 || isAmount) return false;
  if (figure.unit === '$') return true;
  const { h, l } = facts.briefing.snapshot.candles;
  const plausible = figure.value > Math.min(...l) / 2 && figure.value < Math.max(...h) * 3;
  const isWholeOscillatorLevel = figure.step === 1 && figure.value <= 100 && OSCILLATOR.test(lead + link + rest);
  return plausible && !isWholeOscillatorLevel && (figure.step < 1 || LEVEL_BEFORE.test(lead + link));
}

export function agrees({ figure, link }: Claim, values: readonly (number | null | undefined)[]): boolean {
  const hedged = HEDGED.test(link);
  return values.some((value) => typeof value === 'number' && states(figure, value, hedged));
}

/** A price that is tied to no one value need only come from the data or the conversation. */
export function judgeLoose(claim: Claim, facts: Facts): Verdict {
  const { figure } = claim;
  if (!isPrice(claim, facts) || facts.inReading(figure) || facts.inSeries(figure)) return 'stands';
  return facts.saidBy('user', figure) || facts.saidBy('assistant', figure) ? 'stands' : 'unfounded';
}
