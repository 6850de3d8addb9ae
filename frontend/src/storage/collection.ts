import type { z } from 'zod';
import { CACHE_FOLDER, hasKey, listNames, readTexts, removeKeys, writeText } from './disk';

const FORMAT_VERSION = 1;

/** Keys whose last read failed. What they hold may still be recoverable, so they are never written over. */
const unreadableKeys = new Set<string>();

export class UnreadableRecord extends Error {}

/** Records of one type, one key each, checked against their schema on every read. */
export function collection<Schema extends z.ZodType>(folder: string, schema: Schema) {
  type Value = z.output<Schema>;
  const keyOf = (id: string) => `${folder}/${id}`;

  function decode(text: string | Error): Value {
    if (text instanceof Error) throw text;
    const { version, data } = JSON.parse(text);
    if (version !== FORMAT_VERSION) throw new Error(`Unknown format version ${version}`);
    return schema.parse(data);
  }

  async function readMany(ids: string[]) {
    const records = new Map<string, Value>();
    const unreadable: string[] = [];
    (await readTexts(ids.map(keyOf))).forEach((text, index) => {
      const id = ids[index];
      try {
        if (text !== null) records.set(id, decode(text));
        unreadableKeys.delete(keyOf(id));
      } catch {
        unreadable.push(id);
        if (folder !== CACHE_FOLDER) unreadableKeys.add(keyOf(id));
      }
    });
    return { records, unreadable };
  }

  return {
    folder,
    keyOf,
    readMany,
    ids: () => listNames(folder),
    has: (id: string) => hasKey(keyOf(id)),
    readAll: async () => readMany(await listNames(folder)),

    /** Undefined only where there is no such record. */
    async read(id: string): Promise<Value | undefined> {
      const { records, unreadable } = await readMany([id]);
      if (unreadable.length) throw new UnreadableRecord(keyOf(id));
      return records.get(id);
    },

    async write(id: string, data: Value, ownerKey?: string): Promise<void> {
      if (unreadableKeys.has(keyOf(id))) throw new UnreadableRecord(keyOf(id));
      await writeText(keyOf(id), JSON.stringify({ version: FORMAT_VERSION, data }), ownerKey);
    },

    async remove(ids: string[]): Promise<void> {
      await removeKeys(ids.map(keyOf));
      ids.forEach((id) => unreadableKeys.delete(keyOf(id)));
    },
  };
}
