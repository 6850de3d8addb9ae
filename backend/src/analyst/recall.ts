import type { WireMessage } from '@chart-analyzer/core/contract';
import MiniSearch from 'minisearch';

/** Indexes of the messages that bear on the question, best first. */
export function rankMessages(question: string, messages: readonly WireMessage[]): number[] {
  const index = new MiniSearch({ fields: ['content'] });
  index.addAll(messages.map(({ content }, id) => ({ id, content })));
  return index.search(question).map(({ id }) => id);
}
