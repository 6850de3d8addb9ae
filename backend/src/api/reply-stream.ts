import { PassThrough } from 'node:stream';
import type { AnalysisEvent } from '@chart-analyzer/core/contract';
import { ReplyFailure, type Emit } from '../analyst/analyst.ts';
import type { Refund } from './hourly-limit.ts';

const WAIT_EVERY_MS = 3000;

const toLine = (event: AnalysisEvent) => `${JSON.stringify(event)}\n`;

/** One reply as lines of JSON: `wait` fills any silence, and exactly one `done` or `error` ends it. */
export class ReplyStream {
  readonly body = new PassThrough();
  private readonly work = new AbortController();
  private readonly heartbeat = setInterval(() => this.write({ type: 'wait' }), WAIT_EVERY_MS);

  constructor(private readonly refund: Refund) {}

  async relay(write: (emit: Emit, signal: AbortSignal) => Promise<{ cutOff: boolean }>): Promise<void> {
    const { signal } = this.work;
    try {
      const { cutOff } = await write((event) => signal.aborted || this.write(event), signal);
      if (this.stop()) this.body.end(toLine({ type: 'done', cutOff }));
    } catch (error) {
      await this.fail(error);
    }
  }

  /** A failure on our side, which is therefore not counted against the limits. */
  async fail(error: unknown): Promise<void> {
    if (!this.stop()) return;
    const known = error instanceof ReplyFailure;
    // The message may quote the request, so only the kind of fault is logged.
    if (!known) console.error(`/analysis failed: ${(error as Error).name}`);
    const { message, retryable } = known ? error : new ReplyFailure('The backend failed to answer');
    await this.refund();
    this.body.end(toLine({ type: 'error', message, retryable }));
  }

  /** Stops the analyst's work. False if it was stopped before. */
  stop(): boolean {
    if (this.work.signal.aborted) return false;
    clearInterval(this.heartbeat);
    this.work.abort();
    return true;
  }

  private write(event: AnalysisEvent): void {
    this.body.write(toLine(event));
    this.heartbeat.refresh();
  }
}
