export * from './dates';
export * from './endpoint';
export * as field from './fields';
export * from './formats';
export * from './language';
export type { NoticeLink } from './notice';
export * from './phone';
export * from './text';
export * from './push';
