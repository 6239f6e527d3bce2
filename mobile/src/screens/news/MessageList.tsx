import {
  type ChatMessage,
  MINUTE,
  type Room,
  seoulDay,
} from '@hoopbell/domain';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { memo, useEffect, useRef, useState } from 'react';
import {
  FlatList,
  type ListRenderItemInfo,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import type { Action } from '../../api/useWrite';
import {
  Button,
  EmptyState,
  ErrorCallout,
  IconButton,
  Stack,
} from '../../components';
import { useAccount, useBranchFor } from '../../hooks/useAccount';
import { useText } from '../../i18n';
import { newsText } from '../../i18n/news';
import { space, tones } from '../../theme';
import { MessageRow } from './MessageRow';
import { OutgoingRow } from './OutgoingRow';
import type { Outgoing } from './useOutbox';
import { useReading } from './useReading';

/** Messages this close together by one author share a name and an avatar. */
const RUN_MS = 5 * MINUTE;
/** Within this distance of the newest message, the list follows the conversation. */
const NEAR_NEWEST = 120;

type Item = ChatMessage | Outgoing;
const keyOf = (item: Item) => ('id' in item ? item.id : item.clientId);

const continues = (message: ChatMessage, before: ChatMessage) =>
  before.authorId === message.authorId &&
  before.visitor === message.visitor &&
  !before.removedAt &&
  Date.parse(message.createdAt) - Date.parse(before.createdAt) < RUN_MS;

interface Props {
  room: Room;
  messages: ChatMessage[];
  outgoing: Outgoing[];
  /** Reads the next page back, while there is one. */
  older: Action<void, void> | undefined;
  onChoose(message: ChatMessage): void;
}

interface Place {
  /** While the reader looks back, newer messages wait, so that nothing moves under their eyes. */
  heldAt: number | undefined;
  onHold(seq: number | undefined): void;
  firstNew: ChatMessage | undefined;
}

const Messages = memo((props: Props & Place) => {
  const { room, messages, outgoing, older, onChoose } = props;
  const { heldAt, onHold, firstNew } = props;
  const t = useText(newsText);
  const account = useAccount();
  const moderating = room.branchId === useBranchFor('news.moderate');
  const list = useRef<FlatList<Item>>(null);
  const atNewest = heldAt === undefined;
  const shown = atNewest
    ? messages
    : messages.filter(({ seq }) => seq <= heldAt);
  const sending = outgoing.find(each => each.state === 'sending')?.clientId;
  const showNewest = () =>
    list.current?.scrollToOffset({ offset: 0, animated: false });

  useEffect(() => {
    if (sending) showNewest();
  }, [sending]);

  function renderItem({ item, index }: ListRenderItemInfo<Item>) {
    if (!('id' in item)) return <OutgoingRow message={item} />;
    const before = shown[index - outgoing.length + 1];
    const opensDay =
      !before || seoulDay(before.createdAt) !== seoulDay(item.createdAt);
    return (
      <MessageRow
        message={item}
        mine={item.authorId === account.id}
        moderating={moderating}
        opensDay={opensDay}
        opensNews={item === firstNew}
        opensRun={opensDay || item === firstNew || !continues(item, before)}
        onChoose={onChoose}
      />
    );
  }

  if (messages.length + outgoing.length === 0)
    return (
      <ScrollView
        tabIndex={0}
        style={styles.floor}
        contentContainerStyle={styles.empty}
      >
        <EmptyState
          icon={MessagesSquare}
          title={t('empty')}
          hint={t(moderating ? 'emptyStaffHint' : 'emptyHint')}
        />
      </ScrollView>
    );

  return (
    <View style={styles.floor}>
      <FlatList
        inverted
        ref={list}
        role="log"
        aria-label={t('messages')}
        data={[...outgoing, ...shown]}
        keyExtractor={keyOf}
        renderItem={renderItem}
        initialNumToRender={14}
        windowSize={5}
        maxToRenderPerBatch={4}
        updateCellsBatchingPeriod={16}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          onHold(
            nativeEvent.contentOffset.y < NEAR_NEWEST
              ? undefined
              : shown[0]?.seq,
          )
        }
        onEndReachedThreshold={1}
        onEndReached={() => older?.error ?? older?.run()}
        contentContainerStyle={styles.messages}
        ListFooterComponent={
          older && (
            <Stack style={styles.older}>
              <ErrorCallout error={older.error} />
              <Button
                small
                kind="secondary"
                label={t('earlier')}
                busy={older.pending}
                onPress={older.run}
              />
            </Stack>
          )
        }
      />
      {!atNewest && (
        <View style={styles.jump}>
          <IconButton
            icon={ArrowDown}
            label={t('toNewest')}
            count={room.unread}
            onPress={showNewest}
          />
        </View>
      )}
    </View>
  );
});

/** Reading is followed here, so that a tap on a tab does not wait for the messages to be drawn again. */
export function MessageList(props: Props) {
  const [heldAt, setHeldAt] = useState<number>();
  const firstNew = useReading(props.room, props.messages, heldAt === undefined);
  return (
    <Messages
      {...props}
      heldAt={heldAt}
      onHold={setHeldAt}
      firstNew={firstNew}
    />
  );
}

const styles = StyleSheet.create({
  floor: { flex: 1, backgroundColor: tones.info.tint },
  empty: { flexGrow: 1, justifyContent: 'center' },
  messages: { paddingHorizontal: space.gutter, paddingVertical: space.gap },
  older: { paddingVertical: space.chip },
  jump: { position: 'absolute', right: space.gutter, bottom: space.gap },
});
