import {
  classesApi,
  classLabel,
  deskApi,
  familiesApi,
  type FamilyGroup,
  type JoinState,
  type Output,
  WEEK,
} from '@hoopbell/domain';
import { useState } from 'react';
import { usePagedRead, useRead } from '../../api/useRead';
import { useAdminBranchId } from '../../hooks/useAccount';
import { useShareFile } from '../../hooks/useShareFile';
import { useTypedSearch } from '../../hooks/useTypedSearch';
import { useLanguage } from '../../i18n';

/** The branch's classes through the week, each with a label that tells it from the others. */
export function useBranchClasses() {
  const language = useLanguage();
  const read = useRead(classesApi.timetable, { id: useAdminBranchId() });
  const classes = (read.data?.items ?? [])
    .map((each, _, all) => ({
      ...each,
      label: classLabel(each, all, language),
    }))
    .sort((a, b) => WEEK.indexOf(a.weekday) - WEEK.indexOf(b.weekday));
  return {
    read,
    classes,
    labelsOf: (ids: string[]) =>
      classes
        .filter(({ id }) => ids.includes(id))
        .map(({ label }) => label)
        .join(', '),
  };
}

export const someToInvite = (
  counts: Output<typeof deskApi.childCounts>['items'] = [],
) => counts.some(each => each.joinState !== 'joined' && each.families > 0);

/** The branch's children, or the families that owe or have left, with their one search and the children's filters. */
export function useChildren() {
  const id = useAdminBranchId();
  const search = useTypedSearch();
  const [group, chooseGroup] = useState<FamilyGroup>('enrolled');
  const [classId, setClassId] = useState<string>();
  const [joinState, setJoinState] = useState<JoinState>();
  const narrowing = { id, q: search.q, classId };
  const byChild = group === 'enrolled';
  const list = usePagedRead(
    deskApi.children,
    byChild ? { ...narrowing, joinState } : null,
  );
  const families = usePagedRead(
    familiesApi.families,
    byChild ? null : { id, q: search.q, group },
  );
  const counts = useRead(deskApi.childCounts, byChild ? narrowing : null).data
    ?.items;
  const ofBranch = useRead(deskApi.childCounts, { id, q: '' }).data?.items;
  const file = useShareFile(deskApi.childrenFile);
  const filtered = Boolean(search.q || classId || joinState);

  return {
    group,
    chooseGroup,
    list,
    families,
    /** Whichever of the two lists is in view. */
    read: byChild ? list : families,
    counts,
    /** Where every family has the app, who has joined goes without saying. */
    showsJoining: Boolean(joinState) || someToInvite(ofBranch),
    total: counts?.reduce((sum, each) => sum + each.children, 0),
    /** The search and the class, which also decide whom "Invite all" reaches. */
    narrowing,
    searchField: search.field,
    chooseClass: setClassId,
    joinState,
    toggleJoinState: (state: JoinState) =>
      setJoinState(state === joinState ? undefined : state),
    branchIsEmpty: !filtered && list.data?.length === 0,
    exporting: file.pending,
    exportList: () => file.run({ ...narrowing, joinState }),
  };
}

export type ChildrenList = ReturnType<typeof useChildren>;
