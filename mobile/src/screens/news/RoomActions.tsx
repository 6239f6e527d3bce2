import type { ChatMember, Room } from '@hoopbell/domain';
import { useNavigation } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Eye from 'lucide-react-native/icons/eye';
import Flag from 'lucide-react-native/icons/flag';
import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import { ChoiceCard, IconButton, Sheet, Stack } from '../../components';
import { useBranchFor } from '../../hooks/useAccount';
import { useText } from '../../i18n';
import { commonText } from '../../i18n/common';
import { newsText } from '../../i18n/news';
import { BlockedSheet } from './BlockedSheet';
import { ReadersSheet } from './ReadersSheet';

interface Props {
  room: Room;
  rooms: Room[];
  blocked: ChatMember[];
  onSwitch(branchId: string): void;
}

export function RoomActions({ room, rooms, blocked, onSwitch }: Props) {
  const t = useText(newsText);
  const common = useText(commonText);
  const navigation = useNavigation();
  const moderated = useBranchFor('news.moderate');
  const [sheet, setSheet] = useState<'rooms' | 'blocked' | 'readers'>();
  const close = () => setSheet(undefined);
  // A screen reader hears the count that the badge shows.
  const counted = (label: string, count: number) => ({
    count,
    label: count > 0 ? t('withCount', { label, count }) : label,
  });

  return (
    <>
      {blocked.length > 0 && (
        <IconButton
          icon={UserX}
          label={t('blockedMembers')}
          onPress={() => setSheet('blocked')}
        />
      )}
      {rooms.length > 1 && (
        <IconButton
          icon={ArrowLeftRight}
          {...counted(
            t('switchRoom'),
            rooms.reduce((sum, each) => sum + each.unread, -room.unread),
          )}
          onPress={() => setSheet('rooms')}
        />
      )}
      <IconButton
        icon={Eye}
        label={t('whoReads')}
        onPress={() => setSheet('readers')}
      />
      {room.branchId === moderated && (
        <IconButton
          icon={Flag}
          {...counted(t('reports'), room.reports)}
          onPress={() => navigation.navigate('Reports')}
        />
      )}
      {sheet === 'readers' && <ReadersSheet room={room} onClose={close} />}
      {sheet === 'blocked' && (
        <BlockedSheet blocked={blocked} onClose={close} />
      )}
      {sheet === 'rooms' && (
        <Sheet title={t('switchRoom')} onClose={close}>
          <Stack role="radiogroup" aria-label={t('switchRoom')}>
            {rooms.map(({ branchId, name, unread }) => (
              <ChoiceCard
                key={branchId}
                title={common('branch', { name })}
                hint={unread ? t('newCount', { count: unread }) : t('allRead')}
                selected={branchId === room.branchId}
                onPress={() => {
                  close();
                  onSwitch(branchId);
                }}
              />
            ))}
          </Stack>
        </Sheet>
      )}
    </>
  );
}
