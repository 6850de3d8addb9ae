import { DAY_MS } from '@chart-analyzer/core/candles';
import { namedCandles } from '../named-dates.ts';
import { rankByTerms } from '../recall.ts';
import { isUnusual, varied, type Passage } from './passages.ts';
import type { Turn } from './turns.ts';

const SAME_WORDING = 3;
const ORDINALS = ['first', 'second', 'third', 'fourth', 'fifth'];
const BY_PLACE = new RegExp(
  String.raw`\b(${ORDINALS.join('|')}) (?:question|follow|thing|message|answer)|\bat the (?:very )?(?:start|beginning)|\b(?:ask|say|tell you|said|asked) first`,
  'i',
);
const LOOKS_BACK =
  /\b(?:sa(?:y|id)|told|tell you|mention\w*|suggest\w*|recommend\w*|earlier|before|previous\w*|remind|recall|remember|again|ago|ask(?:ed)?|repeat|(?:did|was|were|had) (?:i|we|my|our|that|the)|your|(?<!(?:can|could|would|do|will|thank) )you)\b/i;

/** Whether the question is about the conversation rather than the chart. */
export function looksBack(question: string): boolean {
  return LOOKS_BACK.test(question);
}

/** The turns that the question points at by place or by day: "my first question", "what I asked on Monday". */
function pointedAt(question: string, turns: readonly Turn[], today: Date): number[] {
  const place = BY_PLACE.exec(question);
  if (place) return place[1] ? [ORDINALS.indexOf(place[1].toLowerCase())] : [0, 1];
  const t = turns.map(({ askedAt }) => Math.floor(Date.parse(askedAt ?? '') / DAY_MS) * DAY_MS);
  if (!looksBack(question) || !t.length || t.some(Number.isNaN)) return [];
  return namedCandles(question, { interval: '1D', candles: { t } }, today).flatMap(({ indexes }) => indexes);
}

/** What bears on the question, best first: single passages, and whole turns. */
export function findRelevant(question: string, turns: readonly Turn[], passages: readonly Passage[], today: Date) {
  const byTurn = turns.map((): Passage[] => []);
  for (const passage of passages) byTurn[passage.turn].push(passage);
  const hits = rankByTerms(
    question,
    passages.map(({ terms }) => terms),
  ).map((index) => passages[index]);
  const rankTurns = (counts: (passage: Passage) => boolean) =>
    rankByTerms(
      question,
      byTurn.map((parts) => parts.filter(counts).flatMap(({ terms }) => terms)),
    );
  const toTurns = (indexes: number[]) => indexes.flatMap((index) => (byTurn[index] ? [byTurn[index]] : []));
  return {
    passages: varied(hits, SAME_WORDING),
    turns: toTurns(rankTurns(() => true)),
    // Stock phrases that recur all through a conversation can match a question better than the one real mention.
    unusualTurns: toTurns(rankTurns(isUnusual)),
    pointedAt: toTurns(pointedAt(question, turns, today)),
  };
}
