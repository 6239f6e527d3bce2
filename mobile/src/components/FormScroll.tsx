import {
  createContext,
  type Ref,
  type RefObject,
  useContext,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import {
  type HostInstance,
  ScrollView,
  type ScrollViewProps,
  type View,
} from 'react-native';
import { onFormRefused } from '../hooks/useErrorsInView';

type ErrorRef = RefObject<View | null>;

/** The field errors that stand in the nearest FormScroll. */
const Errors = createContext<Set<ErrorRef> | null>(null);

/** A ref for a field's error, by which its FormScroll finds it. */
export function useErrorRef() {
  const errors = useContext(Errors);
  const ref = useRef<View>(null);
  useEffect(() => {
    errors?.add(ref);
    return () => {
      errors?.delete(ref);
    };
  }, [errors]);
  return ref;
}

const edgesOf = (view: Pick<HostInstance, 'measureInWindow'>) =>
  new Promise<{ top: number; bottom: number }>(resolve =>
    view.measureInWindow((_x, top, _width, height) =>
      resolve({ top, bottom: top + height }),
    ),
  );

/** How far to scroll for the first error and its field to show; 0 if an error shows already. */
async function distanceToError(scroller: HostInstance, errors: View[]) {
  const [frame, ...spans] = await Promise.all([
    edgesOf(scroller),
    ...errors.map(edgesOf),
  ]);
  if (spans.some(span => span.top >= frame.top && span.bottom <= frame.bottom))
    return 0;
  // An error stands under its field, so it goes two thirds of the way down.
  const target = frame.top + ((frame.bottom - frame.top) * 2) / 3;
  return Math.min(...spans.map(span => span.bottom)) - target;
}

/** A ScrollView that brings an error into view when a form is refused. */
export function FormScroll({
  ref,
  children,
  ...props
}: Omit<ScrollViewProps, 'onScroll'> & { ref?: Ref<ScrollView> }) {
  const scroller = useRef<ScrollView>(null);
  const offset = useRef(0);
  const [errors] = useState(() => new Set<ErrorRef>());
  useImperativeHandle(ref, () => scroller.current as ScrollView);

  useEffect(
    () =>
      onFormRefused(async () => {
        const frame = scroller.current?.getNativeScrollRef();
        const shown = [...errors].flatMap(error => error.current ?? []);
        if (!frame || shown.length === 0) return;
        const distance = await distanceToError(frame, shown);
        if (distance === 0) return;
        const y = Math.max(0, offset.current + distance);
        scroller.current?.scrollTo({ y, animated: false });
      }),
    [errors],
  );

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...props}
      ref={scroller}
      scrollEventThrottle={1}
      onScroll={({ nativeEvent }) => {
        offset.current = nativeEvent.contentOffset.y;
      }}
    >
      <Errors value={errors}>{children}</Errors>
    </ScrollView>
  );
}
