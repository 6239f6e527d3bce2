export * from './changesApi';
export * from './effects';
export * from './marchApi';
export { monthRange } from './notices';
export * from './records';
export * from './rules';
export * from './waitlistApi';
