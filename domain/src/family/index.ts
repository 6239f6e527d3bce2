export * from './api';
export * from './home';
export * from './rules';
export * from './schemas';
export * from './search';
