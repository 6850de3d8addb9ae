export { computeSince } from './compute.ts';
export { describeSince, formatAcrossSplit } from './describe.ts';
