import { SUPPOSES, type Claim } from './claims.ts';
import type { Facts, NamedDate } from './facts.ts';
import { agrees, isDistance, isPrice, judgeLoose, type Verdict } from './prices.ts';
import { ANOTHER_TIME, judgeDated, judgeSeries } from './series-verdict.ts';

const READING_PARTS = ['target', 'invalidation', 'confidence', 'horizon', 'rangeLow', 'rangeHigh'] as const;
const ANOTHER_ONE =
  /\b(?:your|own|next|second|another|further|higher|lower|new|term|stretch|alternative|pattern|measured|analysts?)\b[\w' -]{0,16}$|\bif\b/i;

function judgeReading(claim: Claim, part: (typeof READING_PARTS)[number], facts: Facts): Verdict {
  const { figure, lead, link } = claim;
  const value = facts.briefing.reading[part];
  const isLevel = part !== 'confidence' && part !== 'horizon';
  const truth = part === 'confidence' && (figure.unit === '%' || figure.value > 1) ? 100 * value : value;
  if (agrees(claim, isLevel ? facts.eitherBasis(truth) : [truth])) return 'stands';
  const otherUnit = figure.unit === '%' ? part !== 'confidence' : figure.unit === '$' && !isLevel;
  const anothers = ANOTHER_ONE.test(lead) || (isLevel && facts.saidBy('user', figure) && /\byour?\b/i.test(lead));
  const otherFigure =
    isDistance(claim) || (!part.startsWith('range') && /\b(?:from|reached|hit|touched)\b/i.test(link));
  return otherUnit || anothers || otherFigure ? judgeLoose(claim, facts) : truth;
}

/** Holds a claim against the data. `asked` are the dates that an undated claim is taken to be about. */
export function judge(claim: Claim, asked: NamedDate[], facts: Facts): Verdict {
  const { subject, date, dateAttached, figure } = claim;
  const part = READING_PARTS.find((each) => each === subject);
  if (part) return judgeReading(claim, part, facts);
  if (subject) return judgeSeries(claim, subject, asked, facts);
  const said = claim.lead + claim.link;
  const opensWithDate = /^\W*on {4,}/i.test(said) && !ANOTHER_TIME.test(said) && !SUPPOSES.test(said);
  if (!date?.indexes.length || !(dateAttached || opensWithDate) || !isPrice(claim, facts))
    return judgeLoose(claim, facts);
  // "At $120 on March 3" must be some figure of that day, whichever it is.
  const series = ['price', ...Object.keys(date.chart.indicators)];
  const ofThatDay = series.some((each) => judgeDated(claim, each, date, facts) === 'stands');
  return ofThatDay || facts.inReading(figure) || facts.saidBy('user', figure) ? 'stands' : 'unfounded';
}
