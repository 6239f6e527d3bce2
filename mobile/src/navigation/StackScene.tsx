import {
  findFocusedRoute,
  type ParamListBase,
  type Route,
  useNavigation,
  useNavigationState,
} from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import {
  type ReactNode,
  startTransition,
  useDeferredValue,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { ScreenReads } from '../api/inView';
import { Opening, Prepared } from '../hooks/opening';
import { useFrameLate } from '../hooks/useFrameLate';
import { layOut } from './TabScene';

/**
 * A key that changes when a screen must start afresh: the router opens a prepared screen
 * for any record of its kind, and a browser's Back makes an opened one a prepared one again.
 */
function useVisit(prepared: boolean, params: object | undefined) {
  const [last, setLast] = useState({ prepared, params, visit: 0 });
  const afresh = last.prepared ? !shallowEqual(last.params, params) : prepared;
  if (afresh || prepared !== last.prepared)
    setLast({ prepared, params, visit: last.visit + Number(afresh) });
  return last.visit;
}

/** Turns true, in work that a tap interrupts, after each `order` to prepare the screen. */
function useDrawnAhead(order: object | undefined) {
  const [drawn, setDrawn] = useState(false);
  const front = useNavigationState(
    state => order && findFocusedRoute(state)?.key,
  );
  // Once she has gone elsewhere, what is unfinished would hold up the screens that she wants.
  const callOff = useEffectEvent(() => setDrawn(drawn));
  useEffect(() => callOff(), [front]);
  useEffect(() => {
    if (order) startTransition(() => setDrawn(true));
  }, [order]);
  return drawn;
}

interface Props {
  route: Route<string>;
  children: ReactNode;
}

function Visit({
  route,
  first,
  prepared,
  children,
}: Props & { first: boolean; prepared: boolean }) {
  const view = useRef<View>(null);
  // No tap is waiting for the screen that the app starts on.
  const shown = useFrameLate(!prepared, first);
  const drawnAhead = useDrawnAhead(prepared ? route : undefined);
  useEffect(() => {
    if (drawnAhead) layOut(view.current);
  }, [drawnAhead]);

  return (
    <View ref={view} style={styles.fill}>
      <Prepared value={useDeferredValue(prepared)}>
        <Opening value={!shown && !drawnAhead}>
          <ScreenReads>{children}</ScreenReads>
        </Opening>
      </Prepared>
    </View>
  );
}

/** Stands around each screen of the stack, and draws it in steps. */
export function StackScene({ route, children }: Props) {
  // A prepared screen is given another `navigation` when it is opened.
  const navigation = useNavigation<NativeStackNavigationProp<ParamListBase>>();
  const { routes, preloadedRoutes } = navigation.getState();
  const prepared = preloadedRoutes.some(({ key }) => key === route.key);
  return (
    <Visit
      key={useVisit(prepared, route.params)}
      route={route}
      first={routes[0]?.key === route.key}
      prepared={prepared}
    >
      {children}
    </Visit>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
