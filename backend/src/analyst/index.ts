import type { AnalystStatus } from '@chart-analyzer/core/contract';
import type { Settings } from '../settings.ts';
import type { Analyst } from './analyst.ts';
import { ruleAnalyst } from './rule-analyst.ts';

export interface Analysts {
  current(): Analyst;
  status(): AnalystStatus;
  offerLocalModel(): Promise<void>;
  close(): Promise<void>;
}

export async function openAnalysts(settings: Settings): Promise<Analysts> {
  void settings;
  return {
    current: () => ruleAnalyst,
    status: () => ({ name: ruleAnalyst.name, kind: ruleAnalyst.kind, download: null }),
    offerLocalModel: async () => {},
    close: async () => {},
  };
}
