import type { AnalysisEvent, AnalystKind } from '@chart-analyzer/core/contract';
import type { Briefing } from './briefing.ts';

export type ReplyEvent = Extract<AnalysisEvent, { type: 'context' | 'text' | 'done' }>;

export interface Analyst {
  readonly name: string;
  readonly kind: AnalystKind;
  /** Yields `context`, then `text`, then `done`; or throws. Aborting the signal stops the work. */
  reply(briefing: Briefing, signal: AbortSignal): AsyncIterable<ReplyEvent>;
  close?(): Promise<void>;
}

/** A reply that could not be written. The message is shown to the user, so it quotes no prompt, key or address. */
export class ReplyFailure extends Error {
  constructor(
    message: string,
    readonly retryable = true,
  ) {
    super(message);
  }
}
