import type { AnalystKind } from '@chart-analyzer/core/contract';
import type { Count } from '../context/room.ts';
import type { PromptMessage } from '../context/turns.ts';

export const TEMPERATURE = 0.2;
export const SMALLEST_WINDOW = 2048;

export interface Completion {
  messages: PromptMessage[];
  maxTokens: number;
  signal: AbortSignal;
  onText(text: string): void;
}

export interface LanguageModel {
  readonly name: string;
  readonly kind: AnalystKind;
  /** The size of its context in tokens, and how to count them. */
  window(): Promise<{ size: number; count: Count }>;
  /** Throws an `Overflow` if the prompt was too long, and a `ReplyFailure` on any other fault. */
  complete(completion: Completion): Promise<{ cutOff: boolean }>;
  close(): Promise<void>;
}

/** The model refused the prompt for its length, or read only part of it. */
export class Overflow extends Error {}

/** A model's name for the user. Its ID can be a path, which is no business of theirs. */
export function modelLabel(id = ''): string {
  return id.replace(/^.*[/\\]|\.gguf$/gi, '') || 'Language model';
}
