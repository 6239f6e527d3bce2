export * from './actions';
export * from './api';
export * from './facts';
export * from './words';
