export * from './api';
export * from './rules';
export * from './schemas';
export * from './words';
