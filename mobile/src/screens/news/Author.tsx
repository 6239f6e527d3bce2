import type { ChatMessage } from '@hoopbell/domain';
import { Avatar, Badge, Row, Text } from '../../components';
import { useText } from '../../i18n';
import { newsText } from '../../i18n/news';

/** Orange is kept for staff. */
const PARENT_FILLS = ['yellow', 'green', 'white', 'ink'] as const;

export function AuthorAvatar({
  message,
  size,
}: {
  message: ChatMessage;
  size: number;
}) {
  const own =
    PARENT_FILLS[
      parseInt(message.authorId.slice(-1), 16) % PARENT_FILLS.length
    ];
  return (
    <Avatar
      name={message.authorName}
      size={size}
      fill={message.staff ? 'orange' : own}
    />
  );
}

export function AuthorName({ message }: { message: ChatMessage }) {
  const t = useText(newsText);
  return (
    <Row wrap gap={6}>
      <Text variant="secondary" bold>
        {message.authorName}
      </Text>
      {message.staff && <Badge fill="orange" label={t('staff')} />}
      {message.visitor && <Badge label={t('visitor')} />}
    </Row>
  );
}
