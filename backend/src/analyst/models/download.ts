import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createInterface } from 'node:readline/promises';
import type { Readable, Writable } from 'node:stream';
import type { AnalystStatus } from '@chart-analyzer/core/contract';

export const PROPOSED_MODEL = {
  name: 'Qwen3-4B',
  uri: 'hf:Qwen/Qwen3-4B-GGUF/Qwen3-4B-Q4_K_M.gguf',
  bytes: 2.5e9,
  licence: 'Apache-2.0',
};

export interface Terminal {
  input: Readable & { isTTY?: boolean };
  output: Writable;
}

/** The one model that the backend offers to fetch, kept with the user's answer in the data folder. */
export class ModelDownload {
  readonly file: string;
  progress: AnalystStatus['download'] = null;
  private readonly folder: string;
  private readonly stopping = new AbortController();

  constructor(
    dataDir: string,
    private readonly model = PROPOSED_MODEL,
  ) {
    this.folder = join(dataDir, 'models');
    this.file = join(this.folder, `${model.name}.gguf`);
  }

  /** The file takes its name only once it is whole. */
  get isDone(): boolean {
    return existsSync(this.file);
  }

  /** Asks once, and after a yes downloads, resuming at later starts if need be. True if the model is now there. */
  async offer(terminal: Terminal): Promise<boolean> {
    if (!terminal.input.isTTY || !(await this.agreed(terminal))) return false;
    const say = (line: string) => terminal.output.write(`${line}\n`);
    const { name, uri, bytes } = this.model;
    const progress = { model: name, receivedBytes: 0, totalBytes: bytes, failed: false };
    this.progress = progress;
    const tenths = () => Math.floor((10 * progress.receivedBytes) / progress.totalBytes);
    say(`Downloading ${name}. The app works meanwhile, with the built-in analyst.`);
    try {
      const { loadLlama } = await import('./local-model.ts');
      // Loaded first, so that a machine that cannot run the model does not download it.
      const { library, llama } = await loadLlama();
      await llama.dispose();
      const downloader = await library.createModelDownloader({
        modelUri: uri,
        dirPath: this.folder,
        fileName: `${name}.gguf`,
        deleteTempFileOnCancel: false,
        onProgress({ downloadedSize, totalSize }) {
          const before = tenths();
          Object.assign(progress, { receivedBytes: downloadedSize, totalBytes: totalSize || bytes });
          if (tenths() > before) say(`${name}: ${10 * tenths()}%`);
        },
      });
      await downloader.download({ signal: this.stopping.signal });
    } catch {
      // Reported below, since a cancelled download can also end without an error.
    }
    if (this.isDone) this.progress = null;
    else progress.failed = true;
    if (this.stopping.signal.aborted) return false;
    say(
      this.isDone
        ? `${name} now writes the analyses.`
        : `${name} could not be downloaded or run here. The next start tries again.`,
    );
    return this.isDone;
  }

  stop(): void {
    this.stopping.abort();
  }

  private async agreed({ input, output }: Terminal): Promise<boolean> {
    const answerFile = join(this.folder, 'download-answer');
    const earlier = await readFile(answerFile, 'utf8').catch(() => undefined);
    if (earlier !== undefined) return earlier.trim() === 'yes';

    const { name, bytes, licence } = this.model;
    // Not as a terminal, which would take Ctrl-C away from the server.
    const lines = createInterface({ input, terminal: false, signal: this.stopping.signal });
    output.write(
      `Download the ${name} language model (${bytes / 1e9} GB, ${licence}) to write the analyses on this computer? [y/N] `,
    );
    const { value: answer, done } = await lines[Symbol.asyncIterator]().next();
    lines.close();
    if (done) return false;
    const yes = /^\s*y(?:es)?\s*$/i.test(answer);
    await mkdir(this.folder, { recursive: true });
    await writeFile(answerFile, yes ? 'yes' : 'no');
    if (!yes) output.write(`The built-in analyst will write them. To be asked again, delete ${answerFile}\n`);
    return yes;
  }
}
