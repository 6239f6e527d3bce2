export * from './api';
export { dayRange } from './notices';
export * from './rules';
export * from './schemas';
export * from './typing';
