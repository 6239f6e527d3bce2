import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import { StyleSheet } from 'react-native';
import { Button, FieldError, Row, Stack } from '../../components';
import { useText } from '../../i18n';
import { commonText } from '../../i18n/common';
import { newsText } from '../../i18n/news';
import { space } from '../../theme';
import { Bubble } from './Bubble';
import type { Outgoing } from './useOutbox';

export function OutgoingRow({
  message: { body, state, retry, discard },
}: {
  message: Outgoing;
}) {
  const t = useText(newsText);
  const common = useText(commonText);
  return (
    <Stack gap={6} align="flex-end" style={styles.row}>
      {state === 'sending' ? (
        <Bubble body={body} fill="blue" icon={Clock} note={t('sending')} />
      ) : (
        <>
          <Bubble
            body={body}
            fill="white"
            icon={CircleAlert}
            note={t('notSent')}
          />
          <Stack style={styles.reason}>
            <FieldError error={state} />
          </Stack>
          <Row>
            <Button
              small
              kind="secondary"
              label={t('discard')}
              onPress={discard}
            />
            <Button small label={common('retry')} onPress={retry} />
          </Row>
        </>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: space.gap, paddingLeft: 64 },
  reason: { maxWidth: '100%' },
});
