import { type ComponentType, type FunctionComponent, memo } from 'react';
import { useFrameLate } from '../hooks/useFrameLate';

/** `memo` for a part that no tap should wait for: it is given its new props a frame later. */
export function frameLate<P extends object>(Part: FunctionComponent<P>) {
  const Drawn: ComponentType<P> = memo(Part);
  return memo((props: P) => <Drawn {...useFrameLate(props)} />);
}
