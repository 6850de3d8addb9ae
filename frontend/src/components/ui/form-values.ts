import type { z } from 'zod';

/** NaN for anything but a plain number. Keypads in much of the world offer only a decimal comma. */
export function typedNumber(text: string): number {
  const plain = text.trim().replace(',', '.');
  return /^(\d+\.?\d*|\.\d+)$/.test(plain) ? Number(plain) : NaN;
}

/** The first complaint about each field, by its dotted path. */
export function errorsByField(error: z.ZodError | undefined): Partial<Record<string, string>> {
  return Object.fromEntries(error?.issues.map(({ path, message }) => [path.join('.'), message]).reverse() ?? []);
}
