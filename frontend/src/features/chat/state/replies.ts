import { create } from 'zustand';
import { showSaveFailure } from '@/services/notices';
import { sequenceOf, turnId, turnRecords } from '@/storage/conversation-records';
import { saveTurn, turnLock } from '@/storage/conversations';
import { whileHolding } from '@/storage/other-tabs';
import { emptyReply, newTurn } from './new-turn';
import { receiveReply } from './receive-reply';
import { noteActivity } from './summaries';
import { heldThread, openThread, showTurn } from './threads';

/** The conversations in which this app is awaiting a reply. It lives outside any screen, so leaving one stops nothing. */
export const useReplying = create<Partial<Record<string, AbortController>>>(() => ({}));

export function stopReply(id: string): void {
  useReplying.getState()[id]?.abort();
}

/** One reply at a time in a conversation: while one is on its way, further taps do nothing. */
export async function aloneIn(id: string, work: (stopSignal: AbortSignal) => Promise<void>): Promise<void> {
  if (useReplying.getState()[id]) return;
  const stopper = new AbortController();
  useReplying.setState({ [id]: stopper });
  try {
    await work(stopper.signal);
  } catch (error) {
    showSaveFailure('Your question', error);
  } finally {
    useReplying.setState(({ [id]: finished, ...others }) => others, true);
  }
}

/** The question is sent only once it is stored; `onStored` is when the composer may let go of it. */
export function ask(id: string, question: string, onStored?: () => void): Promise<void> {
  return aloneIn(id, async (stopSignal) => {
    await openThread(id);
    const thread = heldThread(id);
    if (!thread?.basis) return;
    const turn = newTurn(id, sequenceOf(thread.turnIds.at(-1) ?? '0') + 1, question);
    await whileHolding(turnLock(id, turnId(turn)), async () => {
      await saveTurn(turn);
      showTurn(turn);
      onStored?.();
      void noteActivity(id, { unanswered: true });
      await receiveReply(turn, stopSignal);
    });
  });
}

/** Fills the same reply again. The stored partial text stays until new text replaces it. */
export function retry(id: string, failedTurnId: string): Promise<void> {
  return aloneIn(id, (stopSignal) =>
    whileHolding(turnLock(id, failedTurnId), async () => {
      await openThread(id);
      const stored = await turnRecords(id).read(failedTurnId);
      const held = heldThread(id)?.turns[failedTurnId];
      if (!stored || (typeof held === 'object' && held.reply.status === 'done')) return;
      // Another tab may have finished it in the meantime.
      if (stored.reply.status === 'done') return showTurn(stored);
      const turn = { ...stored, reply: emptyReply(id, stored.reply.id) };
      showTurn(turn);
      await receiveReply(turn, stopSignal, typeof held === 'object' ? held.reply.content : stored.reply.content);
    }),
  );
}
