// A phone runs one copy of the app, so there is nobody to agree with. See the web twin.

export const watchOtherTabs: (listener: (key: string, exists: boolean) => void) => void = () => {};

export const tellOtherTabs: (key: string, exists: boolean) => void = () => {};

/** Runs `work` while holding the named lock, or not at all where another tab holds it. */
export async function whileHolding(_name: string, work: () => Promise<void>): Promise<void> {
  await work();
}

export async function heldLocks(): Promise<string[]> {
  return [];
}

export const whenReleased: (name: string) => Promise<void> = async () => {};
