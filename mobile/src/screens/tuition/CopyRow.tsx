import Copy from 'lucide-react-native/icons/copy';
import { useRuntime } from '../../api/runtime';
import { Button, Row, Stack, Text, useToast } from '../../components';
import { useText } from '../../i18n';
import { tuitionText } from '../../i18n/tuition';

import { useState } from 'react';

/** In a narrower row, an account number in large type would break in two. */
const ROOM_FOR_ACCOUNT = 300;

interface Props {
  /** What is copied, by name. */
  what: string;
  caption?: string;
  shown: string;
  /** As a bank's form takes it, where that differs from what is shown. */
  text?: string;
}

export function CopyRow({ what, caption = what, shown, text = shown }: Props) {
  const t = useText(tuitionText);
  const toast = useToast();
  const { ports } = useRuntime();
  const [narrow, setNarrow] = useState(false);
  const copy = () =>
    ports.copyText(text).then(
      () => toast(t('copied', { what })),
      () => toast(t('cannotCopy'), 'failure'),
    );

  return (
    <Row
      onLayout={event =>
        setNarrow(event.nativeEvent.layout.width < ROOM_FOR_ACCOUNT)
      }
    >
      <Stack grow gap={0}>
        <Text variant="secondary">{caption}</Text>
        <Text selectable variant={narrow ? 'title' : 'header'}>
          {shown}
        </Text>
      </Stack>
      <Button
        small
        kind="secondary"
        icon={Copy}
        label={t('copy')}
        name={`${t('copy')}: ${what}`}
        onPress={copy}
      />
    </Row>
  );
}
