import type { Reading, Snapshot } from '@chart-analyzer/core/contract';
import { computeSince } from '@chart-analyzer/core/since';
import { useEffect, useMemo } from 'react';
import { loadOlderCandles } from '@/features/chart/data/candle-store';
import { useCandles } from '@/features/chart/data/use-candles';
import { useOnScreen } from '@/features/chart/data/use-on-screen';

/** Today's candles for a snapshot's chart, and what they say has happened since. */
export function useSince(snapshot: Snapshot, reading: Reading | undefined) {
  const { ticker, interval, candles } = snapshot;
  const chart = useCandles(ticker, interval, useOnScreen());
  const { bars, hasOlder } = chart;

  useEffect(() => {
    if (hasOlder && bars && bars[0].t > candles.t[0]) void loadOlderCandles(ticker, interval);
  }, [ticker, interval, candles, bars, hasOlder]);

  const since = useMemo(
    () => (bars && reading ? computeSince(snapshot, reading, bars) : null),
    [snapshot, reading, bars],
  );
  return { chart, since };
}
