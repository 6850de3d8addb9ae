export * from './chart.ts';
export * from './odds.ts';
export * from './read-chart.ts';
