import { MONTH_NAMES } from '@chart-analyzer/core/format';

const ABBREVIATIONS = [...MONTH_NAMES, 'Sept', 'approx', 'vs', 'e\\.g', 'i\\.e', 'Inc', 'Corp', 'avg'].join('|');
const SENTENCE_END = new RegExp(
  String.raw`[\n。！？]|(?:[!?]|\.(?<!\b(?:${ABBREVIATIONS})\.|^[ *#]{0,8}\d\d?\.))["')*_]{0,3} `,
  'gim',
);

/**
 * Cuts Markdown after each sentence and line, losing nothing. The last piece is what is still unfinished, and may be
 * empty. Intl.Segmenter would cut inside "Jan. 6" and after a list's "1.".
 */
export function splitSentences(text: string): string[] {
  const ends = Array.from(text.matchAll(SENTENCE_END), (end) => end.index + end[0].length);
  return [0, ...ends].map((start, i) => text.slice(start, ends[i]));
}
