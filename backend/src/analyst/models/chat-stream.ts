import { createParser } from 'eventsource-parser';
import { z } from 'zod';
import { ReplyFailure } from '../analyst.ts';

const LARGEST_FRAME = 1024 * 1024;
const FAILED_ENDINGS = ['error', 'abort', 'content_filter'];

// Reasoning comes in fields of its own, which are never read.
const frameSchema = z.object({
  error: z.unknown().optional(),
  choices: z
    .array(
      z.object({ delta: z.object({ content: z.string().nullish() }).nullish(), finish_reason: z.string().nullish() }),
    )
    .nullish(),
  usage: z.object({ prompt_tokens: z.number().nullish() }).nullish(),
});

/** What a server said went wrong. It may quote the prompt or the key, so it is searched and never shown. */
export class ServerComplaint extends Error {
  constructor(
    readonly body: string,
    readonly status?: number,
  ) {
    super();
  }
}

/**
 * Reads a chat-completions stream. `[DONE]` follows errors too, so success is a
 * finish reason with no error frame.
 */
export async function readChatStream(body: ReadableStream<Uint8Array>, onText: (text: string) => void) {
  let ending: string | undefined;
  let promptTokens: number | undefined;
  let done = false;
  const parser = createParser({
    maxBufferSize: LARGEST_FRAME,
    onError(error) {
      // Some servers send an error under a field name of its own, which is no part of the event-stream format.
      if (error.field === 'error' || !error.field) throw new ServerComplaint(error.value ?? '');
    },
    onEvent({ event, data }) {
      done ||= data === '[DONE]';
      if (done || !data) return;
      const { error, choices, usage } = frameSchema.parse(JSON.parse(data));
      if (error || event === 'error') throw new ServerComplaint(data);
      onText(choices?.[0]?.delta?.content ?? '');
      ending = choices?.[0]?.finish_reason || ending;
      promptTokens = usage?.prompt_tokens ?? promptTokens;
    },
  });
  for await (const text of body.pipeThrough(new TextDecoderStream())) {
    parser.feed(text);
    if (done) break;
  }
  if (!ending || FAILED_ENDINGS.includes(ending))
    throw new ReplyFailure('The model stopped before finishing its reply');
  return { cutOff: ending === 'length', promptTokens };
}
