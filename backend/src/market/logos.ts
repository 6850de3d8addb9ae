import { existsSync, readdirSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join, parse } from 'node:path';
import { canonicalTicker } from '@chart-analyzer/core/contract';
import { LRUCache } from 'lru-cache';
import { SHIPPED_DATA_DIR } from '../paths.ts';
import { download, SourceFailure } from './sources/download.ts';
import { Refresher } from './sources/refresher.ts';
import { fillUrl, tickerPlaceholders } from './sources/url-template.ts';
import { MB } from './tables/open.ts';

const IMAGE_TYPES: Record<string, string> = {
  '.svg': 'image/svg+xml',
  '.png': 'image/png',
  '.jpg': 'image/jpeg',
  '.jpeg': 'image/jpeg',
  '.webp': 'image/webp',
};
const MAX_LOGO_MB = 1;

interface Logo {
  body: Buffer;
  type: string;
}

/** Logos from the operator's folder, the shipped ones, or else `LOGO_URL`, fetched here so that the app need not. */
export class Logos {
  private readonly refresher: Refresher;
  /** False records that the source has none. */
  private readonly fetched = new LRUCache<string, Logo | false>({
    ttl: 24 * 3600_000,
    maxSize: 32 * MB,
    sizeCalculation: (logo) => 100 + (logo ? logo.body.length : 0),
  });

  constructor(
    private readonly dataFolder: string,
    private readonly template: string | undefined,
    now: () => number,
  ) {
    if (template) fillUrl('LOGO_URL', template, tickerPlaceholders('A'));
    this.refresher = new Refresher('The logo source', now);
  }

  /** Returns a look-up of each ticker's file name under /logos. It reads the folders once, for a whole list. */
  fileNames(): (ticker: string) => string | undefined {
    const files = this.files();
    return (ticker) => (files.has(ticker) ? ticker + files.get(ticker)!.extension : this.template && ticker);
  }

  tickerOf(fileName: string): string {
    const { name, ext } = parse(fileName);
    return canonicalTicker(ext in IMAGE_TYPES ? name : fileName);
  }

  async read(ticker: string): Promise<Logo | undefined> {
    const file = this.files().get(ticker);
    if (file) return { body: await readFile(file.path), type: IMAGE_TYPES[file.extension] };
    if (this.template && !this.fetched.has(ticker)) {
      const url = fillUrl('LOGO_URL', this.template, tickerPlaceholders(ticker));
      await this.refresher.run(ticker, async (signal) => {
        this.fetched.set(ticker, await fetchLogo(url, signal));
      });
    }
    return this.fetched.get(ticker) || undefined;
  }

  close(): Promise<void> {
    return this.refresher.close();
  }

  private files(): Map<string, { path: string; extension: string }> {
    const folders = [SHIPPED_DATA_DIR, this.dataFolder].map((folder) => join(folder, 'logos')).filter(existsSync);
    const files = new Map();
    for (const folder of folders) {
      for (const base of readdirSync(folder)) {
        const { name, ext } = parse(base.toLowerCase());
        if (ext in IMAGE_TYPES) files.set(canonicalTicker(name), { path: join(folder, base), extension: ext });
      }
    }
    return files;
  }
}

async function fetchLogo(url: string, signal: AbortSignal): Promise<Logo | false> {
  try {
    const { body, type: stated } = await download({ url, signal }, MAX_LOGO_MB);
    const type = Object.values(IMAGE_TYPES).find((known) => stated.toLowerCase().startsWith(known));
    return type ? { body, type } : false;
  } catch (error) {
    if (error instanceof SourceFailure && !error.general) return false;
    throw error;
  }
}
