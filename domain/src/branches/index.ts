export * from './api';
export * from './districts';
export * from './schemas';
export * from './search';
