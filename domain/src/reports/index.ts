export * from './api';
export * from './facts';
export * from './rules';
export * from './schemas';
export * from './words';
