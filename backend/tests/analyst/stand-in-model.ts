import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';

export interface ChatRequest {
  body: { model?: string; max_tokens: number; messages: { role: string; content: string }[] };
  headers: IncomingHttpHeaders;
  /** All its messages as one text. */
  prompt: string;
  /** Resolves when the reply has ended or its client has left. */
  closed: Promise<unknown>;
}

/** Text is streamed a word at a time, an object is sent as a frame, and a promise is waited for. */
type Step = string | object | Promise<unknown>;

export interface ScriptedReply {
  steps?: Step[];
  /** The pause before each word. */
  delayMs?: number;
  /** Null ends the stream with no finish reason. */
  finish?: string | null;
  promptTokens?: number;
  /** Refuses the request with this status and `body`. */
  status?: number;
  body?: object;
}

export interface StandInModel {
  /** The value for MODEL_URL. */
  url: string;
  requests: ChatRequest[];
  /** Replace it at any time to change the replies. */
  reply: (request: ChatRequest) => string | ScriptedReply;
  /** What a GET of each path answers, such as `/props`. Any other is a 404. */
  pages: Record<string, object>;
  close(): Promise<void>;
}

async function play(script: ScriptedReply, response: ServerResponse): Promise<void> {
  const { steps = [], delayMs, finish = 'stop', promptTokens, status, body = {} } = script;
  if (status) return void response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
  response.writeHead(200, { 'content-type': 'text/event-stream' }).flushHeaders();
  const send = (frame: object) => response.write(`data: ${JSON.stringify(frame)}\n\n`);
  for (const step of steps) {
    if (step instanceof Promise) await step;
    else if (typeof step !== 'string') send(step);
    else {
      for (const content of step.split(/(?= )/)) {
        if (delayMs) await sleep(delayMs);
        if (response.destroyed) return;
        send({ choices: [{ delta: { content }, finish_reason: null }] });
      }
    }
  }
  if (finish) send({ choices: [{ delta: {}, finish_reason: finish }] });
  if (promptTokens) send({ choices: [], usage: { prompt_tokens: promptTokens } });
  response.end('data: [DONE]\n\n');
}

/** A chat-completions server on loopback that plays scripted replies and records what it was asked. */
export async function startStandInModel(
  reply: StandInModel['reply'] = () => 'A scripted reply.',
): Promise<StandInModel> {
  const server = createServer(async (incoming, response) => {
    if (incoming.url !== '/v1/chat/completions') {
      const page = model.pages[incoming.url!];
      return response.writeHead(page ? 200 : 404).end(JSON.stringify(page));
    }
    const closed = once(response, 'close');
    const body = (await json(incoming).catch(() => undefined)) as ChatRequest['body'] | undefined;
    if (!body) return response.destroy();
    const prompt = body.messages.map(({ content }) => content).join('\n');
    const request = { body, headers: incoming.headers, prompt, closed };
    model.requests.push(request);
    const script = model.reply(request);
    await play(typeof script === 'string' ? { steps: [script] } : script, response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const model: StandInModel = {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`,
    requests: [],
    reply,
    pages: {},
    async close() {
      server.closeAllConnections();
      await new Promise((resolve) => server.close(resolve));
    },
  };
  return model;
}
