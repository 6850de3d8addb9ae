import { followConversationChange } from '@/features/chat/state/follow-other-tabs';
import { loadSettings } from '@/features/settings/settings-store';
import { loadTemplates } from '@/features/templates/template-store';
import { showProblem } from '@/services/notices';
import { sweepLeftovers } from '@/storage/conversations';
import { splitKey } from '@/storage/disk';
import { watchOtherTabs } from '@/storage/other-tabs';
import { indicatorRecords, preferenceRecords, templateRecords } from '@/storage/settings-records';

watchOtherTabs((key, exists) => {
  const [folder] = splitKey(key);
  if (folder === templateRecords.folder) void loadTemplates();
  else if (folder === indicatorRecords.folder || folder === preferenceRecords.folder) void loadSettings();
  else void followConversationChange(key, exists);
});

/** Reads what every screen needs before any is shown, so that nothing is written over settings not yet loaded. */
export async function loadStoredState(): Promise<void> {
  const readable = await Promise.all([loadSettings(), loadTemplates()]).catch(() => [false]);
  if (readable.includes(false))
    showProblem('Some settings cannot be read', 'They were left as they are, and the defaults stand in for them.');
  // Whatever it misses, the next launch finds.
  sweepLeftovers().catch(() => {});
}
