import { attendanceApi, familiesApi, inboxApi, may } from '@hoopbell/domain';
import {
  CommonActions,
  type NavigationState,
  StackActions,
  useNavigation,
} from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useRead } from '../../api/useRead';
import { useAccount, useBranchFor } from '../../hooks/useAccount';
import { afterNextFrame } from '../../hooks/useFrameLate';
import { useToday } from '../../hooks/useNow';
import { TAB_NAMES } from '../../navigation/TabBar';
import { useRooms } from '../../screens/news/useRooms';
import { useKeys } from '../useKeys';
import { MENU_ENTRIES, type MenuEntry, tabIn } from './entries';

function wayTo(to: MenuEntry['to'], date: string, state: NavigationState) {
  if (!TAB_NAMES.includes(to))
    return CommonActions.navigate(to, to === 'Shuttle' ? { date } : undefined, {
      pop: true,
    });
  // Naming a tab has both navigators drawn twice.
  return state.index > 0 && tabIn(state) === to
    ? StackActions.popToTop()
    : CommonActions.navigate('Tabs', { screen: to }, { pop: true });
}

/** The entries that this account's duty allows, each with what waits there. */
export function useSideMenu(onOpened: () => void) {
  const navigation = useNavigation();
  const { duty } = useAccount();
  const date = useToday();
  const id = useBranchFor('roster.take');
  const desk = useRead(attendanceApi.desk, id ? { id } : null).data;
  const isParent = Boolean(
    useRead(familiesApi.children, {}).data?.items.length,
  );
  const counts: Partial<Record<MenuEntry['to'], number>> = {
    Admin: useRead(inboxApi.unread, {}).data?.count,
    MakeupApprovals: desk?.pendingMakeups,
    News: useRooms().rooms.reduce((sum, room) => sum + room.unread, 0),
    BranchMenu: may(duty, 'families.manage') ? desk?.changeRequests : 0,
  };

  const [clicked, setClicked] = useState<MenuEntry['to']>();
  const callOffClick = useRef<() => void>(undefined);
  const go = useCallback(
    (to: MenuEntry['to']) => {
      callOffClick.current?.();
      setClicked(undefined);
      navigation.dispatch(state => wayTo(to, date, state));
    },
    [navigation, date],
  );
  /** A click is answered by marking its entry, and the page follows a frame later. */
  const open = useCallback(
    (to: MenuEntry['to']) => {
      callOffClick.current?.();
      setClicked(to);
      onOpened();
      callOffClick.current = afterNextFrame(() => go(to));
    },
    [go, onOpened],
  );
  /** A key waits for no frame, since the next may be for the new page. */
  function openByKey(to: MenuEntry['to']) {
    go(to);
    onOpened();
  }

  const entries = MENU_ENTRIES.filter(entry =>
    entry.isFor({ duty, isParent }),
  ).map(entry => ({ ...entry, count: counts[entry.to] ?? 0 }));
  // As the keys lie: 1 to 9, and then 0.
  useKeys(
    Object.fromEntries(
      entries
        .slice(0, 10)
        .map(({ to }, at) => [(at + 1) % 10, () => openByKey(to)]),
    ),
  );
  return { entries, clicked, open };
}
