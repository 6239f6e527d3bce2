import type { ComponentType } from 'react';
import { AccountContext } from '../hooks/useAccount';
import { useAppSelector } from '../store';
import { ScreenStack, StackOwner } from './ScreenStack';
import { signedOutScreens } from './signedOutScreens';

/** The signed-in screens are handed in, so that a browser can fetch them after showing sign-in. */
export function RootStack({ AccountStack }: { AccountStack: ComponentType }) {
  const account = useAppSelector(state => state.session.parent);
  const losses = useAppSelector(state => state.session.accessLosses);
  const owner = `${account?.id} ${account?.adminBranchId} ${account?.duty} ${losses}`;
  return (
    <AccountContext value={account}>
      {/* Another account, a new role or a lost family starts afresh, with no screen left over from the last. */}
      <StackOwner key={owner} value={owner}>
        {account ? (
          <AccountStack />
        ) : (
          <ScreenStack screens={signedOutScreens} />
        )}
      </StackOwner>
    </AccountContext>
  );
}
