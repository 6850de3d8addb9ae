import { formatChance, formatDollars, formatSpan } from '@chart-analyzer/core/format';
import { describeSince } from '@chart-analyzer/core/since';
import type { Briefing } from '../briefing.ts';

export const BUILT_IN_NAME = 'Built-in analyst';

export function writeBuiltInReply({ snapshot, reading, messages, since }: Briefing): string {
  const call = `**Direction: ${reading.direction}.** The target price is **${formatDollars(reading.target)}** within ${formatSpan(reading.horizon, snapshot.interval)}, with **${formatChance(reading.confidence)} confidence**.`;
  const later = messages.length > 0 && since ? describeSince(since, snapshot, reading) : [];
  return [call, ...reading.evidenceFor, ...later].join('\n\n');
}
