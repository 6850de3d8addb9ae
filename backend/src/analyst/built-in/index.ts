import type { Briefing } from '../briefing.ts';
import { openDesk, toMarkdown } from './desk.ts';
import { answerCustomPrompt, answerFollowUp } from './questions/answer.ts';
import { TEMPLATES } from './templates.ts';

export const BUILT_IN_NAME = 'Built-in analyst';

/** The first analysis or the answer to the newest question, written from the reading by rule, as Markdown. */
export function writeBuiltInReply(briefing: Briefing): string {
  const desk = openDesk(briefing);
  const question = briefing.messages.at(-1);
  if (question) return toMarkdown(answerFollowUp(desk, question.content));
  const analysis = briefing.kind === 'custom' ? answerCustomPrompt(desk) : TEMPLATES[briefing.kind](desk);
  return toMarkdown([...analysis, briefing.reading.caveats.join(' ')]);
}
