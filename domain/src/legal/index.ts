export * from './academy';
export * from './documents';
export * from './text';
