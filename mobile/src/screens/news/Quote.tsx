import type { ChatMessage } from '@hoopbell/domain';
import type { ReactNode } from 'react';
import { Card, Row, Stack, Text } from '../../components';
import { useFormats } from '../../i18n';
import { AuthorAvatar, AuthorName } from './Author';

/** A whole message outside the conversation, where its text can be selected and copied. */
export function Quote({
  message,
  children,
}: {
  message: ChatMessage;
  children?: ReactNode;
}) {
  const f = useFormats();
  return (
    <Card tabIndex={0}>
      <Row gap={10}>
        <AuthorAvatar message={message} size={40} />
        <Stack grow gap={0}>
          <AuthorName message={message} />
          <Text variant="secondary">{f.moment(message.createdAt)}</Text>
        </Stack>
      </Row>
      <Text selectable>{message.body}</Text>
      {children}
    </Card>
  );
}
