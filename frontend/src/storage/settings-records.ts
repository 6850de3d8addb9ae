import { indicatorConfigSchema, intervalSchema, templateSchema } from '@chart-analyzer/core/contract';
import { z } from 'zod';
import { collection } from './collection';

export const preferencesSchema = z.object({
  defaultInterval: intervalSchema.default('1D'),
  lastTemplateId: z.string().optional(),
});

export const preferenceRecords = collection('preferences', preferencesSchema);
/** Under "global", or a ticker that has its own. */
export const indicatorRecords = collection('indicators', indicatorConfigSchema);
export const templateRecords = collection('template', templateSchema);
export const installRecords = collection('install', z.string());
