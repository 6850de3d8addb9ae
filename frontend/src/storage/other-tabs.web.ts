import type * as Contract from './other-tabs';

// Browsers offer locks only on https and localhost. The browser frees a lock when its tab dies.
const locks: LockManager | undefined = navigator.locks;
const changes = new BroadcastChannel('stored-keys');

export const watchOtherTabs: typeof Contract.watchOtherTabs = (listener) => {
  changes.addEventListener('message', ({ data }) => listener(data.key, data.exists));
};

export const tellOtherTabs: typeof Contract.tellOtherTabs = (key, exists) => changes.postMessage({ key, exists });

export const whileHolding: typeof Contract.whileHolding = async (name, work) => {
  await (locks?.request(name, { ifAvailable: true }, (lock) => lock && work()) ?? work());
};

export const heldLocks: typeof Contract.heldLocks = async () => {
  return (await locks?.query())?.held?.filter((lock) => lock.mode === 'exclusive').map((lock) => lock.name ?? '') ?? [];
};

export const whenReleased: typeof Contract.whenReleased = async (name) => {
  await locks?.request(name, { mode: 'shared' }, () => {});
};
