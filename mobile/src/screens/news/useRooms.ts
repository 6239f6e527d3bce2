import { newsApi, unreadIn } from '@hoopbell/domain';
import { shallowEqual } from 'react-redux';
import { useRead } from '../../api/useRead';
import { useAccount } from '../../hooks/useAccount';
import { useAppSelector } from '../../store';
import { selectTimeline } from '../../store/timelines';

/** The account's rooms. Unread counts follow live messages without asking the server again. */
export function useRooms() {
  const { id } = useAccount();
  const read = useRead(newsApi.rooms, {});
  const { items = [], blocked = [] } = read.data ?? {};
  const counts = useAppSelector(
    state =>
      items.map(room =>
        unreadIn(room, selectTimeline(state, room.branchId), id),
      ),
    shallowEqual,
  );
  const rooms = items.map((room, index) => ({
    ...room,
    unread: counts[index] ?? 0,
  }));
  return { read, rooms, blocked };
}
