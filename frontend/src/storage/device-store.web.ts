import { createStore, delMany, getMany, keys, set } from 'idb-keyval';
import type * as Contract from './device-store';

// In a browser AsyncStorage is localStorage, which holds some 200 conversations and reaches the disk up to a minute
// late, so that a killed browser loses messages. IndexedDB has written a value by the time that it says so.
const store = createStore('chart-analyzer', 'records');

export const deviceStore: typeof Contract.deviceStore = {
  getAllKeys: () => keys<string>(store),
  multiGet: async (wanted) =>
    (await getMany<string | undefined>([...wanted], store)).map((text, i) => [wanted[i], text ?? null]),
  setItem: (key, text) => set(key, text, store),
  multiRemove: (doomed) => delMany([...doomed], store),
};

/** Otherwise a browser that is short of space may clear the site's data. */
export const askToKeepStorage: typeof Contract.askToKeepStorage = () => void navigator.storage?.persist();
