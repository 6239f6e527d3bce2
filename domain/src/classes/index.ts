export * from './api';
export * from './credit';
export * from './holidays';
export * from './impact';
export { dayRange } from './notices';
export * from './rules';
export * from './schemas';
