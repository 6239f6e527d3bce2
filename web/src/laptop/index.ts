import { laptopWith } from '../../../mobile/src/laptop';
import { watchDrags, watchDrops } from './drops';
import { keyNames, watchKeys } from './keys';
import { Paper } from './Paper';

export const laptop = laptopWith({
  watchKeys,
  keyNames,
  watchDrags,
  watchDrops,
  Paper,
  print: () => window.print(),
});
