import { joinWords } from '@chart-analyzer/core/reading';
import { termsOf } from '../../terms.ts';
import { bullets, heading, type Blocks, type Desk } from '../desk.ts';
import { lastPrice } from '../prose/chart.ts';
import { namedDates, staleness } from '../prose/history.ts';
import { allIndicators } from '../prose/indicators.ts';
import { aboutPrice, pricesIn } from '../prose/prices.ts';
import { quickOutlook } from '../templates.ts';
import { clausesOf, type Clause } from './clauses.ts';
import { quoted } from './memory.ts';
import { weighStatement } from './position.ts';
import { answerFromMemory } from './recollection.ts';
import { LOOSE_SUBJECTS, OUT_OF_REACH, SINCE, SUBJECTS, type Subject } from './subjects.ts';

/** One thing answered. It has a title where it speaks of the chart as it was analysed. */
interface Part {
  title?: string;
  blocks: Blocks;
}

const MOST_CLAUSES = 24;
const MOST_PRICES = 3;
const WHO_I_AM = 'I am the built-in analyst. I work by fixed rules and am not a language model';
const ABILITIES = bullets([
  'the target, the confidence, the risks and what would change the view',
  'the trend, support and resistance, patterns or an indicator',
  'a price or a date on the chart',
  'what has happened since, or what either of us said earlier',
]);
const SMALL_TALK: [RegExp, Blocks][] = [
  [
    /^\W*(?:(?:thanks?|thank you|thx|cheers|great|ok|okay|got it|cool|nice|perfect|i see|makes sense|a lot|so much|bye)\W*)+$/i,
    ['Glad to help. Ask again whenever you like.'],
  ],
  [
    /^\W*(?:hi|hello|hey|help)\W*$|\b(?:who|what) are you\b|\bare you (?:an? )?(?:ai|llm|human|bot|real|chatgpt|language)|what can (?:you|i) (?:do|ask)|which model/i,
    [`${WHO_I_AM}. You can ask me about:`, ABILITIES],
  ],
];
/** "Is that OK?" adds nothing to the statement before it. */
const IDLE =
  /\b(?:good|fine|sensible|reasonable|right|wise|smart|enough|too|tight|bad|idea|sense|make|makes|mean|means|so|then|thoughts)\b/gi;

function subjectsIn(text: string, subjects: Subject[]): Subject[] {
  let rest = text;
  const found = subjects.flatMap((subject) => {
    const at = rest.search(subject.words);
    rest = rest.replace(subject.words, (words) => (/^momentum$/i.test(words) ? words : '#'.repeat(words.length)));
    return at < 0 ? [] : { subject, at };
  });
  return found.sort((a, b) => a.at - b.at).map(({ subject }) => subject);
}

function answerFromChart(desk: Desk, text: string): Part[] {
  let rest = text;
  const declined = OUT_OF_REACH.flatMap(([words, reason]) => {
    const asked = rest.match(words);
    rest = rest.replace(words, '#');
    return asked ? { blocks: [`I cannot help with ${joinWords([...new Set(asked)].map(quoted))}: ${reason}.`] } : [];
  });
  const dates = namedDates(desk, text);
  const prices = dates.length > 0 ? [] : pricesIn(desk, text).slice(0, MOST_PRICES);
  const named = subjectsIn(rest, SUBJECTS);
  const loose = named.length + declined.length + prices.length > 0 ? [] : subjectsIn(rest, LOOSE_SUBJECTS).slice(0, 1);
  const isOneDate = dates.length > 0 && !dates.join().includes('Highest price');
  const subjects = [...named, ...loose].filter(({ yieldsToDate, title }) => {
    if (prices.length > 0 && ['Confidence', 'Forecast'].includes(title)) return false;
    return !(
      yieldsToDate &&
      dates.length > 0 &&
      (isOneDate || !['RSI', 'MACD', 'SMA', 'Bollinger Bands'].includes(title))
    );
  });
  return [
    ...(dates.length > 0 ? [{ blocks: dates }] : []),
    ...prices.map((price) => ({ blocks: aboutPrice(desk, price) })),
    ...subjects.map((subject) => ({ title: subject.title, blocks: subject.answer(desk, text) })),
    ...declined,
  ];
}

function answerClause(desk: Desk, { text, isStatement }: Clause): Part[] {
  if (isStatement) return [{ blocks: [`Noted: ${quoted(text)}`, ...weighStatement(desk, text)] }];
  const { blocks, rest } = answerFromMemory(desk, text);
  return [...(blocks.length > 0 ? [{ blocks }] : []), ...answerFromChart(desk, rest)];
}

/** Each part once, under headings if there are several, and the clauses that no rule understood. */
function answerAll(desk: Desk, clauses: Clause[]) {
  const answers = clauses.map((clause, i) => (i < MOST_CLAUSES ? answerClause(desk, clause) : []));
  const parts = answers
    .flat()
    .filter((part, i, all) => all.findIndex((other) => String(other.blocks) === String(part.blocks)) === i);
  const unanswered = clauses
    .filter(({ text }, i) => answers[i].length === 0 && termsOf(text.replace(IDLE, '')).length > 0)
    .map(({ text }) => text);
  const untitled = parts.filter(({ title }) => !title).flatMap(({ blocks }) => blocks);
  const titled = parts.filter(({ title }) => title);
  const blocks =
    titled.length > 1
      ? [...untitled, ...titled.flatMap(({ title = '', blocks }) => [heading(title), ...blocks])]
      : parts.flatMap((part) => part.blocks);
  const beyond = unanswered.length > 0 && `I cannot answer ${quoted(unanswered.join(' '))}. ${WHO_I_AM}.`;
  return { blocks, beyond, titles: titled.map(({ title }) => title) };
}

export function answerFollowUp(desk: Desk, message: string): Blocks {
  const chat = SMALL_TALK.find(([words]) => words.test(message));
  if (chat) return chat[1];
  const { blocks, beyond, titles } = answerAll(desk, clausesOf(message));
  if (blocks.length === 0) return [`I cannot answer that. ${WHO_I_AM}. You can ask me about:`, ABILITIES];
  return [...blocks, beyond, titles.length > 0 && !titles.includes(SINCE.title) && staleness(desk)];
}

/** A prompt is a list of requests even where it says "I", and gets the general reading if none can be met. */
export function answerCustomPrompt(desk: Desk): Blocks {
  const clauses = clausesOf(desk.prompt).map(({ text, isStatement }) => ({
    text,
    isStatement: isStatement && weighStatement(desk, text).some(Boolean),
  }));
  const { blocks, beyond, titles } = answerAll(desk, clauses);
  if (titles.length > 0) return [lastPrice(desk), ...blocks, beyond];
  return [
    ...quickOutlook(desk),
    ...allIndicators(desk),
    ...blocks,
    beyond && `${beyond} The general reading above is what I can offer.`,
  ];
}
