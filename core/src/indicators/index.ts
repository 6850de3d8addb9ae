export * from './averages.ts';
export * from './compute.ts';
export * from './events.ts';
export * from './names.ts';
export * from './snapshot.ts';
