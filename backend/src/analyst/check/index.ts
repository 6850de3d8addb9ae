import { formatPrice, formatVolume, priceDecimals } from '@chart-analyzer/core/format';
import type { Briefing } from '../briefing.ts';
import { splitSentences } from '../sentences.ts';
import { findClaims, type Claim } from './claims.ts';
import { ESTIMATE_MARK, Facts, type NamedDate } from './facts.ts';
import { judge } from './verdict.ts';
import { correctWording } from './wording.ts';

const CORRECTED_MARK = ' (corrected)';
/** Text that runs on for longer than this with no full stop is checked and shown as it stands. */
const LONGEST_SENTENCE = 1000;

function writeLike({ figure, subject = '' }: Claim, truth: number): string {
  if (/^v(?:olMa|$)/.test(subject)) return formatVolume(truth);
  if (subject === 'horizon' || figure.unit === '%') return Math.round(truth) + figure.unit;
  return figure.unit + formatPrice(truth, priceDecimals(truth));
}

/** Takes a model's text as it streams, and gives it back a sentence at a time, checked against the data. */
export class FigureCheck {
  private readonly facts: Facts;
  /** What an undated figure is about: the question's dates, or those of a line that leads into a list. */
  private asked: NamedDate[];
  private pending = '';

  constructor(briefing: Briefing) {
    this.facts = new Facts(briefing);
    this.asked = this.facts.datesIn(briefing.messages.at(-1)?.content ?? '');
  }

  push(text: string): string {
    const sentences = splitSentences(this.pending + text);
    this.pending = sentences.pop()!;
    if (this.pending.length > LONGEST_SENTENCE) {
      const cut = this.pending.lastIndexOf(' ') + 1 || this.pending.length;
      sentences.push(this.pending.slice(0, cut));
      this.pending = this.pending.slice(cut);
    }
    return sentences.map((sentence) => this.check(sentence)).join('');
  }

  /** The unfinished last sentence. Where the text broke off, a figure at its very end may be half of one. */
  flush(brokeOff: boolean): string {
    const rest = brokeOff ? this.pending.replace(/\$?\d[\d.,]*$/, '') : this.pending;
    this.pending = '';
    return this.check(rest);
  }

  private check(sentence: string): string {
    if (!/\w/.test(sentence)) return sentence;
    const dates = this.facts.datesIn(sentence.replace(/[*_`]/g, ' '));
    if (dates.length && /:\W*$/.test(sentence)) this.asked = dates;

    const truth = correctWording(sentence, dates, this.facts);
    if (truth)
      return sentence.replace(
        /^(\s*(?:[-*+] |\d+\. )?)[^]*?(\s*)$/,
        (_, bullet, end) => bullet + truth + CORRECTED_MARK + end,
      );

    return findClaims(sentence, dates).reduceRight((text, claim) => {
      const { at, end } = claim.figure;
      const verdict = judge(claim, this.asked, this.facts);
      if (typeof verdict === 'number')
        return text.slice(0, at) + writeLike(claim, verdict) + CORRECTED_MARK + text.slice(end);
      if (verdict === 'stands' || text.startsWith(ESTIMATE_MARK, end)) return text;
      return text.slice(0, end) + ESTIMATE_MARK + text.slice(end);
    }, sentence);
  }
}
