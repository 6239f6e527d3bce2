export * from './api';
export * from './outgoing';
export * from './settingsApi';
