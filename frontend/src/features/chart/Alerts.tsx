import { formatPeriod } from '@chart-analyzer/core/format';
import type { AlertKind } from '@chart-analyzer/core/indicators';
import { Row } from '@/components/ui/Layout';
import { Pill } from '@/components/ui/Pill';
import type { Tone } from '@/constants/tokens';
import type { PlotData } from './plot/pane';

const RECENT_CANDLES = 5;
const WORDS: Record<AlertKind, [text: string, tone: Tone]> = {
  rsi_overbought: ['RSI turned overbought', 'falling'],
  rsi_oversold: ['RSI turned oversold', 'rising'],
  macd_bull_cross: ['MACD crossed up', 'rising'],
  macd_bear_cross: ['MACD crossed down', 'falling'],
};

/** Each indicator's latest alert, while it is recent. Older ones remain as arrows on their panes. */
export function Alerts({ data: { events, candles, interval }, forming }: { data: PlotData; forming: boolean }) {
  const newest = candles.t.length - 1;
  const recent = events.filter(({ index }) => index > newest - RECENT_CANDLES);
  const latest = ['rsi', 'macd'].flatMap((indicator) =>
    recent.filter(({ kind }) => kind.startsWith(indicator)).slice(-1),
  );
  if (!latest.length) return null;
  return (
    <Row testID="alerts" wrap gap={6} aria-live="polite">
      {latest.map(({ kind, index, candleT }) => {
        const when = forming && index === newest ? 'provisional' : formatPeriod(candleT, interval);
        return <Pill key={kind} text={`${WORDS[kind][0]} · ${when}`} tone={WORDS[kind][1]} />;
      })}
    </Row>
  );
}
