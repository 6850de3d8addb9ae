import { TOPICS } from '../trading-talk.ts';
import { varied, type Passage } from './passages.ts';

const ASKS =
  /\?\W*$|^\W*(?:(?:and|so|but|ok|okay|please|now)\W+)*(?:what|why|how|which|where|is|are|does|did|can|could|should|would|explain|tell|show|describe|give|walk|compare|summari[sz]e)\b/i;
/** Speaks of the user, as "should I" and "I wonder" do not. */
const ABOUT_SELF =
  /\b(?:my|mine|our|im|ive)\b|(?<!\b(?:should|can|could|do|would|shall|might|did) )\b(?:i|we)\b(?! (?:wonder|see|guess|get it|understand|was wondering))/i;
const STANDING_WORDS =
  /\b(?:remember|note|record|fyi|keep in mind|from now on|always|never|actually|instead|correction|changed?|moved|raised|lowered|no longer|make (?:that|it))\b/i;
const PERSONAL_TOPICS = new Set(TOPICS.filter(({ personal }) => personal).map(({ name }) => name));
const WORTH_KEEPING = 4.3;
const WEIGHTY_RARITY = 0.7;
const SAME_WORDING = 6;

const isPersonal = (terms: string[]) => terms.some((term) => PERSONAL_TOPICS.has(term));

function weight({ text, terms, rarity }: Passage): number {
  const aboutSelf = ABOUT_SELF.test(text);
  const asks = ASKS.test(text);
  if (asks && !aboutSelf) return 0;
  const signs = [aboutSelf, !asks, /\d/.test(text), STANDING_WORDS.test(text), isPersonal(terms)];
  return signs.filter(Boolean).length + 4 * rarity;
}

/**
 * What the user has stated rather than asked, weightiest first. These are kept whatever the question, because no
 * search can tell that "am I in profit?" needs "I bought at 163".
 */
export function userStatements(passages: readonly Passage[]): Passage[] {
  const own = passages.filter(({ byUser }) => byUser);
  const weights = own.map(weight);
  own.forEach(({ text, turn }, i) => {
    // "I moved my stop. It is 150 now." The figure is worth as much as the sentence that says what it is.
    if (own[i - 1]?.turn === turn && weights[i] && /\d/.test(text)) weights[i] = Math.max(weights[i], weights[i - 1]);
  });
  const kept = [...own.keys()]
    .filter((i) => weights[i] >= WORTH_KEEPING)
    .sort((a, b) => weights[b] - weights[a] || b - a);
  return varied(
    kept.map((i) => own[i]),
    SAME_WORDING,
  );
}

/** A statement that is no stock remark: it gives a figure for the user's own affairs, or is worded like few others. */
export function isWeighty({ text, terms, rarity }: Passage): boolean {
  const givesFigure = /\d/.test(text) && !ASKS.test(text);
  return rarity > WEIGHTY_RARITY || (givesFigure && (terms.length < 3 || isPersonal(terms)));
}
