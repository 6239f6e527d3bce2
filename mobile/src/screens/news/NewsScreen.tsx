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
import { ClosedRoom } from './ClosedRoom';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { MessageSheet } from './MessageSheet';
import { NoticedPinSheet } from './NoticedPinSheet';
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
  const { branchId = adminBranchId ?? currentBranchId, messageId } =
    route.params ?? {};
  const room = rooms.find(each => each.branchId === branchId);
  const { history, pins, older } = useTimeline(branchId);
  const { outgoing, send } = useOutbox(branchId);
  const [chosen, setChosen] = useState<ChatMessage>();
  const show = (id: string) =>
    navigation.setParams({ branchId: id, messageId: undefined });

  return (
    <Screen
      bare
      title={common('News')}
      subtitle={<RoomStatus room={room} />}
      read={room && history}
      actions={
        room && (
          <RoomActions
            room={room}
            rooms={rooms}
            blocked={blocked}
            onSwitch={show}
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
          {messageId !== undefined && (
            <NoticedPinSheet
              branchId={branchId}
              messageId={messageId}
              pins={pins}
              onClose={() => show(branchId)}
            />
          )}
        </>
      ) : history.error?.status === 403 ? (
        <ClosedRoom
          branchId={branchId}
          barred={history.error.code === 'barred'}
          onSwitch={show}
        />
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
      {chosen?.branchId === branchId && messageId === undefined && (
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
