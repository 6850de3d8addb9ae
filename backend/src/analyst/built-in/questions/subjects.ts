import { INDICATOR_GROUPS, type IndicatorGroup } from '@chart-analyzer/core/contract';
import { GROUP_LABELS } from '@chart-analyzer/core/indicators';
import type { Blocks, Desk } from '../desk.ts';
import * as call from '../prose/call.ts';
import { CANDLE_LESSON, divergences, lastPrice, levels, patterns, trend, volatility } from '../prose/chart.ts';
import { stretch } from '../prose/dates.ts';
import { allIndicators, askedIndicator } from '../prose/indicators.ts';
import { sinceThen } from '../prose/since.ts';
import { quickOutlook } from '../templates.ts';
import { anyOf } from './any-of.ts';

export interface Subject {
  title: string;
  words: RegExp;
  answer(desk: Desk, question: string): Blocks;
  /** Set where a date or a price in the question is the better thing to answer about. */
  yieldsTo?: 'date' | 'price';
  groups?: readonly IndicatorGroup[];
}

function indicator(group: IndicatorGroup, words: string): Subject {
  const answer = (desk: Desk, question: string) => askedIndicator(desk, group, question);
  return { title: GROUP_LABELS[group], words: anyOf(words), answer, yieldsTo: 'date', groups: [group] };
}

const MARKER = String.raw`(?:the |your |that |its |our )?(?:price )?(?:target|invalidation(?: level)?|goal|stop|price you \w+)`;
const TOUCHED = String.raw`(?:hit|reach(?:ed)?|touch(?:ed)?|met|meet|triggered|breached|achieved?|(?:get|got|make it|made it) to)`;

export const SINCE: Subject = {
  title: 'Since the analysis',
  words:
    anyOf(String.raw`(?:did|has|have|had|was|were|whether|if)\b.{0,30}?(?:${TOUCHED} ${MARKER}|${MARKER} (?:\w+ ){0,2}${TOUCHED})(?: or ${MARKER})?
    ^${MARKER} ${TOUCHED}|^${TOUCHED} ${MARKER}|did it (?:go|move) (?:up|down)(?: or \w+)?|(?:did|has)\b.{0,20}(?:get|got|make it|made it) there|(?:was|been|got|get|we) (?:\w+ ){0,2}(?:invalidated|stopped out)
    (?:\w+ ){0,3}since(?: then| (?:the|your|that) \w+)?|afterwards?|after that|in the meantime|what(?:'s| has)? (?:happened|changed)|what's new|updates?|catch me up|where (?:are we|do we stand|does it stand)
    (?:were|was) (?:you|it|(?:the|your|that) \w+) (?:right|wrong|correct|accurate)|(?:\w+ ){0,2}(?:play|pan|work|turn)(?:ed|ing)? out|(?:\w+ ){0,2}(?:come|came) true|(?:did|has) (?:it|the call) work(?:ed)?
    how (?:did|has|is) (?:it|that|(?:the|your) \w+) (?:do|done|go|gone|doing|going|perform\w*|fare\w*|held up|hold up|age\w*)|(?:${MARKER} )?still (?:valid|stand|hold|apply|good|live|on(?: track)?\b)\w*
    (?:price|trading|is it|it at|are we|stock|doing) (?:at )?(?:right )?(?:now|today)|(?:current|latest|today's) price|horizon (?:passed|over|ended)|expired`),
  answer: sinceThen,
  yieldsTo: 'date',
};

