/** A mention of something that has a value: a series of the snapshot by its name, or a part of the reading. */
export interface Mention {
  at: number;
  end: number;
  subject: string;
}

const PERIOD = String.raw`(\d+)[- ](?:day|week|month|period)`;

/** Tried in order at each place. `#` in a name stands for the first group that matched. */
const SUBJECTS: [name: string, pattern: string][] = [
  ['volMa#', String.raw`${PERIOD} (?:(?:moving )?average (?:of )?volume|volume (?:moving )?(?:average|s?ma))`],
  [
    'sma#',
    String.raw`(?:${PERIOD}|(?<![.$])(\d+))(?: simple)?[- ](?:moving average(?: \(sma\))?|average|s?ma)|s?ma[ -]?\(?(\d+)\)?(?!\.\d)`,
  ],
  // "Its 20-day ($208.94) and 50-day ($206.38) averages".
  ['sma#', String.raw`${PERIOD}(?= \(\$.*average)`],
  ['bbUpper', 'upper (?:bollinger )?band'],
  ['bbMiddle', 'middle (?:bollinger )?band'],
  ['bbLower', 'lower (?:bollinger )?band'],
  ['macdHistogram', '(?:macd )?histogram'],
  ['macdSignal', '(?:macd )?signal line|macd signal'],
  ['macd', String.raw`macd(?: line)?(?: ?\(?\d+[,/] ?\d+[,/] ?\d+\)?)?`],
  [
    'rsi',
    String.raw`relative strength index(?: \(rsi\))?|rsi(?: ?\(\d+\)(?=:| +(?:is|was|at|of|stands|reads|=))|[ -]?\d+(?=:| +(?:is|was|at|of|=)))?`,
  ],
  ['rangeLow', String.raw`(?:80% |forecast |expected )(?:confidence )?(?:range|interval)(?: for the close)?`],
  ['target', '(?:price )?target(?:s|ing)?'],
  ['invalidation', 'invalidat(?:ion|ed)'],
  [
    'confidence',
    'confiden(?:ce|t)|(?:chance|probability) (?:of|that)(?: (?!not)[a-z]+){0,3} (?:reach|touch|hit)[a-z]* (?:the|this|that|its) target',
  ],
  ['horizon', 'horizon'],
  ['c', 'clos(?:e|ed|ing)(?! to)(?: price)?|settled|finished|ended'],
  ['o', 'open(?:ed|ing)?(?: price)?'],
  ['h', 'high(?:est price)?'],
  ['l', 'low(?:est price)?'],
  ['v', 'volume'],
  ['price', 'price|stock|shares|traded|trading'],
];

const PATTERNS = SUBJECTS.map(([name, pattern]) => ({
  name,
  pattern: new RegExp(String.raw`\b(?:${pattern})(?!\w)`, 'gi'),
}));

export function findMentions(text: string): Mention[] {
  const found = PATTERNS.flatMap(({ name, pattern }) =>
    Array.from(text.matchAll(pattern), (match) => ({
      at: match.index,
      end: match.index + match[0].length,
      subject: name.replace('#', match.slice(1).find(Boolean) ?? ''),
    })),
  );
  const mentions: Mention[] = [];
  for (const mention of found.sort((a, b) => a.at - b.at)) {
    const last = mentions.at(-1);
    // "Target price" and "volume of shares" are each one thing.
    const continues = last && mention.subject === 'price' && /^ (?:of )?$/.test(text.slice(last.end, mention.at));
    if (continues) last.end = mention.end;
    else if (!last || mention.at >= last.end) mentions.push(mention);
  }
  return mentions;
}
