import type { Passage } from './passages.ts';
import type { Count } from './room.ts';

/** Stops the search for one more passage that fits. */
const MISSES_ALLOWED = 20;

/** The passages brought back from trimmed turns. */
export class Notes {
  private readonly kept = new Set<Passage>();
  used = 0;

  constructor(
    private readonly heading: string,
    private readonly room: number,
    private readonly count: Count,
  ) {}

  /** Takes each group of passages whole or not at all, in order, spending at most `allowance`. */
  take(groups: readonly Passage[][], allowance = Infinity): void {
    const limit = Math.min(this.room, this.used + allowance);
    let misses = 0;
    for (const group of groups) {
      const fresh = group.filter((passage) => !this.kept.has(passage));
      if (!fresh.length) continue;
      const cost = this.count(`${this.kept.size ? '' : this.heading}\n${this.lines(fresh)}`);
      if (this.used + cost <= limit) {
        this.used += cost;
        for (const passage of fresh) this.kept.add(passage);
      } else if (++misses > MISSES_ALLOWED) return;
    }
  }

  /** The kept ones among these passages as text, and how many turns they come from. */
  write(passages: readonly Passage[]): { text: string; turns: number } {
    const kept = passages.filter((passage) => this.kept.has(passage));
    return {
      text: kept.length ? `${this.heading}\n${this.lines(kept)}` : '',
      turns: new Set(kept.map(({ turn }) => turn)).size,
    };
  }

  private lines(passages: readonly Passage[]): string {
    const pieces = passages.map(({ turn, byUser, text }, i) => {
      const before = passages[i - 1];
      return before?.turn === turn && before.byUser === byUser ? ` ${text}` : `\n${byUser ? 'I' : 'You'} said: ${text}`;
    });
    return pieces.join('').slice(1);
  }
}
