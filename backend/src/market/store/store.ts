import type { Bar, Exchange, Listing, PriceSource } from '@chart-analyzer/core/contract';
import type { Database, Statement } from 'better-sqlite3';
import { packBars, unpackBars } from './packing.ts';

interface Company {
  ticker: string;
  name: string;
  exchange: Exchange;
}

export interface History {
  source: PriceSource;
  /** When the newest candle was obtained. If that was before its close, the candle is unfinished. */
  writtenAt: number;
  /** Daily, oldest first, never empty. */
  bars: Bar[];
}

type ListingRow = Company & { updatedAt: string; source: PriceSource | null; t: number; close: number };

/** Keeps nothing in memory, so that what another process imports is served at once. */
export class Store {
  private readonly statements = new Map<string, Statement>();

  constructor(private readonly database: Database) {}

  company(ticker: string): Company | undefined {
    return this.sql<Company>('SELECT ticker, name, exchange FROM listings WHERE ticker = ?').get(ticker);
  }

  /** The tickers of the company that goes by this name, with or without "Inc." or "Corp.". */
  tickersNamed(name: string): string[] {
    return this.sql<string>(
      `SELECT ticker FROM listings
       WHERE name LIKE @name OR replace(name, ',', '') LIKE @name || ' Inc%' OR name LIKE @name || ' Corp%'`,
    )
      .pluck()
      .all({ name });
  }

  /** Those with prices first, then by ticker. */
  listings(exchange?: Exchange): Omit<Listing, 'logoUrl'>[] {
    const rows = this.sql<ListingRow>(
      `SELECT ticker, name, exchange, updated_at AS updatedAt, source, last_t AS t, last_close AS close
       FROM listings LEFT JOIN histories USING (ticker)
       WHERE exchange = coalesce(?, exchange) ORDER BY source IS NULL, ticker`,
    ).all(exchange ?? null);
    return rows.map(({ ticker, name, exchange, updatedAt, source, t, close }) => {
      return { ticker, name, exchange, updatedAt, last: source && { t, close, source } };
    });
  }

  /** Returns whether anything changed. */
  saveCompany({ ticker, name, exchange }: Company, time: number): boolean {
    const { changes } = this.sql(
      `INSERT INTO listings VALUES (?, ?, ?, ?)
       ON CONFLICT DO UPDATE SET name = excluded.name, exchange = excluded.exchange, updated_at = excluded.updated_at
       WHERE name != excluded.name OR exchange != excluded.exchange`,
    ).run(ticker, name, exchange, new Date(time).toISOString());
    return changes > 0;
  }

  history(ticker: string): History | undefined {
    const row = this.sql<Omit<History, 'bars'> & { bars: Buffer }>(
      'SELECT source, written_at AS writtenAt, bars FROM histories WHERE ticker = ?',
    ).get(ticker);
    return row && { ...row, bars: unpackBars(row.bars) };
  }

  saveHistory(ticker: string, { source, writtenAt, bars }: History): void {
    const { t, c } = bars[bars.length - 1];
    const save = this.sql('REPLACE INTO histories VALUES (?, ?, ?, ?, ?, ?)');
    save.run(ticker, source, writtenAt, t, c, packBars(bars));
  }

  countHistories(source: PriceSource): number {
    return this.sql<number>('SELECT count(*) FROM histories WHERE source = ?').pluck().get(source)!;
  }

  /** All of the work is stored, or none of it. */
  transaction<Result>(work: () => Result): Result {
    return this.database.transaction(work).immediate();
  }

  close(): void {
    this.database.close();
  }

  private sql<Row>(text: string): Statement<unknown[], Row> {
    if (!this.statements.has(text)) this.statements.set(text, this.database.prepare(text));
    return this.statements.get(text) as Statement<unknown[], Row>;
  }
}
