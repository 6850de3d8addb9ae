import type { Blocks, Desk } from '../desk.ts';
import { iSaid, personalTopics, recallStatements, youAsked, youSaid } from './memory.ts';
import { weighStatement } from './position.ts';
import { SINCE } from './subjects.ts';

const SAY = String.raw`(?:say|said|tell|told|mention(?:ed)?|write|wrote)`;
const ASKS_OWN_QUESTION = /\b(?:did i ask|i asked)\b|\bmy (?:\w+ )?(?:question|message)/i;
const ASKS_OWN_WORDS = new RegExp(
  String.raw`(?<!\b(?:can|should|could|do|would) )\bi (?:\w+ )?${SAY}\b|\b(?:did|have|had) i\b|\bremind me\b.*\bi\b|\b(?:many|much)(?: \w+)? (?:do|am) i\b|\bdo i (?:have|own)\b`,
  'i',
);
const ASKS_ANALYSTS_WORDS = new RegExp(
  String.raw`\b(?:did|have|had) you (?:\w+ )?(?:${SAY}|suggest|recommend|call)|\b(?:was|were) the \w+ you (?:suggested|recommended|mentioned|gave)\b|\bwhat you (?:\w+ )?${SAY}\b|\byou ${SAY} (?:\w+ ){0,2}about\b`,
  'i',
);
const ASKS_PROFIT =
  /\bam i (?:\w+ ){0,2}(?:profit|up|down|green|red|losing|winning|making|ahead|doing|underwater)\b|\bmy (?:profit|loss|p&l|pnl|gain|return)\b|\bhow(?:'s| is) my (?:position|trade)/i;
const MINE = /\b(?:my [\w'-]+(?: loss)?|i (?:paid|bought|sold|set|own|(?:was|am) (?:using|planning|aiming)))\b/gi;
const SEEKS_ADVICE = /\b(?:should|would|could|suggest|recommend)\b/i;
const NEVER_SAID = 'I can find nothing that you said about that in this conversation.';

/** Answers what a question asks about the conversation itself, and returns what is left to answer from the chart. */
export function answerFromMemory(desk: Desk, question: string): { blocks: Blocks; rest: string } {
  const whole = (blocks: Blocks) => ({ blocks: blocks.length > 0 ? blocks : [NEVER_SAID], rest: '' });
  const recalled = (subject: string) => {
    const statements = recallStatements(desk, subject);
    const topics = personalTopics(subject);
    // Of a stop and the later word that it was removed, only the later is weighed.
    const weighed = topics.length > 1 ? statements : statements.slice(-1);
    return [...youSaid(statements), ...weighed.flatMap(({ content }) => weighStatement(desk, content, topics))];
  };

  if (desk.messages.length === 0) return { blocks: [], rest: question };
  if (ASKS_OWN_QUESTION.test(question)) return whole(youAsked(desk, question));
  if (ASKS_ANALYSTS_WORDS.test(question)) {
    const blocks = iSaid(desk, question);
    return blocks.length > 0
      ? whole(blocks)
      : { blocks: ['I can find nothing that I said about that earlier.'], rest: question };
  }
  if (ASKS_PROFIT.test(question)) return whole(recalled('entry'));

  const ownWords = ASKS_OWN_WORDS.test(question);
  if (!ownWords && !question.match(MINE)) return { blocks: [], rest: question };
  const [outcome = ''] = question.replace(MINE, '#').match(SINCE.words) ?? [];
  const subject = question.replace(outcome, '');
  const blocks = recalled(subject);
  if (SEEKS_ADVICE.test(question) && !ownWords) return { blocks, rest: question };
  if (blocks.length > 0) return { blocks, rest: outcome };
  // With no stop or target of the user's own, "my target" is likely to mean the analysis's.
  return ownWords
    ? { ...whole(youAsked(desk, subject)), rest: outcome }
    : { blocks: [NEVER_SAID], rest: question.replace(/\bmy\b/gi, 'the') };
}
