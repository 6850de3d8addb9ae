import { getRandomValues } from 'expo-crypto';
import { installRecords } from '@/storage/settings-records';

/** A version 4 UUID. `randomUUID` itself is missing on plain-http pages. */
export function newId(): string {
  const bytes = getRandomValues(new Uint8Array(16));
  bytes[6] = (bytes[6] & 0x0f) | 0x40;
  bytes[8] = (bytes[8] & 0x3f) | 0x80;
  const hex = Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
  return hex.replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}

async function readOrMakeInstallId(): Promise<string> {
  const made = newId();
  try {
    const stored = await installRecords.read('id');
    if (stored) return stored;
    await installRecords.write('id', made);
  } catch {
    // It only counts requests, so one that lasts for this launch will do.
  }
  return made;
}

let known: Promise<string> | undefined;

/** Random, made once, and tied to nothing about the user or the device. */
export function installId(): Promise<string> {
  return (known ??= readOrMakeInstallId());
}
