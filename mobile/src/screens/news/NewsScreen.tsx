import type { ChatMessage } from '@hoopbell/domain';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Loaded, Screen } from '../../components';
import { useAccount } from '../../hooks/useAccount';
import { useText } from '../../i18n';
import { commonText } from '../../i18n/common';
import type { TabRoutes } from '../../navigation/routes';
import { space } from '../../theme';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { MessageSheet } from './MessageSheet';
import { PinBoard } from './PinBoard';
import { RoomActions } from './RoomActions';
import { RoomStatus } from './RoomStatus';
import { useOutbox } from './useOutbox';
import { useRooms } from './useRooms';
import { useTimeline } from './useTimeline';

export function NewsScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabRoutes, 'News'>) {
  const common = useText(commonText);
  const { adminBranchId, currentBranchId } = useAccount();
  const { read, rooms, blocked } = useRooms();
  const roomOf = (id?: string) => rooms.find(each => each.branchId === id);
  const branchId =
    roomOf(route.params?.branchId)?.branchId ??
    adminBranchId ??
    currentBranchId;
  const room = roomOf(branchId);
  const { history, pins, older } = useTimeline(branchId);
  const { outgoing, send } = useOutbox(branchId);
  const [chosen, setChosen] = useState<ChatMessage>();

  return (
    <Screen
      bare
      title={common('News')}
      subtitle={<RoomStatus room={room} />}
      read={history}
      actions={
        room && (
          <RoomActions
            room={room}
            rooms={rooms}
            blocked={blocked}
            onSwitch={id => navigation.setParams({ branchId: id })}
          />
        )
      }
    >
      {room && history.data ? (
        <>
          <PinBoard pins={pins} />
          <MessageList
            key={branchId}
            room={room}
            messages={history.data}
            outgoing={outgoing}
            older={older}
            onChoose={setChosen}
          />
          <Composer room={room} onSend={send} />
        </>
      ) : (
        <View style={styles.waiting}>
          <Loaded
            skeleton={[56, 84, 64, 84]}
            read={{
              ...history,
              data: undefined,
              error: history.error ?? read.error,
              refetch: () => Promise.all([history.refetch(), read.refetch()]),
            }}
          >
            {() => null}
          </Loaded>
        </View>
      )}
      {chosen && (
        <MessageSheet
          message={chosen}
          pins={pins}
          onClose={() => setChosen(undefined)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ waiting: { padding: space.gutter } });
