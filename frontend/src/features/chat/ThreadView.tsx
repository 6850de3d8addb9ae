import type { Reading } from '@chart-analyzer/core/contract';
import { Fragment, useEffect, useEffectEvent, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Action } from '@/components/ui/Action';
import { pageContent } from '@/components/ui/Page';
import { color, space } from '@/constants/tokens';
import type { Basis } from '@/storage/conversation-records';
import { SinceCard } from './SinceCard';
import { SnapshotPreview } from './SnapshotPreview';
import { useReplying } from './state/replies';
import { justStarted } from './state/start-analysis';
import { Suggestions } from './Suggestions';
import { TurnView } from './TurnView';
import { useThreadScroll } from './use-thread-scroll';
import { useTurnWindow } from './use-turn-window';

const BACKFILL_MS = 300;

interface Props {
  id: string;
  basis?: Basis;
  reading?: Reading;
  turnIds: string[];
  /** The turn that a search found. */
  matchId?: string;
}

export function ThreadView({ id, basis, reading, turnIds, matchId }: Props) {
  const [idsOnOpening] = useState(turnIds);
  // Nothing can have happened since an analysis that was only just asked for.
  const [resumed] = useState(() => !justStarted.has(id));
  useEffect(() => void justStarted.delete(id), [id]);
  // A lone analysis is read from its chart downward. A longer thread opens where the user left off.
  const leftOffAt = idsOnOpening.length > 1 ? idsOnOpening.at(-1) : undefined;
  const { shownIds, hasEarlier, hasLater, showEarlier, showLater, showEnd } = useTurnWindow(id, turnIds, matchId);
  const { viewport, content, holdAt, turnRef, scrollerProps } = useThreadScroll(
    matchId ? { turnId: matchId } : leftOffAt ? 'end' : undefined,
    shownIds,
  );

  const backfill = useEffectEvent(showEarlier);
  useEffect(() => {
    const timer = setTimeout(() => backfill(), BACKFILL_MS);
    return () => clearTimeout(timer);
  }, []);

  const newestId = turnIds[turnIds.length - 1];
  const followOwnQuestion = useEffectEvent(() => {
    if (idsOnOpening.includes(newestId) || !useReplying.getState()[id]) return;
    if (hasLater) showEnd();
    holdAt({ turnId: newestId });
  });
  useEffect(() => followOwnQuestion(), [newestId]);

  const sinceCard = resumed && basis && reading && <SinceCard basis={basis} reading={reading} />;
  return (
    <View ref={viewport} collapsable={false} style={styles.viewport}>
      <ScrollView
        testID="thread"
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        {...scrollerProps}
      >
        {shownIds && (
          <View ref={content} collapsable={false} style={[pageContent, styles.content]}>
            {hasEarlier ? (
              <Action label="Show earlier messages" icon="chevronUp" onPress={showEarlier} />
            ) : (
              basis && <SnapshotPreview id={id} snapshot={basis.snapshot} reading={reading} />
            )}
            {!leftOffAt && sinceCard}
            {shownIds.map((turnId) => (
              <Fragment key={turnId}>
                <View ref={turnRef(turnId)} collapsable={false} style={turnId === matchId && styles.match}>
                  <TurnView conversationId={id} id={turnId} basis={basis} reading={reading} />
                </View>
                {turnId === leftOffAt && sinceCard}
              </Fragment>
            ))}
            {hasLater ? (
              <Action label="Show later messages" icon="chevronDown" onPress={showLater} />
            ) : (
              basis && <Suggestions id={id} resumed={resumed} />
            )}
          </View>
        )}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  content: { gap: space.lg },
  match: { marginLeft: -10, paddingLeft: 7, borderLeftWidth: 3, borderColor: color.action },
});
