export * from './api';
export * from './classNames';
export type { ColumnPicks } from './columns';
export * from './draft';
export { entriesIn } from './entries';
export {
  FIELD_NAMES,
  IMPORT_FIELDS,
  type ImportField,
  LIST_FIELDS,
  REQUIRED_FIELDS,
  type Typed,
} from './fields';
export {
  type FamilyOfNumber,
  type FamilyRecords,
  householdOf,
  type StoredChild,
} from './identify';
export { type Lookalike, RESEMBLANCES } from './objections';
export * from './plan';
export * from './schemas';
export { readValues } from './values';
export * from './words';
