import type { Readable } from 'node:stream';

/** A file or a response. */
export interface Input {
  bytes: number;
  open(): Readable;
}

/** JSON numbers stay numbers, since their decimal mark is not in doubt. */
export type Cell = string | number;

export interface Table {
  header: string[];
  /** What stands above the header, such as a title. */
  above: string[][];
  /** The first rows. */
  sample: Cell[][];
  /** Where the surrounding JSON names one. */
  ticker?: string;
  /** What a row's number counts, for messages. */
  unit: 'line' | 'record';
  forEachRow(visit: (cells: Cell[], number: number) => void): Promise<void>;
}

export type HeaderTest = (header: string[]) => boolean;

/** Finds the tables of one input whose header passes the test. */
export type TableFinder = (accepts: HeaderTest) => Table[];

export const SAMPLE_ROWS = 50;

export function textOf(cell: Cell | undefined): string {
  return String(cell ?? '').trim();
}
