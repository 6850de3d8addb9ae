import type { Analyst } from './analyst.ts';
import { BUILT_IN_NAME, writeBuiltInReply } from './built-in/index.ts';

/** The built-in analyst. It has no window to fit, so it sees every candle and turn. */
export const ruleAnalyst: Analyst = {
  name: BUILT_IN_NAME,
  kind: 'built-in',
  async reply(briefing, emit) {
    emit({
      type: 'context',
      analyst: this.name,
      analystKind: this.kind,
      candlesShown: briefing.snapshot.candles.t.length,
      candlesRecalled: 0,
      turnsOmitted: 0,
      turnsRecalled: 0,
      since: briefing.since,
    });
    for (const text of writeBuiltInReply(briefing).split(/(?<=\n\n)/)) emit({ type: 'text', text });
    return { cutOff: false };
  },
};
