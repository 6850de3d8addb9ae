import { conversationRecords, readingRecords, TURNS_FOLDER } from '@/storage/conversation-records';
import { splitKey } from '@/storage/disk';
import { forgetDeleted } from './deletion';
import { syncSummaries } from './summaries';
import { changeThread, heldThread, readTurns } from './threads';

/** Shows here what another browser tab has stored or removed. */
export async function followConversationChange(key: string, exists: boolean): Promise<void> {
  const [folder, name] = splitKey(key);
  const [parent, id] = splitKey(folder);
  if (folder === conversationRecords.folder) {
    await (exists ? syncSummaries(name) : forgetDeleted());
  } else if (exists && folder === readingRecords.folder && heldThread(name)) {
    const { records } = await readingRecords.readMany([name]);
    changeThread(name, ({ reading }) => ({ reading: reading ?? records.get(name) }));
  } else if (exists && parent === TURNS_FOLDER && heldThread(id)) {
    await readTurns(id, [name], true);
    changeThread(id, ({ turnIds }) => (turnIds.includes(name) ? {} : { turnIds: [...turnIds, name].sort() }));
  }
}
