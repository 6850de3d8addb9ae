import { ReplyFailure } from '../analyst.ts';
import { fewestTokens, mostTokens } from '../context/tokens.ts';
import type { PromptMessage } from '../context/turns.ts';
import type { ServerComplaint } from './chat-stream.ts';

const TOO_LONG =
  /context.{0,3}(?:length|size|window)|n_ctx|max_model_len|(?:prompt|input) is too long|too many tokens/i;
const STATED_WINDOW = /(?:n_ctx\W+|context (?:length|size|window) (?:is |of )?(?:only )?\(?|model length of )(\d{3,})/i;
/** No window is this small, so a lower count means something else, such as the tokens that were not cached. */
const SMALLEST_CUT = 1500;

/** Undefined unless the complaint is of the prompt's length; then the window that it states, if any. */
export function readOverflow({ body, status }: ServerComplaint): { window?: number } | undefined {
  if (status !== 413 && (status === 429 || !TOO_LONG.test(body))) return undefined;
  return { window: Number(STATED_WINDOW.exec(body)?.[1]) || undefined };
}

/** Whether a server that reports reading this many tokens cannot have read the whole prompt. */
export function wasCutShort(messages: PromptMessage[], tokensRead: number): boolean {
  if (tokensRead < SMALLEST_CUT) return false;
  const prompt = messages.map(({ content }) => content).join('\n');
  const fillsAWindow = tokensRead % 1024 === 0 || tokensRead % 1000 === 0;
  if (fillsAWindow) return tokensRead < 0.85 * mostTokens(prompt);
  // Some gateways do not count at all, and report a quarter of the characters.
  const isGuess = Math.abs(tokensRead / (prompt.length / 4) - 1) < 0.03;
  return !isGuess && tokensRead < 0.95 * fewestTokens(prompt);
}

export function describeComplaint({ status }: ServerComplaint): ReplyFailure {
  if (status === 401 || status === 403) return new ReplyFailure('The model server refused the key; check MODEL_KEY');
  if (status === 404) return new ReplyFailure('The model server has no such model; check MODEL_URL and MODEL_NAME');
  if (status === 429 || status === 503) return new ReplyFailure('The model server is busy or still loading');
  return new ReplyFailure(`The model server reported an error${status ? ` (HTTP ${status})` : ''}`);
}
