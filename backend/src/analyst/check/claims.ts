import type { NamedDate } from './facts.ts';
import { findFigures, type Figure } from './figures.ts';
import { findMentions } from './subjects.ts';

/** A figure, and what its sentence says that it is. */
export interface Claim {
  figure: Figure;
  subject?: string;
  /** The sentence up to the subject, between the subject and the figure, and after the figure, with dates blanked. */
  lead: string;
  link: string;
  rest: string;
  date?: NamedDate;
  /** Whether the date stands right by the figure, rather than somewhere in the sentence. */
  dateAttached: boolean;
}

/** Speaks of what might be or is generally so, and not of what is. */
export const SUPPOSES =
  /\b(?:if|unless|whenever|once|until|would|could|might|may(?! \d)|should|will|can(?! (?:see|tell|say|confirm))|expect\w*|suppose|example|typically|usually|generally|often|considered|watch\w*|needs?)\b|^\W*when\b/i;

const LINK_WORDS = `is are was were be been has had at of on in for the a an its that this day week month session
  now currently today still then also just only exactly about around near roughly approximately level value reading
  line set stands stood sits sat lies reads read shows showed came remains equals to from between which
  rose fell climbed dropped jumped slid sank reached hit touched peaked bottomed higher lower sharply slightly`.split(
  /\s+/,
);
const LINK = new RegExp(String.raw`^(?:[\s:=(),~|–—-]|['’]s\b|\b(?:${LINK_WORDS.join('|')})\b)*$`, 'i');
/** Carries a subject on to the next figure: "closed at 150 on Monday and at 152 on Tuesday". */
const AND_AGAIN = /^(?:[\s,–-]|\b(?:and|to|on|in|at|then)\b)+$/i;
const TICKER = /\b(?:of|for) [A-Z.]{1,6}\b/;
const LEADS_TO_DATE = /^ *(?:shares )?\(? *(?:on|in|as of)?(?: the)?(?: (?:week|month) of)? *$/i;
const UNIT_AFTER =
  /^[ -]*(?:trading )?(?:days?|weeks?|months?|years?|periods?|candles?|bars?|sessions?|times|touches|points?|standard|deviations?|x|for[ -]\d+|to-1)\b/i;

const blank = (text: string) => ' '.repeat(text.length);

/** Reads a sentence for what it claims. `dates` are those that it names, in order. */
export function findClaims(sentence: string, dates: NamedDate[]): Claim[] {
  let text = sentence.replace(/[*_`#]|^[\s*#]*\d+[.)] /g, blank);
  const placed = dates
    .map((date) => {
      const at = text.indexOf(date.phrase);
      text = text.replace(date.phrase, blank);
      const isBound = at > 0 && /\b(?:since|after|before|until|by) +$/i.test(text.slice(0, at));
      return { date, at, end: at + date.phrase.length, isBound };
    })
    .filter(({ isBound }) => !isBound);
  const mentions = findMentions(text);
  const figures = findFigures(text).filter(({ at }) => !mentions.some((each) => each.at <= at && at < each.end));

  const claims: Claim[] = [];
  for (const figure of figures) {
    const rest = text.slice(figure.end);
    const before = claims.at(-1);
    const mention = mentions.findLast(({ end }) => end <= figure.at);
    const from = Math.max(mention?.end ?? 0, before?.figure.end ?? 0);
    const link = text.slice(from, figure.at);
    const carries = from === before?.figure.end && AND_AGAIN.test(link) && /\w|[–-]/.test(link);
    const carried = carries ? before.subject?.replace('rangeLow', 'rangeHigh') : undefined;
    const namedBefore = from === mention?.end && LINK.test(link.replace(TICKER, '')) ? mention : undefined;
    // "The $170 target", "57% confidence", "at $170, the target."
    const namedAfter = mentions.find(({ at, end, subject }) => {
      const gap = at >= figure.end && /target|confidence/.test(subject) ? text.slice(figure.end, at) : 'none';
      return !gap.trim() || (/^ *, the +$/.test(gap) && /^ *[.,]/.test(text.slice(end)));
    });
    const subject = (namedAfter ?? namedBefore)?.subject ?? carried;
    if (subject !== 'horizon' && figure.unit !== '$' && UNIT_AFTER.test(rest)) continue;

    const after = placed.find(({ at }) => at >= figure.end && LEADS_TO_DATE.test(text.slice(figure.end, at)));
    const inLink = placed.find(({ at }) => subject && at >= from && at < figure.at);
    const nearest = placed.findLast(({ at }) => at < figure.at) ?? placed[0];
    claims.push({
      figure,
      subject,
      lead: text.slice(0, namedAfter ? figure.at : (namedBefore?.at ?? from)),
      link: namedAfter ? '' : link,
      rest,
      date: (after ?? inLink ?? nearest)?.date,
      dateAttached: Boolean(after ?? inLink),
    });
  }
  return claims;
}
