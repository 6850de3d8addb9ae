import { useLayoutEffect, useRef } from 'react';
import { Platform, type NativeScrollEvent, type NativeSyntheticEvent, type ScrollView, type View } from 'react-native';

const SLACK = 24;
const ABOVE_TURN = 12;

/** Where the thread holds itself until the user scrolls: at its end, or with one turn at the top. */
type Hold = 'end' | { turnId: string };

const boxOf = (view: View | null | undefined) => view?.getBoundingClientRect?.();

/** Scrolls a thread by itself only while the user has not, and keeps the page still when turns are added above. */
export function useThreadScroll(initialHold: Hold | undefined, shownIds: string[] | undefined) {
  const viewport = useRef<View>(null);
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const turnViews = useRef(new Map<string, View>());
  const hold = useRef(initialHold);
  const offset = useRef(0);
  const firstTurn = useRef<{ id: string; top: number }>(undefined);

  function topOf(id: string): number | undefined {
    const turn = boxOf(turnViews.current.get(id));
    return turn && turn.top - (boxOf(content.current)?.top ?? 0);
  }

  const endOffset = () => Math.max(0, (boxOf(content.current)?.height ?? 0) - (boxOf(viewport.current)?.height ?? 0));

  function scrollTo(y: number) {
    offset.current = Math.max(0, Math.min(y, endOffset()));
    scroller.current?.scrollTo({ y: offset.current, animated: false });
  }

  function keepPlace() {
    // A covered screen measures as nothing on the web.
    if (!boxOf(content.current)?.height) return;
    const held = hold.current;
    const before = firstTurn.current;
    const pushedDown = before ? (topOf(before.id) ?? before.top) - before.top : 0;
    if (held) scrollTo(held === 'end' ? Infinity : (topOf(held.turnId) ?? Infinity) - ABOVE_TURN);
    else if (Math.abs(pushedDown) > 1 && before?.id !== shownIds?.[0]) scrollTo(offset.current + pushedDown);

    const id = shownIds?.[0];
    firstTurn.current = id ? { id, top: topOf(id) ?? 0 } : undefined;
  }

  // Before the frame is painted, so that added turns never flash into view.
  useLayoutEffect(keepPlace);

  function onScroll({ nativeEvent: { contentOffset } }: NativeSyntheticEvent<NativeScrollEvent>) {
    // A browser also scrolls by wheel and keys. Content that shrinks pulls the offset with it, which is not the user.
    const byUser = Platform.OS === 'web' && Math.abs(contentOffset.y - Math.min(offset.current, endOffset())) > SLACK;
    if (byUser) hold.current = undefined;
    if (!hold.current) offset.current = contentOffset.y;
  }

  return {
    viewport,
    content,
    holdAt(next: Hold) {
      hold.current = next;
      keepPlace();
    },
    turnRef: (id: string) => (view: View | null) => {
      if (view) turnViews.current.set(id, view);
      else turnViews.current.delete(id);
    },
    scrollerProps: {
      ref: scroller,
      scrollEventThrottle: 16,
      onContentSizeChange: keepPlace,
      onLayout: keepPlace,
      onScroll,
      onTouchStart: () => void (hold.current = undefined),
    },
  };
}
