import { useEffect, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { asThread, openThread, useThreads } from './threads';

/** A conversation's frame, without its turns, so that a streamed chunk does not redraw whoever uses it. */
export function useThread(id: string) {
  const [failures, setFailures] = useState(0);
  const [attempt, setAttempt] = useState(0);
  useEffect(() => {
    openThread(id).catch(() => setFailures(attempt + 1));
  }, [id, attempt]);

  const frame = useThreads(
    useShallow((threads) => {
      const { basis, reading, turnIds } = asThread(threads[id]) ?? {};
      return { basis, reading, turnIds, deleted: threads[id] === 'deleted' };
    }),
  );
  return { ...frame, failed: failures > attempt, reopen: () => setAttempt(attempt + 1) };
}
