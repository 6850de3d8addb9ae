import { MONTH_NAMES } from '@chart-analyzer/core/format';

const MONTH = String.raw`\b(?:${MONTH_NAMES.join('|')})[a-z]{0,6}\b\.?`;
const pattern = (source: string) => new RegExp(source, 'gi');

/** Numbers that a date parser would take for a day, a year or a time: "12.10 on May 5", "the 5/20 crossover". */
const NOT_DATES = pattern(
  [
    String.raw`\$\d[\d,]*(?:\.\d+)?`,
    String.raw`(?<![\d.])\d+\.\d+(?!\.?\d)`,
    String.raw`(?<![\d/-])\d+ ?(?:%|(?:[kmb]|million|billion|shares|times|candles)\b)`,
    String.raw`(?<=\b(?:at|near|above|below|was|is) )\d\d?(?= ${MONTH} \d\d?\b)`,
    String.raw`(?<=\b(?:macd|sma|ma|bands) \(?)\d+(?:/\d+)+`,
    String.raw`\b\d+/\d+(?=[ -](?:day|week|s?ma|moving|cross|ratio|split|of|position)(?:over)?\b)`,
    String.raw`\bmarch(?= (?:higher|lower|toward))`,
  ].join('|'),
);

const QUARTERS = ['first', 'second', 'third', 'fourth'];

function months(first: number, last: number, year = ''): string {
  return `${MONTH_NAMES[first]} 1 ${year} to ${MONTH_NAMES[last]} ${[2, 11].includes(last) ? 31 : 30} ${year}`;
}

/** Hides prices from the date parser, and respells the dates that it does not know as ones that it does. */
export function respellDates(text: string, reference: Date): string {
  const leapYear = reference.getUTCFullYear() - (reference.getUTCFullYear() % 4);
  const monthOf = (day: number, before: string) =>
    before.match(pattern(MONTH))?.at(-1) ??
    MONTH_NAMES.at(reference.getUTCMonth() - (day > reference.getUTCDate() ? 1 : 0));

  return text
    .replace(NOT_DATES, '#')
    .replace(/ ?['’](\d\d)\b/gi, (_, year) => ` ${year > 60 ? 19 : 20}${year}`)
    .replace(/\b((?:19|20)\d\d)(0[1-9]|1[0-2])([0-3]\d)\b/g, '$1-$2-$3')
    .replace(/\b((?:19|20)\d\d)-(0[1-9]|1[0-2])\b(?!-)/g, '$2/$1')
    .replace(pattern(String.raw`(${MONTH}) (?:the|of) (?=\d)`), '$1 ')
    .replace(pattern(String.raw`\bbetween (${MONTH}[^.?]{0,12}?|[\d/-]{3,10}|\d\d?\w* ${MONTH}) and `), '$1 to ')
    .replace(pattern(String.raw`((${MONTH}) \d\d?\w* (?:and|or)) (\d\d?(?:st|nd|rd|th)?)\b(?! ${MONTH}|-)`), '$1 $2 $3')
    .replace(
      pattern(String.raw`\bthe (\d\d?)(?:st|nd|rd|th)\b(?! (?:of |${MONTH}|candle|day|week|quarter|touch|time))`),
      (_, day, at, all) => `${monthOf(Number(day), all.slice(0, at))} ${day}`,
    )
    .replace(
      pattern(String.raw`\b(?:q([1-4])|(${QUARTERS.join('|')}) quarter)\b(?: (?:of )?(\d{4}))?`),
      (_, digit, word, year) => {
        const first = 3 * (digit ? digit - 1 : QUARTERS.indexOf(word.toLowerCase()));
        return months(first, first + 2, year);
      },
    )
    .replace(/(?<=\b(?:in|during|throughout) )(?:19|20)\d\d\b(?![-/.]\d| [a-z]{3,9} \d)/gi, (year) =>
      months(0, 11, year),
    )
    .replace(/\b(?:feb[a-z]*\.? 29(?:th)?|29(?:th)? (?:of )?feb[a-z]*)\b(?!,? \d{4})/gi, `Feb 29 ${leapYear}`);
}
