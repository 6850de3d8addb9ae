import { useLayoutEffect, useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent, ScrollView, View } from 'react-native';

const SLACK = 24;
const ABOVE_TURN = 12;

/** Where the thread holds itself until the user scrolls: at its top, at its end, or with one turn at the top. */
export type Hold = 'top' | 'end' | { turnId: string };

/** Scrolls a thread by itself only while the user has not, and keeps the page still when turns are added above. */
export function useThreadScroll(initialHold: Hold, shownIds: string[] | undefined) {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const turnViews = useRef(new Map<string, View>());
  const hold = useRef<Hold | undefined>(initialHold);
  const offset = useRef(0);
  const viewportHeight = useRef(0);
  const firstTurn = useRef<{ id: string; top: number }>(undefined);
  const [placed, setPlaced] = useState(false);

  function topOf(id: string): number | undefined {
    const turn = turnViews.current.get(id)?.getBoundingClientRect?.();
    return turn && turn.top - (content.current?.getBoundingClientRect().top ?? 0);
  }

  const endOffset = () =>
    Math.max(0, (content.current?.getBoundingClientRect?.().height ?? 0) - viewportHeight.current);

  function scrollTo(y: number) {
    offset.current = Math.max(0, Math.min(y, endOffset()));
    scroller.current?.scrollTo({ y: offset.current, animated: false });
  }

  function keepPlace() {
    const held = hold.current;
    const before = firstTurn.current;
    const now = before && topOf(before.id);
    if (held === 'end') scrollTo(Infinity);
    else if (typeof held === 'object') scrollTo((topOf(held.turnId) ?? Infinity) - ABOVE_TURN);
    else if (!held && before && now !== undefined && now !== before.top) scrollTo(offset.current + now - before.top);

    const id = shownIds?.[0];
    firstTurn.current = id ? { id, top: topOf(id) ?? 0 } : undefined;
  }

  // Before the browser paints, so that added turns never flash into view.
  useLayoutEffect(keepPlace);

  return {
    placed,
    content,
    holdAt(next: Hold) {
      hold.current = next;
      keepPlace();
    },
    turnRef: (id: string) => (view: View | null) =>
      void (view ? turnViews.current.set(id, view) : turnViews.current.delete(id)),
    scrollerProps: {
      ref: scroller,
      scrollEventThrottle: 16,
      onContentSizeChange: keepPlace,
      onLayout({ nativeEvent }: { nativeEvent: { layout: { height: number } } }) {
        viewportHeight.current = nativeEvent.layout.height || viewportHeight.current;
        keepPlace();
        setPlaced(true);
      },
      onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
        const { y } = nativeEvent.contentOffset;
        // Content that shrinks pulls the offset with it, which is not the user's doing.
        if (hold.current && Math.abs(y - Math.min(offset.current, endOffset())) > SLACK) hold.current = undefined;
        if (!hold.current) offset.current = y;
      },
      // A tap may expand something, which must open downward from where the user is looking.
      onTouchStart: () => void (hold.current = undefined),
    },
  };
}
