import { LRUCache } from 'lru-cache';
import type { Settings } from '../../settings.ts';
import { ReplyFailure } from '../analyst.ts';
import { mostTokens } from '../context/tokens.ts';
import { readChatStream, ServerComplaint } from './chat-stream.ts';
import {
  modelLabel,
  Overflow,
  SMALLEST_WINDOW,
  TEMPERATURE,
  type Completion,
  type LanguageModel,
} from './language-model.ts';
import { describeComplaint, readOverflow, wasCutShort } from './server-faults.ts';
import { askServerInfo, endpoint, type ServerInfo } from './server-info.ts';

const ASSUMED_WINDOW = 4096;
/** A model on a CPU can take minutes over a long prompt, but then writes steadily. */
const FIRST_WORD_MS = 180_000;
const NEXT_WORD_MS = 60_000;
/** The model behind the address can be swapped at any time. */
const INFO_FRESH_MS = 30_000;
const LEARNED_FRESH_MS = 3_600_000;

/** A model on any chat-completions server. */
export class ServerModel implements LanguageModel {
  readonly kind = 'server';
  name: string;
  private readonly headers: Record<string, string>;
  private readonly info: LRUCache<'info', ServerInfo>;
  /** The window that a server has shown by overflowing, while it describes itself the same. */
  private readonly learned = new LRUCache<string, number>({ max: 1, ttl: LEARNED_FRESH_MS });

  constructor(
    private readonly url: string,
    private readonly settings: Pick<Settings, 'MODEL_NAME' | 'MODEL_KEY' | 'MODEL_CONTEXT'>,
  ) {
    const { MODEL_NAME, MODEL_KEY } = settings;
    this.name = modelLabel(MODEL_NAME);
    this.headers = MODEL_KEY ? { authorization: `Bearer ${MODEL_KEY}` } : {};
    this.info = new LRUCache({
      max: 1,
      ttl: INFO_FRESH_MS,
      fetchMethod: () => askServerInfo(url, this.headers, MODEL_NAME),
    });
  }

  async window() {
    const info = await this.info.forceFetch('info');
    this.name = modelLabel(info.model);
    const learned = this.learned.get(JSON.stringify(info));
    const known = [this.settings.MODEL_CONTEXT, info.window, learned].filter((size) => size !== undefined);
    return { size: known.length ? Math.min(...known) : ASSUMED_WINDOW, count: mostTokens };
  }

  async complete(completion: Completion) {
    const info = await this.info.forceFetch('info');
    const overflow = (window?: number) => {
      if (window) this.learned.set(JSON.stringify(info), Math.max(window, SMALLEST_WINDOW));
      return new Overflow();
    };
    const { cutOff, promptTokens } = await this.request(completion, info).catch((error) => {
      const tooLong = error instanceof ServerComplaint && readOverflow(error);
      if (tooLong) throw overflow(tooLong.window);
      // It may come back as another model, or have been down when it was last asked about itself.
      if (!completion.signal.aborted && this.info.has('info')) this.info.delete('info');
      throw error instanceof ServerComplaint ? describeComplaint(error) : error;
    });
    if (promptTokens && wasCutShort(completion.messages, promptTokens)) throw overflow(promptTokens);
    return { cutOff };
  }

  async close() {}

  private async request({ messages, maxTokens, signal, onText }: Completion, { model, options }: ServerInfo) {
    const patience = new AbortController();
    const giveUpIn = (ms: number) =>
      setTimeout(() => patience.abort(new ReplyFailure('The model took too long to answer')), ms);
    let timer = giveUpIn(FIRST_WORD_MS);
    let failure = 'The model server cannot be reached';
    try {
      const response = await fetch(endpoint(this.url, 'chat/completions'), {
        method: 'POST',
        headers: { ...this.headers, 'content-type': 'application/json' },
        body: JSON.stringify({
          model,
          messages,
          max_tokens: maxTokens,
          temperature: TEMPERATURE,
          stream: true,
          stream_options: { include_usage: true },
          ...options,
        }),
        signal: AbortSignal.any([signal, patience.signal]),
      });
      failure = "The model server's reply broke off or could not be read";
      if (!response.ok || !response.body) throw new ServerComplaint(await response.text(), response.status);
      return await readChatStream(response.body, (text) => {
        clearTimeout(timer);
        timer = giveUpIn(text ? NEXT_WORD_MS : FIRST_WORD_MS);
        if (text) onText(text);
      });
    } catch (error) {
      throw error instanceof ServerComplaint || error instanceof ReplyFailure ? error : new ReplyFailure(failure);
    } finally {
      clearTimeout(timer);
    }
  }
}
