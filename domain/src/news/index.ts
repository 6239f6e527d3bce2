export * from './api';
export * from './readers';
export * from './rules';
export * from './schemas';
export * from './timeline';
export * from './words';
