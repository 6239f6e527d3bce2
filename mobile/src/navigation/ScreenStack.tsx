import {
  DefaultTheme,
  NavigationContainer,
  type Route,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import {
  type ComponentProps,
  type ComponentType,
  createContext,
  type ReactElement,
  useContext,
  useState,
} from 'react';
import { useRuntime } from '../api/runtime';
import { LINKED } from '../ports/browser';
import { CrashBoundary } from '../screens/system/CrashBoundary';
import { NoSuchPageScreen } from '../screens/system/NoSuchPageScreen';
import { colors } from '../theme';
import type { ScreenGroup } from './routes';
import { StackScene } from './StackScene';

const PhoneStack = createNativeStackNavigator();
const theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.white },
};

/** The account and role whose screens these are. */
export const StackOwner = createContext('');

function Linked({ children }: { children: ReactElement }) {
  const { ports, forgetReads } = useRuntime();
  return (
    <CrashBoundary
      crashes={ports.crashes}
      beforeRestart={forgetReads}
      Recovery={NoSuchPageScreen}
    >
      {children}
    </CrashBoundary>
  );
}

const screenLayout = ({
  route,
  children,
}: {
  route: Route<string>;
  children: ReactElement;
}) => (
  <StackScene route={route}>
    {route.key.startsWith(LINKED) ? <Linked>{children}</Linked> : children}
  </StackScene>
);

export function ScreenStack({
  screens,
  tabs = [],
  layout,
}: {
  screens: ScreenGroup;
  tabs?: string[];
  layout?: ComponentProps<typeof PhoneStack.Navigator>['layout'];
}) {
  const { ports, store } = useRuntime();
  const Stack = ports.browser?.Stack ?? PhoneStack;
  const owner = useContext(StackOwner);
  const [addresses] = useState(() => {
    const { parent, expired } = store.getState().session;
    return ports.browser?.addresses({
      owner,
      screens: Object.keys(screens),
      tabs,
      signedIn: Boolean(parent),
      expired,
    });
  });
  return (
    <NavigationContainer
      {...addresses}
      theme={theme}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        layout={layout}
        screenLayout={screenLayout}
      >
        {Object.entries(screens).map(([name, screen]) => (
          <Stack.Screen
            key={name}
            name={name}
            component={screen as ComponentType}
          />
        ))}
        <Stack.Screen name="NoSuchPage" component={NoSuchPageScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
