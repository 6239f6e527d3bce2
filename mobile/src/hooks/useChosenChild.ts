import { familiesApi } from '@hoopbell/domain';
import { useRead } from '../api/useRead';
import { useAppSelector } from '../store';

/** The family's children, and the one chosen on any screen's chips. */
export function useChosenChild() {
  const children = useRead(familiesApi.children, {});
  const chosenId = useAppSelector(state => state.session.childId);
  const items = children.data?.items ?? [];
  return {
    children,
    child: items.find(child => child.id === chosenId) ?? items[0],
  };
}
