import type { Parent } from '@hoopbell/domain';
import { createContext, useContext } from 'react';

export const AccountContext = createContext<Parent | null>(null);

/** The signed-in account, for screens behind sign-in. */
export function useAccount() {
  const account = useContext(AccountContext);
  if (!account) throw new Error('useAccount needs a signed-in screen');
  return account;
}

/** The branch that the account administers, for administrators' screens. */
export function useAdminBranchId() {
  const { adminBranchId } = useAccount();
  if (!adminBranchId)
    throw new Error("useAdminBranchId needs an administrator's screen");
  return adminBranchId;
}
