import {
  createNavigatorFactory,
  type ParamListBase,
  type StackActionHelpers,
  type StackNavigationState,
  StackRouter,
  type StackRouterOptions,
  useNavigationBuilder,
} from '@react-navigation/native';
import type {
  NativeStackNavigationEventMap,
  NativeStackNavigationOptions,
  NativeStackNavigatorProps,
} from '@react-navigation/native-stack';
import { useEffect, useReducer, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { afterNextFrame } from '../../mobile/src/hooks/useFrameLate';
import type { StackNavigator } from '../../mobile/src/ports/browser';
import { Scene } from './Scene';
import { useReturningFocus } from './useReturningFocus';

type State = StackNavigationState<ParamListBase>;

/** A screen that has been left stays under cover for a frame, so that Back does not wait for it to be taken apart. */
function useJustLeft<Scene extends { route: { key: string } }>(
  scenes: Record<string, Scene>,
  { routes, preloadedRoutes }: State,
) {
  const shown = useRef(scenes);
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  const kept = new Set([...routes, ...preloadedRoutes].map(({ key }) => key));
  const left = Object.values(shown.current).filter(
    ({ route }) => !kept.has(route.key),
  );
  useEffect(() => {
    shown.current = { ...shown.current, ...scenes };
    if (left.length === 0) return;
    return afterNextFrame(() => {
      shown.current = scenes;
      redraw();
    });
  });
  return left;
}

function Navigator(props: NativeStackNavigatorProps) {
  const { state, descriptors, describe, render } = useNavigationBuilder<
    State,
    StackRouterOptions,
    StackActionHelpers<ParamListBase>,
    NativeStackNavigationOptions,
    NativeStackNavigationEventMap
  >(StackRouter, props);
  const scenes = [
    ...state.routes.flatMap(({ key }) => descriptors[key] ?? []),
    ...useJustLeft(descriptors, state),
    ...state.preloadedRoutes.map(route => describe(route, true)),
  ];
  const noteFocus = useReturningFocus(state.routes[state.index]?.key);
  return render(
    <View style={styles.stack}>
      {scenes.map((scene, index) => (
        <Scene
          key={scene.route.key}
          front={index === state.index}
          unopened={index > state.index}
          onFocus={() => noteFocus(scene.route.key)}
        >
          {scene.render()}
        </Scene>
      ))}
    </View>,
  );
}

/**
 * In a browser, the phone's stack drops the layout of each screen that is not in front,
 * and the tap that shows it pays for a new one. This one covers them, as tabs are covered.
 */
export const BrowserStack: StackNavigator = createNavigatorFactory(Navigator)();

const styles = StyleSheet.create({ stack: { flex: 1 } });
