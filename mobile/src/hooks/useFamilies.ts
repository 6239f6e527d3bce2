import { type Action, familiesApi, may, seesMoney } from '@hoopbell/domain';
import { useRead } from '../api/useRead';
import { useAccount } from './useAccount';

/** The ids of the families for which the account may do this. */
export const useFamiliesFor = (action: Action) =>
  useAccount()
    .families.filter(({ access }) => may(access, action))
    .map(({ id }) => id);

export function useSeesMoney() {
  const { families, duty } = useAccount();
  return seesMoney([
    ...families.map(({ access }) => access),
    ...(duty ? [duty] : []),
  ]);
}

/** Tells of a child whether the account may do this as their guardian. */
export function useMayForChild(action: Action) {
  const familyIds = useFamiliesFor(action);
  const children = useRead(familiesApi.children, {}).data?.items ?? [];
  return (childId: string) =>
    children.some(
      child => child.id === childId && familyIds.includes(child.familyId),
    );
}
