import { anyOf } from './any-of.ts';

/** What no rule can answer, with the reason. */
export const OUT_OF_REACH: [words: RegExp, reason: string][] = [
  [
    anyOf(
      String.raw`news|earnings|revenues?|fundamentals?|valuation|(?:under|over)valued|p/?e(?: ratio)?|dividends?|ceo|insiders?|market cap|balance sheet|fed|inflation|interest rates?|economy|macro\w*|sentiment|options|short interest|tax\w*|compan(?:y|ies)|business|why did (?:\w+ ){1,2}(?:drop|fall|jump|rise|crash|spike|gap)`,
    ),
    'I see only this chart, with no news, company figures or wider market',
  ],
  [
    anyOf(
      String.raw`sector|competitors?|peers?|s&p|other stocks?|portfolio|compare (?:it |this )?(?:with|to) [a-z]{1,5}(?=\W*$)`,
    ),
    'I see only this one stock',
  ],
  [
    anyOf(String.raw`(?:hourly|intraday|\d+[ -]?min\w*) (?:chart|candles?|time ?frame)`),
    'I see only the candles of this chart',
  ],
  [
    anyOf(
      String.raw`fib\w*(?: retracement)?(?: levels?)?|ichimoku|stochastics?|vwap|adx|obv|emas?|elliott|wyckoff|parabolic|cup and handle|(?:bull|bear) flag|wedges?|pennants?`,
    ),
    'it is not among the indicators and patterns that I compute',
  ],
  [
    anyOf(
      String.raw`in (?:spanish|french|german|italian|portuguese|chinese|japanese|korean|hindi)|translate|poem|haiku|rhyme|joke|pirate|table|json|(?:one|two|three|\d+) (?:words?|sentences?|bullets?)`,
    ),
    'I write in fixed English wording',
  ],
];
