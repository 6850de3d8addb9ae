import { splitSentences } from '../sentences.ts';
import { termsOf } from '../terms.ts';
import type { Turn } from './turns.ts';

/** A sentence of an earlier turn: the unit in which trimmed talk is brought back. */
export interface Passage {
  turn: number;
  byUser: boolean;
  text: string;
  terms: string[];
  /** How few of the speaker's other turns use its rarest words, from 0 to 1. */
  rarity: number;
}

const RUN_ON_PIECE = /[^]{1,400}(?:\s|$)|[^]{1,400}/gu;
/** Past these, which few real replies reach, a message is cut coarsely and then not searched, to bound the work. */
const MOST_SENTENCES = 120;
const LONGEST_MESSAGE = 40_000;
const LONGEST_BARE_REPLY = 40;
const BARE_FIGURE_RARITY = 0.6;

function sentencesOf(whole: string): string[] {
  const text = whole.slice(0, LONGEST_MESSAGE);
  const sentences = splitSentences(text);
  const pieces = sentences.length > MOST_SENTENCES ? [text] : sentences;
  return pieces
    .flatMap((piece) => (piece.length > 400 ? piece.match(RUN_ON_PIECE)! : piece))
    .map((piece) => piece.trim())
    .filter(Boolean);
}

/** "163" means nothing without the "What did you pay?" before it. */
function userSentences({ question }: Turn, before: Turn | undefined): string[] {
  const isBareReply = question.length <= LONGEST_BARE_REPLY && !question.includes('?') && before?.answer.endsWith('?');
  return isBareReply ? [`(to "${sentencesOf(before!.answer).at(-1)}") ${question}`] : sentencesOf(question);
}

function rateRarity(passages: Passage[], turnCount: number): void {
  const uses = new Map<string, { turns: number; last: number }>();
  for (const { terms, turn } of passages) {
    for (const term of terms) {
      const use = uses.get(term);
      if (!use) uses.set(term, { turns: 1, last: turn });
      else if (use.last !== turn) Object.assign(use, { turns: use.turns + 1, last: turn });
    }
  }
  for (const passage of passages) {
    // Every price is rare, so numbers would tell nothing here.
    const words = passage.terms.filter((term) => !/^[\d#]/.test(term));
    const [rarest = 0, next = 0] = words
      .map((word) => 1 - Math.log(uses.get(word)!.turns) / Math.log(turnCount + 1))
      .sort((a, b) => b - a);
    const isBareFigure = !words.length && /\d\d/.test(passage.text);
    passage.rarity = isBareFigure ? BARE_FIGURE_RARITY : (2 * rarest + next) / 3;
  }
}

/** The passages of these turns, in the order in which they were said. */
export function toPassages(turns: readonly Turn[]): Passage[] {
  const passages = turns.flatMap((each, turn) => {
    const passage = (byUser: boolean) => (text: string) => ({ turn, byUser, text, terms: termsOf(text), rarity: 0 });
    return [
      ...userSentences(each, turns[turn - 1]).map(passage(true)),
      ...sentencesOf(each.answer).map(passage(false)),
    ];
  });
  for (const byUser of [true, false]) {
    rateRarity(
      passages.filter((passage) => passage.byUser === byUser),
      turns.length,
    );
  }
  return passages;
}

/** The same passages, less any that come after `most` others of the same wording, whatever their numbers. */
export function varied(passages: readonly Passage[], most: number): Passage[] {
  const seen = new Map<string, number>();
  return passages.filter(({ text }) => {
    const wording = text.replace(/\d[\d.,]*/g, '');
    seen.set(wording, (seen.get(wording) ?? 0) + 1);
    return seen.get(wording)! <= most;
  });
}

/** Rarest first, and the newer of equals. */
export function byRarity(passages: readonly Passage[]): Passage[] {
  return passages.toReversed().sort((a, b) => b.rarity - a.rarity);
}

export function isUnusual({ rarity }: Passage): boolean {
  return rarity > 0.6;
}
