import { type ChatMessage, seoulDay, seoulTime } from '@hoopbell/domain';
import Pin from 'lucide-react-native/icons/pin';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row, Stack, Text, Touch } from '../../components';
import { useDayName } from '../../hooks/useDayName';
import { useText } from '../../i18n';
import { newsText } from '../../i18n/news';
import { type Color, colors, cx, space } from '../../theme';
import { AuthorAvatar, AuthorName } from './Author';
import { Bubble } from './Bubble';

const AVATAR = 32;

function Separator({ label, color }: { label: string; color: Color }) {
  const rule = (
    <View style={[styles.rule, { backgroundColor: colors[color] }]} />
  );
  return (
    <Row style={styles.separator}>
      {rule}
      <Text variant="label" color={color}>
        {label}
      </Text>
      {rule}
    </Row>
  );
}

function DaySeparator({ day }: { day: string }) {
  return <Separator color="muted" label={useDayName()(day)} />;
}

interface Props {
  message: ChatMessage;
  mine: boolean;
  /** The reader is the room's staff. */
  moderating: boolean;
  opensDay: boolean;
  /** The first message that the reader had not seen. */
  opensNews: boolean;
  opensRun: boolean;
  onChoose(message: ChatMessage): void;
}

export const MessageRow = memo(
  ({
    message,
    mine,
    moderating,
    opensDay,
    opensNews,
    opensRun,
    onChoose,
  }: Props) => {
    const t = useText(newsText);
    const { pinned, visitor, createdAt } = message;
    const note = [
      mine && visitor && t('visitor'),
      pinned && t('pinned'),
      seoulTime(createdAt),
    ];
    const introduced = opensRun && !mine;
    return (
      <View>
        {opensDay && <DaySeparator day={seoulDay(createdAt)} />}
        {opensNews && <Separator color="danger" label={t('newFromHere')} />}
        {message.removedAt && moderating && !message.staff ? (
          <Touch onPress={() => onChoose(message)}>
            <Text variant="secondary" center>
              {t('wasRemoved')} ·{' '}
              <Text variant="secondary" bold color="blue">
                {t('seeAuthor')}
              </Text>
            </Text>
          </Touch>
        ) : message.removedAt ? (
          <Text variant="secondary" center style={styles.opensRun}>
            {t('wasRemoved')}
          </Text>
        ) : (
          <Row
            align="flex-start"
            style={cx(styles, 'row', mine ? 'mine' : 'theirs', { opensRun })}
          >
            <View style={styles.avatar}>
              {introduced && <AuthorAvatar message={message} size={AVATAR} />}
            </View>
            <Stack grow gap={4} align={mine ? 'flex-end' : 'flex-start'}>
              {introduced && <AuthorName message={message} />}
              <Bubble
                body={message.body}
                fill={mine ? 'blue' : 'white'}
                icon={pinned ? Pin : undefined}
                note={note.filter(Boolean).join(' · ')}
                onPress={() => onChoose(message)}
              />
            </Stack>
          </Row>
        )}
      </View>
    );
  },
);

const styles = StyleSheet.create({
  row: { marginTop: 4 },
  opensRun: { marginTop: space.gap },
  mine: { paddingLeft: space.wideGutter },
  theirs: { paddingRight: space.gutter },
  avatar: { width: AVATAR },
  separator: { marginTop: space.gutter },
  rule: { flex: 1, height: 1, opacity: 0.35 },
});