/** Tried in order. Each takes its words out of the question, so "signal line" is not also the buy or sell signal. */
export const SUBJECTS: Subject[] = [
  SINCE,
  {
    title: 'What would change the view',
    words:
      anyOf(String.raw`(?:change|alter|flip|reverse|overturn|break|kill|negate|cancel)\w* (?:\w+ ){0,2}(?:view|mind|call|outlook|opinion|thesis|forecast|prediction|signal|analysis|setup|idea)
      invalidat\w+(?: level)?|overturn\w*|(?:prove\w*|be|are|you're|is|it's) (?:\w+ ){0,2}wrong|(?:turn|make) you (?:\w+ )?(?:bullish|bearish)|reconsider|watch(?: out)? for|keep an eye|should i watch`),
    answer: call.whatWouldChange,
  },
  {
    title: 'Entry, stop and target',
    words: anyOf(
      String.raw`stop(?:[ -]?loss)?(?: level)?|entry|enter|exit|take profits?(?: levels?)?|risk\W+(?:to\W+)?reward|reward\W+(?:to\W+)?risk|trad(?:e|ing) (?:plan|idea|setup)|swing trad(?:e|er|ing)`,
    ),
    answer: call.tradeLevels,
  },
  {
    title: 'Highs and lows',
    words: anyOf(
      String.raw`(?:highest|lowest|biggest|largest|heaviest|busiest|best|worst) (?:\w+ )?(?:price|close|point|volume|day|week|month|move|drop|gain|candle|high|low)|highest|lowest|the (?:high|low|peak)|performance|performed|return`,
    ),
    answer: ({ snapshot }) => stretch(snapshot),
    yieldsTo: 'date',
  },
  {
    title: 'Candles',
    words: anyOf(String.raw`(?:what (?:is|are)|what's|read) (?:a |the )?candle(?:stick)?s?(?=\W*$)|wicks?`),
    answer: () => [CANDLE_LESSON],
  },
  { title: 'Divergences', words: anyOf(String.raw`(?:(?:rsi|macd|bullish|bearish) )*diverg\w+`), answer: divergences },
  indicator(
    'sma',
    String.raw`(?:golden|death) cross|moving averages?|[sd]?mas?\d*|\d+[ -]?(?:day|week|month|period) (?:average(?! vol)|line)|the (?:20|50|100|200)[ -]?(?:day|week)(?! (?:average )?vol)|the averages`,
  ),
  indicator('macd', String.raw`macd(?: signal)?|signal line|histogram|crossovers?|momentum`),
  indicator('rsi', String.raw`rsi|relative strength|over-?(?:bought|sold|extended|heated)|stretched`),
  indicator('bollinger', String.raw`boll?inger|bands?|bb|squeeze`),
  indicator('volume', String.raw`volumes?|liquidity|turnover`),
  {
    title: 'Chart patterns',
    words: anyOf(
      String.raw`patterns?|formations?|double[ -](?:top|bottom)s?|shoulders|triangles?|neckline|(?:range )?break(?:ing)? ?(?:out|down)s?|candlesticks?|doji|hammer|engulfing|(?:shooting|morning|evening) star|reversals?`,
    ),
    answer: patterns,
  },
  {
    title: 'Confidence',
    words: anyOf(
      String.raw`confiden\w+(?: level)?|sure|certain|odds|chances?|probab\w+|(?:how )likely|likelihood|reliable|accura\w+|trust|track record|why (?:only |just )?\d+(?=%)`,
    ),
    answer: call.confidence,
    yieldsTo: 'price',
  },
  {
    title: 'Support and resistance',
    words: anyOf(
      String.raw`supports?(?! (?:the|this|that|your))|resist\w+|floor|ceiling|(?<!(?:target|risk|that) )levels?|bounce|pull ?back`,
    ),
    answer: levels,
  },
  {
    title: 'Target',
    words: anyOf(String.raw`targets?|price objective|upside|that (?:price|number|figure|level)`),
    answer: call.whyTarget,
  },
  {
    title: 'Risk',
    words: anyOf(
      String.raw`risk\w*|downside|danger\w*|go wrong|worr\w+|concerns?|worst|(?:bear|opposite|other) (?:case|side)|against|lose|safe|red flags?|threats?|the catch|crash`,
    ),
    answer: call.risks,
  },
  {
    title: 'Signal',
    words: anyOf(
      String.raw`buy(?:ing)?|sell(?:ing)?|hold(?! up)|go(?:ing)? (?:long|short)|short (?:it|this)|signal|recommend\w*|invest(?:ing|ment)?|get (?:in|out)|(?:should|would|do) (?:i|you) do|verdict|good time|worth it|advice`,
    ),
    answer: call.whetherToTrade,
  },
  {
    title: 'Volatility',
    words: anyOf(String.raw`volatil\w+|atr|true range|choppy`),
    answer: (desk) => [volatility(desk), call.likelyRange(desk)],
  },
  { title: 'Trend', words: anyOf(String.raw`(?:up|down)?trend\w*|sideways`), answer: trend },
  {
    title: 'Forecast',
    words: anyOf(
      String.raw`forecast\w*|predict\w*|outlook|expect\w*|range|horizon|time ?frame|how (?:long|high|low|soon)|direction|bullish|bearish|head(?:ed|ing)|next|tomorrow|go(?:ing)? (?:up|down|higher|lower)|up or down|will (?:\w+ ){1,2}(?:rise|fall|drop|go|be|recover|rally)`,
    ),
    answer: (desk) => [call.forecast(desk), call.likelyRange(desk), ...call.reasons(desk)],
    yieldsTo: 'price',
  },
  {
    title: 'Indicators',
    words: anyOf(String.raw`indicators|technicals`),
    answer: allIndicators,
    yieldsTo: 'date',
    groups: INDICATOR_GROUPS,
  },
];

/** For a question that names none of the subjects above. */
export const LOOSE_SUBJECTS: Subject[] = [
  {
    title: 'Reasons',
    words: anyOf(
      String.raw`^why(?: \w+){0,2}(?=\W*$)|why (?:\w+ ){0,4}(?:up|down|think|say)|reason\w*|evidence|how come|how do you know|based on|elaborate|more detail|tell me more`,
    ),
    answer: call.reasons,
  },
  {
    title: 'Price',
    words: anyOf(String.raw`(?:last|the|closing) (?:price|close)|close at|last candle`),
    answer: (desk) => [lastPrice(desk)],
    yieldsTo: 'date',
  },
  {
    title: 'Outlook',
    words: anyOf(
      String.raw`summar\w+|sum (?:it )?up|overview|recap|tl;?dr|bottom line|simpl\w+|plain|eli5|like i'?m \w+|explain (?:that|this|it)|beginner|understand|analy[sz]\w+|opinion|your (?:view|take|call)|thoughts|you think|(?:this|the) chart|going on`,
    ),
    answer: quickOutlook,
    yieldsTo: 'date',
  },
];
