import type { Snapshot } from '@chart-analyzer/core/contract';
import { router, useLocalSearchParams, useNavigation } from 'expo-router';
import { Action } from '@/components/ui/Action';
import { localDate } from '@/components/ui/local-time';
import { Page } from '@/components/ui/Page';
import { Composer } from './Composer';
import { ContextBar } from './ContextBar';
import { useThread } from './state/use-thread';
import { ThreadMissing } from './ThreadMissing';
import { ThreadView } from './ThreadView';

export function ChatScreen() {
  const { id, match } = useLocalSearchParams<{ id: string; match?: string }>();
  const navigation = useNavigation();
  const thread = useThread(id);
  const { basis, reading, turnIds } = thread;
  const snapshot = basis?.snapshot;

  function openChart({ ticker, interval }: Snapshot) {
    const cameFromChart = navigation.getState()?.routes.at(-2)?.name === 'chart/[ticker]';
    router[cameFromChart ? 'dismissTo' : 'push'](`/chart/${ticker}?interval=${interval}`);
  }

  return (
    <Page
      title={snapshot ? `${snapshot.ticker} · ${snapshot.interval}` : 'Conversation'}
      subtitle={basis && `${basis.template.name} · ${localDate(basis.snapshot.takenAt)}`}
      headerRight={snapshot && <Action label="Chart" icon="chart" onPress={() => openChart(snapshot)} />}
    >
      {snapshot ? <ContextBar id={id} snapshot={snapshot} /> : <ThreadMissing thread={thread} />}
      {turnIds && (
        <ThreadView key={id} {...{ id, basis, reading, turnIds }} matchId={turnIds.find((each) => each === match)} />
      )}
      {basis && <Composer id={id} />}
    </Page>
  );
}
