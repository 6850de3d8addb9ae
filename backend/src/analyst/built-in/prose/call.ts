import type { Reading } from '@chart-analyzer/core/contract';
import { formatChance, formatDollars, PERIOD_NOUN } from '@chart-analyzer/core/format';
import { bySide, reasonToHold, rewardToRisk, touchChance } from '@chart-analyzer/core/reading';
import { boldPrice, bullets, formatShare, priceAndMove, type Blocks, type Desk } from '../desk.ts';
import { turnsAt } from './chart.ts';

const STRONGEST = 3;

function levelAt({ reading }: Desk, price: number, basis: Reading['targetBasis']) {
  return basis === 'level' ? reading.levels.find((level) => level.price === price) : undefined;
}

function listed(lead: string, evidence: string[]): Blocks {
  return evidence.length > 0 ? [lead, bullets(evidence.slice(0, STRONGEST))] : [];
}

export function forecast(desk: Desk): string {
  const { reading, side, horizon } = desk;
  const level = levelAt(desk, reading.target, reading.targetBasis);
  const basis = level ? `a ${level.kind} level` : 'an ordinary move for this stock';
  return `The forecast is a ${bySide(side, 'rise', 'fall')} to a target of ${priceAndMove(desk, reading.target)}, ${basis}. Confidence is **${formatChance(reading.confidence)}**: the chance that price touches it within ${horizon}.`;
}

export function likelyRange({ reading, horizon }: Desk): string {
  return `Eight times in ten, the close after ${horizon} should lie between ${boldPrice(reading.rangeLow)} and ${boldPrice(reading.rangeHigh)}.`;
}

export function signal({ chart, reading }: Desk): string {
  if (reading.signal === 'hold') {
    return `The signal is **hold**, because ${reasonToHold(chart, reading) ?? 'the evidence is too mixed to act on'}.`;
  }
  return `The signal is **${reading.signal}**: the trend is ${reading.trend}, most of the evidence agrees, and the target offers about as much as is at risk, or more. It says how the chart looks, and such signals often fail.`;
}

export function undoing(desk: Desk): string {
  const { reading, side } = desk;
  const level = levelAt(desk, reading.invalidation, reading.invalidationBasis);
  return `A ${bySide(side, 'fall', 'rise')} to ${level ? `${level.kind} at ` : ''}${priceAndMove(desk, reading.invalidation)} would invalidate the call.`;
}

export function reasons({ reading }: Desk): Blocks {
  return listed(`The call is **${reading.direction}** mainly because of this:`, reading.evidenceFor);
}

export function whyTarget(desk: Desk): Blocks {
  const { chart, reading, side, horizon } = desk;
  const level = levelAt(desk, reading.target, reading.targetBasis);
  const onTheWay = reading.levels.find(
    ({ price }) => side * (price - chart.close) > 0 && side * (reading.target - price) > 0,
  );
  const basis = level
    ? `It is a ${level.kind} level: price ${turnsAt(desk, level)}, and moves often stall where they turned before.`
    : `No ${bySide(side, 'resistance', 'support')} level lies at a useful distance, so it is an ordinary move over ${horizon} for a stock that covers about ${formatShare(chart.unit)} in a ${PERIOD_NOUN[chart.interval]}.`;
  const lead = desk.messages.length > 0 ? 'My earlier analysis set the target at' : 'The target is';
  return [
    `${lead} ${boldPrice(reading.target)}, ${formatShare(reading.target / chart.close - 1)} ${bySide(side, 'above', 'below')} the close of ${formatDollars(chart.close)}. ${basis}`,
    onTheWay &&
      `The ${onTheWay.kind} at ${formatDollars(onTheWay.price)} lies on the way, but is so near that touching it would mean little.`,
    ...reasons(desk),
    `The chance of touching it within ${horizon} is **${formatChance(reading.confidence)}**.`,
  ];
}

export function whatWouldChange(desk: Desk): Blocks {
  const { reading, side, horizon } = desk;
  const level = levelAt(desk, reading.invalidation, reading.invalidationBasis);
  const why = level
    ? `Price ${turnsAt(desk, level)}, and a move all the way back would show that ${bySide(side, 'sellers', 'buyers')} have taken over.`
    : `No ${bySide(side, 'support', 'resistance')} level lies at a useful distance, so that is an ordinary-sized move the wrong way.`;
  return [
    `${undoing(desk)} ${why}`,
    ...listed(
      'Short of that, I would doubt it as these stop being true:',
      reading.evidenceFor.filter((text) => !text.startsWith('Nothing')),
    ),
    `The call also lapses after ${horizon}.`,
  ];
}

export function risks(desk: Desk): Blocks {
  const { chart, reading, side, horizon } = desk;
  const worst = bySide(side, reading.rangeLow, reading.rangeHigh);
  return [
    `The main risk is a ${bySide(side, 'fall', 'rise')} to the invalidation level of ${priceAndMove(desk, reading.invalidation)}. The chance of touching it within ${horizon} is about **${formatChance(touchChance(chart, reading.invalidation))}**, and one time in ten the close ends up ${bySide(side, 'below', 'above')} ${formatDollars(worst)}.`,
    ...listed('On the chart, this already argues against the call:', reading.evidenceAgainst),
    'A chart cannot see earnings or news, and either can carry price straight past any level.',
  ];
}

export function confidence({ reading, horizon }: Desk): Blocks {
  return [
    `Confidence is **${formatChance(reading.confidence)}**: the chance that price touches the target of ${formatDollars(reading.target)} at some point within ${horizon}. It comes from how far away the target is and how much this stock usually moves, so a nearer target scores higher.`,
    'It is not the chance of a profit. Tested on past charts, these odds held up well, but the direction itself was right only about half the time.',
  ];
}

export function tradeLevels(desk: Desk): Blocks {
  const { chart, reading, side } = desk;
  return [
    `The ${reading.direction} call gives these reference points for a ${bySide(side, 'long', 'short')} position:`,
    bullets([
      `Entry: the last close, ${boldPrice(chart.close)}`,
      `Stop: the invalidation level, ${priceAndMove(desk, reading.invalidation)}`,
      `Target: ${priceAndMove(desk, reading.target)}`,
      `Reward to risk: **${rewardToRisk(chart, reading).toFixed(1)} to 1**`,
    ]),
    signal(desk),
  ];
}

export function whetherToTrade(desk: Desk): Blocks {
  const { reading } = desk;
  return [
    signal(desk),
    `The call is ${reading.direction}, towards ${priceAndMove(desk, reading.target)}. ${undoing(desk)}`,
    'This is a reading of a chart, not financial advice: whether a trade suits you depends on your goals and on what you can afford to lose.',
  ];
}
