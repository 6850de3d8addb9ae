import type { Notes } from './notes.ts';
import { byRarity, isUnusual, type Passage } from './passages.ts';
import { findRelevant, looksBack } from './relevance.ts';
import { isWeighty } from './statements.ts';
import type { Turn } from './turns.ts';

/** Each step's share of the room, so that no one kind of match crowds out the rest. */
const SHARE = {
  ownWords: 0.15,
  pointedAt: 0.2,
  gists: 0.12,
  passages: 0.12,
  turns: 0.14,
  singular: 0.15,
  lookingBack: 0.25,
  otherStatements: 0.3,
};
const GIST_PASSAGES = 4;
const SINGULAR = 0.7;

export const singly = (passages: Iterable<Passage>) => Array.from(passages, (passage) => [passage]);

interface Trimmed {
  turns: readonly Turn[];
  passages: readonly Passage[];
  statements: readonly Passage[];
}

/** Fills the notes with what the trimmed turns hold for this question, surest first. Returns the closest matches. */
export function recallInto(notes: Notes, room: number, question: string, trimmed: Trimmed, today: Date) {
  const take = (groups: Passage[][], step: keyof typeof SHARE) => notes.take(groups, SHARE[step] * room);
  const gist = (turn: Passage[]) => byRarity(turn).slice(0, GIST_PASSAGES);
  const relevant = findRelevant(question, trimmed.turns, trimmed.passages, today);
  const stated = new Set(trimmed.statements);

  take(singly(relevant.passages.filter((passage) => stated.has(passage))), 'ownWords');
  take(
    relevant.pointedAt.flatMap((turn) => [turn.filter(({ byUser }) => byUser), turn, gist(turn)]),
    'pointedAt',
  );
  take(relevant.unusualTurns.map(gist), 'gists');
  take(singly(relevant.passages), 'passages');
  take(relevant.turns, 'turns');
  notes.take(singly(trimmed.statements.filter(isWeighty)));
  // What was said only once is what the chart cannot tell again, and it may share no word with the question.
  const isRetrospective = looksBack(question);
  const singular = byRarity(trimmed.passages.filter(({ rarity }) => rarity > SINGULAR));
  const withFigure = singular.filter(({ text }) => /\d\d/.test(text));
  take(singly(withFigure.filter(({ byUser }) => byUser)), 'ownWords');
  take(singly(withFigure), 'singular');
  if (isRetrospective) take(singly(singular), 'lookingBack');
  take(singly(stated), 'otherStatements');
  if (isRetrospective) take(singly(relevant.passages), 'lookingBack');
  const bestTurn = (relevant.pointedAt[0] ?? relevant.unusualTurns[0] ?? []).filter(isUnusual);
  return [
    ...relevant.passages.filter((passage) => stated.has(passage) && isWeighty(passage)).slice(0, 2),
    ...gist(bestTurn),
  ];
}
