import type { Reading } from '@chart-analyzer/core/contract';
import { create } from 'zustand';
import { showProblem } from '@/services/notices';
import {
  basisRecords,
  conversationRecords,
  readingRecords,
  turnId,
  turnRecords,
  type Basis,
  type Turn,
} from '@/storage/conversation-records';
import { turnLock } from '@/storage/conversations';
import { heldLocks, whenReleased } from '@/storage/other-tabs';

export const INTERRUPTED = 'The reply was interrupted.';

/** An opened conversation. All its turns are listed, but each is read only when it is shown or sent. */
export interface Thread {
  /** Missing where it cannot be read; the messages still open. */
  basis?: Basis;
  reading?: Reading;
  turnIds: string[];
  turns: Partial<Record<string, Turn | 'unreadable'>>;
}

export const useThreads = create<Partial<Record<string, Thread | 'deleted'>>>(() => ({}));

export function asThread(entry: Thread | 'deleted' | undefined): Thread | undefined {
  return entry === 'deleted' ? undefined : entry;
}

export const heldThread = (id: string) => asThread(useThreads.getState()[id]);

/** Does nothing to a conversation that has been deleted. */
export function changeThread(id: string, change: (thread: Thread) => Partial<Thread>): void {
  const thread = heldThread(id);
  if (thread) useThreads.setState({ [id]: { ...thread, ...change(thread) } });
}

export function showTurn(turn: Turn): void {
  const id = turnId(turn);
  changeThread(turn.question.conversationId, ({ turnIds, turns }) => ({
    turnIds: turnIds.includes(id) ? turnIds : [...turnIds, id].sort(),
    turns: { ...turns, [id]: turn },
  }));
}

export const isUnfinished = ({ reply }: Turn) => reply.status === 'sending' || reply.status === 'streaming';

function asInterrupted(turn: Turn): Turn {
  return { ...turn, reply: { ...turn.reply, status: 'failed', failure: { message: INTERRUPTED } } };
}

const awaitedLocks = new Set<string>();

/**
 * Reads turns from storage. A stored reply that is unfinished, and that no other tab is writing, was cut short by a
 * kill. It is shown as failed without being rewritten, so that opening a conversation never writes.
 */
export async function readTurns(id: string, turnIds: string[], replace = false): Promise<void> {
  const { records, unreadable } = await turnRecords(id).readMany(turnIds);
  const locks = [...records.values()].some(isUnfinished) ? await heldLocks() : [];
  const read: Thread['turns'] = Object.fromEntries(unreadable.map((each) => [each, 'unreadable']));
  for (const [each, turn] of records) {
    const lock = turnLock(id, each);
    const writtenElsewhere = isUnfinished(turn) && locks.includes(lock);
    read[each] = isUnfinished(turn) && !writtenElsewhere ? asInterrupted(turn) : turn;
    if (writtenElsewhere && !awaitedLocks.has(lock)) {
      awaitedLocks.add(lock);
      void whenReleased(lock).then(() => {
        awaitedLocks.delete(lock);
        return readTurns(id, [each], true);
      });
    }
  }
  changeThread(id, ({ turns }) => {
    const kept = Object.entries(turns).filter(([each, turn]) => !(each in read) || (!replace && turn !== 'unreadable'));
    return { turns: { ...read, ...Object.fromEntries(kept) } };
  });
}

export async function loadTurns(id: string, turnIds: string[]): Promise<void> {
  const { turns = {} } = heldThread(id) ?? {};
  const missing = turnIds.filter((each) => typeof turns[each] !== 'object');
  if (missing.length) await readTurns(id, missing);
}

export async function openThread(id: string): Promise<void> {
  if (heldThread(id)?.basis) return;
  const [bases, readings, turnIds] = await Promise.all([
    basisRecords.readMany([id]),
    readingRecords.readMany([id]),
    turnRecords(id).ids(),
  ]);
  if (readings.unreadable.length)
    showProblem('The stored reading cannot be read', 'It was left as it is. The messages are all here.');
  const exists = await conversationRecords.has(id);
  const thread: Thread = { turnIds: turnIds.sort(), turns: {}, reading: readings.records.get(id), ...heldThread(id) };
  useThreads.setState({ [id]: exists ? { ...thread, basis: bases.records.get(id) } : 'deleted' });
}
