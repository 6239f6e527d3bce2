import { type Action, may, type Parent } from '@hoopbell/domain';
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

/** Whether the duty at the branch being worked at allows an action. */
export const useMay = (action: Action) => may(useAccount().duty, action);

/** The branch being worked at, with its name. */
export function useWorkplace() {
  const { workplaces, adminBranchId } = useAccount();
  return workplaces.find(({ id }) => id === adminBranchId);
}

/** The branch being worked at, if the duty there allows an action. */
export function useBranchFor(action: Action) {
  const { duty, adminBranchId } = useAccount();
  return may(duty, action) ? adminBranchId : null;
}
