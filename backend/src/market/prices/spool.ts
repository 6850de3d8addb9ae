import Database from 'better-sqlite3';
import type { PriceRow } from './rows.ts';

const ROWS_IN_MEMORY = 30_000;

/** Groups rows by ticker. Past a few megabytes they go to a temporary database, so a huge file needs no more memory. */
export class Spool {
  private readonly held = new Map<string, PriceRow[]>();
  private heldRows = 0;
  private overflow: Database.Database | undefined;

  add(ticker: string, row: PriceRow): void {
    if (!this.held.has(ticker)) this.held.set(ticker, []);
    this.held.get(ticker)!.push(row);
    if (++this.heldRows >= ROWS_IN_MEMORY) this.spill();
  }

  tickers(): string[] {
    return [...this.held.keys()];
  }

  rowsOf(ticker: string): PriceRow[] {
    const spilled = this.overflow
      ?.prepare<string, string>('SELECT json FROM chunks WHERE ticker = ?')
      .pluck()
      .all(ticker);
    return [...(spilled ?? []).flatMap((json) => JSON.parse(json)), ...(this.held.get(ticker) ?? [])];
  }

  close(): void {
    this.overflow?.close();
  }

  private spill(): void {
    // SQLite deletes a database without a name when it closes, even after a kill.
    this.overflow ??= new Database('').exec(
      'CREATE TABLE chunks (ticker, json); CREATE INDEX owner ON chunks (ticker)',
    );
    const insert = this.overflow.prepare('INSERT INTO chunks VALUES (?, ?)');
    for (const [ticker, rows] of this.held) if (rows.length > 0) insert.run(ticker, JSON.stringify(rows.splice(0)));
    this.heldRows = 0;
  }
}
