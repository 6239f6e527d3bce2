import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import { StyleSheet } from 'react-native';
import { Button, FieldError, Row, Stack } from '../../components';
import { useFailureText } from '../../hooks/useFailureText';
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
  const reason = useFailureText(state === 'sending' ? undefined : state);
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
          {retry && (
            <Stack style={styles.reason}>
              <FieldError error={reason} />
            </Stack>
          )}
          <Row>
            <Button
              small
              kind="secondary"
              label={t('discard')}
              onPress={discard}
            />
            {retry && (
              <Button
                small
                label={retry.count > 1 ? t('retryAll') : common('retry')}
                onPress={retry.run}
              />
            )}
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
