import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import { AccountContext } from '../hooks/useAccount';
import { useAppSelector } from '../store';
import { colors } from '../theme';
import {
  administratorScreens,
  parentScreens,
  signedOutScreens,
} from './screens';

const Stack = createNativeStackNavigator();
const theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.white },
};
const screensByRole = { parent: parentScreens, admin: administratorScreens };

export function RootStack() {
  const account = useAppSelector(state => state.session.parent);
  const screens = account ? screensByRole[account.role] : signedOutScreens;
  return (
    <AccountContext value={account}>
      {/* Another account or role starts afresh, with no screen left over from the last. */}
      <NavigationContainer
        key={`${account?.id} ${account?.adminBranchId}`}
        theme={theme}
        documentTitle={{ enabled: false }}
      >
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {Object.entries(screens).map(([name, screen]) => (
            <Stack.Screen
              key={name}
              name={name}
              component={screen as ComponentType}
            />
          ))}
        </Stack.Navigator>
      </NavigationContainer>
    </AccountContext>
  );
}
