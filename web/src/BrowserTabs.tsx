import type {
  BottomTabNavigationEventMap,
  BottomTabNavigationOptions,
  BottomTabNavigatorProps,
} from '@react-navigation/bottom-tabs';
import {
  createNavigatorFactory,
  type ParamListBase,
  type TabActionHelpers,
  type TabNavigationState,
  TabRouter,
  type TabRouterOptions,
  useNavigationBuilder,
} from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { TabNavigator } from '../../mobile/src/ports/browser';
import { Scene } from './Scene';

function Navigator({ tabBar, ...props }: BottomTabNavigatorProps) {
  const { state, descriptors, navigation, render } = useNavigationBuilder<
    TabNavigationState<ParamListBase>,
    TabRouterOptions,
    TabActionHelpers<ParamListBase>,
    BottomTabNavigationOptions,
    BottomTabNavigationEventMap
  >(TabRouter, props);
  const insets = useSafeAreaInsets();
  const front = state.routes[state.index]?.key;
  const [opened, setOpened] = useState([front]);
  if (!opened.includes(front)) setOpened([...opened, front]);
  const scenes = state.routes
    .flatMap(({ key }) => descriptors[key] ?? [])
    .filter(
      ({ route, options }) => !options.lazy || opened.includes(route.key),
    );

  return render(
    <>
      <View style={styles.scenes}>
        {scenes.map(scene => (
          <Scene key={scene.route.key} front={scene.route.key === front}>
            {scene.render()}
          </Scene>
        ))}
      </View>
      {tabBar?.({ state, descriptors, navigation, insets })}
    </>,
  );
}

/** In a browser, the phone's navigator has all of a tab styled again each time it is shown. */
export const BrowserTabs: TabNavigator = createNavigatorFactory(Navigator)();

const styles = StyleSheet.create({ scenes: { flex: 1, overflow: 'hidden' } });
