export * from './columns.ts';
export * from './fold.ts';
export * from './periods.ts';
export * from './ratios.ts';
