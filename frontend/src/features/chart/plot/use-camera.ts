import { useCallback, useMemo, useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { clamp, MAX_VISIBLE, MIN_VISIBLE, type Viewport } from './viewport';

export interface Point {
  x: number;
  y: number;
}

interface Grip {
  centre: number;
  gap: number;
}

/** The live viewport and crosshair, which gestures change on the UI thread. */
export interface Camera {
  back: SharedValue<number>;
  count: SharedValue<number>;
  pointer: SharedValue<Point | null>;
  /** The two fingers of a pinch, as last seen. */
  grip: SharedValue<Grip | null>;
  /** Draws the chart afresh for the viewport as it now stands. */
  anchorHere(): void;
}

export function useCamera(initialCount: number): [Camera, Viewport] {
  const [anchor, setAnchor] = useState({ back: 0, count: clamp(initialCount, MIN_VISIBLE, MAX_VISIBLE) });
  const back = useSharedValue(anchor.back);
  const count = useSharedValue(anchor.count);
  const pointer = useSharedValue<Point | null>(null);
  const grip = useSharedValue<Grip | null>(null);

  const anchorHere = useCallback(() => {
    const now = { back: back.get(), count: count.get() };
    setAnchor((before) => (before.back === now.back && before.count === now.count ? before : now));
  }, [back, count]);

  return [
    useMemo(() => ({ back, count, pointer, grip, anchorHere }), [back, count, pointer, grip, anchorHere]),
    anchor,
  ];
}
