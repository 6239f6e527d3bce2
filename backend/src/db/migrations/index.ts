import { accounts } from './001-accounts';
import { classes } from './002-classes';
import { attendance } from './003-attendance';
import { tuition } from './004-tuition';
import { news } from './005-news';
import { management } from './006-management';
import { operator } from './007-operator';

/** Applied in order of name. A released migration is never edited; add another. */
export const migrations = {
  '001-accounts': accounts,
  '002-classes': classes,
  '003-attendance': attendance,
  '004-tuition': tuition,
  '005-news': news,
  '006-management': management,
  '007-operator': operator,
};
