export * from './api';
export * from './refusal';
export * from './rules';
export * from './schemas';
export * from './unpaidSeatsApi';
