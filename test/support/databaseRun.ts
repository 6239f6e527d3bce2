export { openRun as default } from './database';
