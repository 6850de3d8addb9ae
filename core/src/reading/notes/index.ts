import type { IndicatorGroup } from '../../contract/index.ts';
import type { Chart, Note } from '../chart.ts';
import { bollingerNotes, smaNotes, volumeNotes } from './averages.ts';
import { macdNotes, rsiNotes } from './momentum.ts';

/** What each indicator says at the last candle; nothing where the snapshot does not hold it. */
export const INDICATOR_NOTES: Record<IndicatorGroup, (chart: Chart) => Note[]> = {
  sma: smaNotes,
  bollinger: bollingerNotes,
  volume: volumeNotes,
  rsi: rsiNotes,
  macd: macdNotes,
};
