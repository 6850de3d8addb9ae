// How often the fact that a question needs reaches the model, in 200-turn conversations sent through the HTTP API.
import type { WireMessage } from '@chart-analyzer/core/contract';
import { takeWhileFits } from '../backend/src/analyst/context/room.ts';
import { mostTokens } from '../backend/src/analyst/context/tokens.ts';
import { startBackend } from '../backend/tests/analyst/backend.ts';
import { briefingOf, madeUpBars, snapshotOf } from '../backend/tests/analyst/charts.ts';
import { startStandInModel } from '../backend/tests/analyst/stand-in-model.ts';
import { casesOf, KINDS } from './recall/cases.ts';
import { chatty } from './recall/chatty.ts';
import { heldOut } from './recall/held-out.ts';
import { terse } from './recall/terse.ts';

const TARGET = 0.95;
const CONVERSATIONS = 8;
const SETUPS = [
  { window: 8192, candles: 120 },
  { window: 4096, candles: 500 },
];

/** The newest messages that fit, flattered by being given the whole window with no chart or reply in it. */
function oldestFirst(messages: WireMessage[], window: number): string {
  const { taken } = takeWhileFits(messages.toReversed(), window, ({ content }) => mostTokens(content));
  return taken.map(({ content }) => content).join('\n');
}

const share = (found: boolean[]) => found.filter(Boolean).length / found.length;
const percent = (found: boolean[]) => `${(100 * share(found)).toFixed(1)}%`;

const model = await startStandInModel();
const rows = [];
for (const { window, candles } of SETUPS) {
  for (const [set, script] of Object.entries({ terse, chatty, heldOut })) {
    const backend = await startBackend({ MODEL_URL: model.url, MODEL_CONTEXT: String(window) });
    const results = [];
    for (let seed = 1; seed <= CONVERSATIONS; seed++) {
      const snapshot = snapshotOf(madeUpBars(800, seed), candles);
      for (const { kind, messages, needed } of casesOf(script, snapshot, seed)) {
        await backend.ask(briefingOf(snapshot, messages));
        const found = model.requests.pop()?.prompt.includes(needed) ?? false;
        results.push({ kind, found, baseline: oldestFirst(messages, window).includes(needed) });
      }
    }
    await backend.close();
    const found = results.map((result) => result.found);
    const byKind = KINDS.map((kind) => [
      kind,
      percent(results.flatMap((each) => (each.kind === kind ? each.found : []))),
    ]);
    const baseline = percent(results.flatMap((each) => (each.kind === 'dates' ? [] : each.baseline)));
    rows.push({
      window,
      candles,
      set,
      questions: found.length,
      recall: percent(found),
      ...Object.fromEntries(byKind),
      oldestFirst: baseline,
    });
    if (window === 8192 && share(found) < TARGET) process.exitCode = 1;
  }
}
await model.close();
console.table(rows);
console.log(
  `Target: ${100 * TARGET}% at 8,192 tokens: ${process.exitCode ? 'missed' : 'met'}. Oldest-first leaves out the dates.`,
);
