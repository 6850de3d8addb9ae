import { runImport } from '../../src/commands/import.ts';
import { openMarket } from '../../src/market/index.ts';
import { Store } from '../../src/market/store/store.ts';
import { readSettings } from '../../src/settings.ts';

// Imports the given file, or else refreshes KO, and is killed inside the transaction after that many writes.
const [writes, file] = process.argv.slice(2);
let left = Number(writes);
const { saveHistory } = Store.prototype;
Store.prototype.saveHistory = function (...args) {
  saveHistory.apply(this, args);
  if (--left === 0) process.kill(process.pid, 'SIGKILL');
};

const settings = readSettings(process.env);
if (file) await runImport([file], settings);
else await (await openMarket(settings)).candles('KO', '1D');
