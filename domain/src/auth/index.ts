export * from './api';
export * from './browser';
export * from './rules';
export * from './schemas';
export * from './securityApi';
