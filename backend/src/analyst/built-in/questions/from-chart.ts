import { joinWords } from '@chart-analyzer/core/reading';
import type { Blocks, Desk } from '../desk.ts';
import { whyTarget } from '../prose/call.ts';
import { namedDates } from '../prose/dates.ts';
import { aboutPrice, pricesIn } from '../prose/prices.ts';
import { quoted } from './memory.ts';
import { OUT_OF_REACH } from './out-of-reach.ts';
import { LOOSE_SUBJECTS, SUBJECTS, type Subject } from './subjects.ts';

/** One thing answered. It has a title where it speaks of the chart as it was analysed. */
export interface Part {
  title?: string;
  looksBack?: boolean;
  blocks: Blocks;
}

const MOST_PRICES = 3;
const UNWANTED =
  /\b(?:(?:don't|do not|never) (?:mention|use|include|discuss|give)|ignore|skip|leave out|without)\b[^,.;]*/gi;
const ASKS_WHY = /\b(?:why|how did|where d\w+|explain)\b/i;

/** In the order in which the text names them. */
function subjectsIn(text: string, subjects: Subject[]): Subject[] {
  let rest = text;
  const found = subjects.flatMap((subject) => {
    const at = rest.search(subject.words);
    rest = rest.replace(subject.words, (words) => '#'.repeat(words.length));
    return at < 0 ? [] : { subject, at };
  });
  return found.sort((a, b) => a.at - b.at).map(({ subject }) => subject);
}

function answerOn(desk: Desk, subjects: Subject[], text: string): Part[] {
  return subjects.map(({ title, answer }) => ({ title, blocks: answer(desk, text) }));
}

/** "I'm worried about the RSI" asks nothing, but deserves an answer. */
export function answerRemark(desk: Desk, text: string): Part[] {
  return /\d/.test(text) ? [] : answerOn(desk, subjectsIn(text, SUBJECTS).slice(0, 2), text);
}

/** Answers each date, price and subject that a question names, and declines what is out of reach. */
export function answerFromChart(desk: Desk, question: string): Part[] {
  const text = question.replace(UNWANTED, '');
  let rest = text;
  const declined = OUT_OF_REACH.flatMap(([words, reason]) => {
    const asked = rest.match(words)?.slice(0, 3);
    rest = rest.replace(words, '#');
    return asked ? { blocks: [`I cannot help with ${joinWords([...new Set(asked)].map(quoted))}: ${reason}.`] } : [];
  });
  const named = subjectsIn(rest, SUBJECTS);
  const dates = namedDates(
    desk,
    text,
    named.flatMap(({ groups = [] }) => groups),
  );
  const prices = dates.length > 0 ? [] : pricesIn(desk, text).slice(0, MOST_PRICES);
  const loose = named.length + declined.length + prices.length > 0 ? [] : subjectsIn(rest, LOOSE_SUBJECTS).slice(0, 1);
  // In a template, "over the last 60 candles" sets the scene rather than asking about those dates.
  const answered = { date: dates.length > 0 && desk.messages.length > 0, price: prices.length > 0 };
  const isTarget = (price: number) => Math.abs(price / desk.reading.target - 1) < 0.005;
  return [
    ...(dates.length > 0 ? [{ blocks: dates }] : []),
    ...prices.map((price) => ({
      blocks: isTarget(price) && ASKS_WHY.test(text) ? whyTarget(desk) : aboutPrice(desk, price),
    })),
    ...answerOn(
      desk,
      [...named, ...loose].filter(({ yieldsTo }) => !yieldsTo || !answered[yieldsTo]),
      text,
    ),
    ...declined,
  ];
}
