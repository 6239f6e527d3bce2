export * from './api';
export * from './draft';
export * from './merge';
export * from './rules';
export * from './schemas';
