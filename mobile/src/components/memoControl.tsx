import { type ComponentType, type FunctionComponent, memo } from 'react';
import useLatestCallback from 'use-latest-callback';

/** `memo` for a control: a new `onPress` is no reason to draw it again. */
export function memoControl<P extends { onPress?(): void }>(
  Control: FunctionComponent<P>,
) {
  const Drawn: ComponentType<P> = memo(Control);
  return function MemoControl(props: P) {
    const onPress = useLatestCallback(() => props.onPress?.());
    return <Drawn {...props} onPress={props.onPress && onPress} />;
  };
}
