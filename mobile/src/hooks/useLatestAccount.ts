import { securityApi } from '@hoopbell/domain';
import { useRead } from '../api/useRead';
import { useAccount } from './useAccount';

/** For screens that show the account's details, which another device may have changed. */
export function useLatestAccount() {
  // The session stores every answer to this read.
  useRead(securityApi.account, {});
  return useAccount();
}
