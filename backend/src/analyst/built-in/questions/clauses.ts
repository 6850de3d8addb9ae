import { splitSentences } from '../../sentences.ts';

const ASKING = String.raw`(?:what|whats|why|how|when|where|which|who|remind|recall|tell|explain|show|describe|give|list|summari[sz]e|analy[sz]e|compare|teach|define|walk|identify|find|check)\b`;
const INVERTED = String.raw`(?:is|are|was|were|am|do|does|did|can|could|should|would|will|has|have|any)\b`;
const FILLER = String.raw`(?:(?:and|so|but|ok|okay|also|then|now|please|well|hey|hi|btw)\W+)*`;
/** A new question starts after a comma or "and"; "support and resistance" and "my stop, what was it?" stay whole. */
const NEXT_QUESTION = new RegExp(
  String.raw`; |(?:, |(?<=\d) | [-–—] |,? (?:and|but|also|plus|so) )(?:also |then |please )?(?!wh\w+ (?:was|is) it\W*$)(?=${ASKING}|${INVERTED} (?:i|you|it|we|my|the|that|this|there|price)\b)`,
  'i',
);
const ASKS = new RegExp(
  String.raw`\?\W{0,3}$|^\W*${FILLER}(?:${ASKING}|${INVERTED})|\bi(?:'d| would)? (?:want|like|need) (?:to (?:know|see|understand|hear)|you|an? )|\bi(?:'m| am| was)? (?:wonder|curious|confused)|\bi (?:don'?t|do not|can'?t) (?:understand|get|remember|recall|follow)|\bi (?:forg[eo]t|have (?:a question|no idea))|\b(?:tell|remind) me\b`,
  'i',
);
const STATES =
  /\b(?:i|im|ive|my|mine|we|our)\b|^\W*(?:actually|note|remember|fyi|correction|scratch that|make (?:that|it)|bought|sold|shorted|got in|moved?|moving|raised?|lowered|changed?|set(?:ting)?|holding)\b|^\W*(?:new )?(?:stop|entry|target|budget|position)\b.*\d/i;

/** "Is my stop at 150 too tight?" asks, and also tells. */
const TELLS_IN_PASSING = /\b(?:my (?:\w+ ){1,2}(?:is|at|of)|i (?:bought|sold|paid)(?: \w+){0,3}) \$?\d/i;

const SUPPOSES = /\b(?:if|should|say|said|did|move|set|put)\b/i;

export interface Clause {
  text: string;
  /** Whether the user is telling the analyst something rather than asking. */
  isStatement: boolean;
  /** Whether it holds something to remember, as a question may too. */
  tells: boolean;
}

/** The separate things that a message asks or states. */
export function clausesOf(message: string): Clause[] {
  return splitSentences(message.replaceAll('’', "'"))
    .flatMap((sentence) => sentence.replace(/\s+/g, ' ').split(NEXT_QUESTION))
    .map((text) => text.trim())
    .filter(Boolean)
    .map((text) => {
      const isStatement = STATES.test(text) && !ASKS.test(text);
      return { text, isStatement, tells: isStatement || (TELLS_IN_PASSING.test(text) && !SUPPOSES.test(text)) };
    });
}
