import type * as KeepAwake from '@sayem314/react-native-keep-awake';
import type { Ports } from '../ports';

export function displayKeeper(library: typeof KeepAwake): Ports['keepAwake'] {
  // The library has one switch, and a screen may arrive before another has left.
  let holders = 0;
  return () => {
    if (holders++ === 0) library.activateKeepAwake();
    return () => {
      if (--holders === 0) library.deactivateKeepAwake();
    };
  };
}
