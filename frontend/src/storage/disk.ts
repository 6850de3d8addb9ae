import { deviceStore } from './device-store';
import { tellOtherTabs, watchOtherTabs } from './other-tabs';

export const CACHE_FOLDER = 'cache';

/** Keys are `folder/name`. They are listed once, so that finding a folder's names never scans the whole store. */
const namesByFolder = new Map<string, Set<string>>();
let listed: Promise<void> | undefined;
let lastChange: Promise<unknown> = Promise.resolve();

export function splitKey(key: string): [folder: string, name: string] {
  const slash = key.lastIndexOf('/');
  return [key.slice(0, Math.max(slash, 0)), key.slice(slash + 1)];
}

function noteKey(key: string, exists: boolean): void {
  const [folder, name] = splitKey(key);
  const names = namesByFolder.get(folder) ?? new Set();
  if (exists) names.add(name);
  else names.delete(name);
  if (names.size) namesByFolder.set(folder, names);
  else namesByFolder.delete(folder);
}

watchOtherTabs(noteKey);

function noteChange(key: string, exists: boolean): void {
  noteKey(key, exists);
  tellOtherTabs(key, exists);
}

function listKeysOnce(): Promise<void> {
  listed ??= deviceStore.getAllKeys().then(
    (keys) => keys.forEach((key) => noteKey(key, true)),
    (error) => {
      listed = undefined;
      throw error;
    },
  );
  return listed;
}

export async function listNames(folder: string): Promise<string[]> {
  await listKeysOnce();
  return [...(namesByFolder.get(folder) ?? [])];
}

export async function hasKey(key: string): Promise<boolean> {
  await listKeysOnce();
  const [folder, name] = splitKey(key);
  return namesByFolder.get(folder)?.has(name) ?? false;
}

export async function listFolders(): Promise<string[]> {
  await listKeysOnce();
  return [...namesByFolder.keys()];
}

/** Each key's text: null where there is none, an Error where it cannot be read. */
export async function readTexts(keys: string[]): Promise<(string | null | Error)[]> {
  if (!keys.length) return [];
  try {
    return (await deviceStore.multiGet(keys)).map(([, text]) => text);
  } catch (cause) {
    if (keys.length === 1) return [new Error(keys[0], { cause })];
    // One bad value fails a whole batch on Android.
    return (await Promise.all(keys.map((key) => readTexts([key])))).flat();
  }
}

/** Changes run one at a time, so that a slow write can never land on top of a later write or removal. */
function inTurn(change: () => Promise<void>): Promise<void> {
  const done = lastChange.then(listKeysOnce).then(change);
  lastChange = done.catch(() => {});
  return done;
}

async function removeNow(keys: string[]): Promise<void> {
  if (keys.length) await deviceStore.multiRemove(keys);
  keys.forEach((key) => noteChange(key, false));
}

export function removeKeys(keys: string[]): Promise<void> {
  return inTurn(() => removeNow(keys));
}

/** Does nothing if the `owner` key is gone by the time of the write, so that deleted things stay deleted. */
export function writeText(key: string, text: string, owner?: string): Promise<void> {
  return inTurn(async () => {
    if (owner && !(await hasKey(owner))) return;
    try {
      await deviceStore.setItem(key, text);
    } catch (error) {
      if (splitKey(key)[0] === CACHE_FOLDER) throw error;
      await removeNow((await listNames(CACHE_FOLDER)).map((name) => `${CACHE_FOLDER}/${name}`));
      await deviceStore.setItem(key, text);
    }
    noteChange(key, true);
  });
}
