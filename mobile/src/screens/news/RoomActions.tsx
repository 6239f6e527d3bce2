import type { ChatMember, Room } from '@hoopbell/domain';
import { useNavigation } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Flag from 'lucide-react-native/icons/flag';
import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import { ChoiceCard, IconButton, Sheet, Stack } from '../../components';
import { useAccount } from '../../hooks/useAccount';
import { useText } from '../../i18n';
import { commonText } from '../../i18n/common';
import { newsText } from '../../i18n/news';
import { BlockedSheet } from './BlockedSheet';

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
  const { adminBranchId } = useAccount();
  const [sheet, setSheet] = useState<'rooms' | 'blocked'>();
  const close = () => setSheet(undefined);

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
          label={t('switchRoom')}
          count={rooms.reduce((sum, each) => sum + each.unread, -room.unread)}
          onPress={() => setSheet('rooms')}
        />
      )}
      {room.branchId === adminBranchId && (
        <IconButton
          icon={Flag}
          label={t('reports')}
          count={room.reports}
          onPress={() => navigation.navigate('Reports')}
        />
      )}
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
