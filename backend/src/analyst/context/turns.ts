import type { WireMessage } from '@chart-analyzer/core/contract';
import { MESSAGE_TOKENS, type Count } from './room.ts';

/** A follow-up and its answer, which is empty where the reply failed. */
export interface Turn {
  question: string;
  answer: string;
  askedAt?: string;
}

export interface PromptMessage {
  role: 'system' | 'user' | 'assistant';
  content: string;
}

/** The first analysis, the turns since and the new question. The app's own notices are not part of the talk. */
export function splitConversation(messages: readonly WireMessage[]) {
  const opening: Turn = { question: '', answer: '' };
  const turns = [opening];
  for (const { role, content, createdAt } of messages) {
    const turn = turns[turns.length - 1];
    if (role === 'user') turns.push({ question: content.trim(), answer: '', askedAt: createdAt });
    else if (role === 'assistant') turn.answer = joined([turn.answer, content.trim()]);
  }
  return { analysis: opening.answer, turns: turns.slice(1, -1), question: turns[turns.length - 1].question };
}

export function turnCost({ question, answer }: Turn, count: Count): number {
  return count(question) + count(answer) + 2 * MESSAGE_TOKENS;
}

export function joined(paragraphs: string[]): string {
  return paragraphs.filter(Boolean).join('\n\n');
}

/** One system message and then strict pairs, since many chat templates refuse anything else. */
export function toMessages(system: string, turns: readonly Turn[]): PromptMessage[] {
  const messages: PromptMessage[] = [{ role: 'system', content: system }];
  const add = (role: PromptMessage['role'], content: string) => {
    const last = messages[messages.length - 1];
    if (last.role === role) last.content = joined([last.content, content]);
    else if (content) messages.push({ role, content });
  };
  for (const { question, answer } of turns) {
    add('user', question);
    add('assistant', answer);
  }
  return messages;
}
