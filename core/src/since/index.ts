export { computeSince } from './compute.ts';
export { describeSince } from './describe.ts';
