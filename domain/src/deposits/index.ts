export * from './amounts';
export * from './api';
export * from './clues';
export {
  BANK_COLUMNS,
  type BankColumn,
  type BankLayout,
  NEEDED_COLUMNS,
} from './columns';
export * from './identity';
export * from './likely';
export * from './matching';
export * from './reading';
export * from './recorded';
export * from './schemas';
export { nameKey } from './senders';
