import type { Roster } from '@hoopbell/domain';
import QrCodeIcon from 'lucide-react-native/icons/qr-code';
import { StyleSheet, useWindowDimensions } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import {
  Card,
  EmptyState,
  LiveText,
  Loaded,
  Screen,
  Text,
} from '../../components';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { useFormats, useText } from '../../i18n';
import { sessionsText } from '../../i18n/sessions';
import type { ScreenProps } from '../../navigation/routes';
import { colors, space } from '../../theme';
import { useRoster } from './useRoster';

/** Scanners need a white margin of about four modules around a code. */
const QUIET_ZONE = 36;
const LARGEST_CODE = 420;

/** Parents look at this screen, so it names no child. */
function Code({ session, items }: Roster) {
  const t = useText(sessionsText);
  const f = useFormats();
  const side = Math.min(
    LARGEST_CODE,
    useWindowDimensions().width - 2 * (space.gutter + QUIET_ZONE),
  );
  if (!session.qrToken)
    return (
      <EmptyState
        icon={QrCodeIcon}
        title={t('codeOff')}
        hint={t('codeOffHint')}
      />
    );

  const present = items.filter(row => row.status === 'present').length;
  const expected = items.filter(row => !row.status).length;
  return (
    <>
      <Card
        main
        flush
        accessible
        role="img"
        aria-label={t('checkInCode')}
        style={styles.code}
      >
        <QRCode value={session.qrToken} size={side} color={colors.ink} />
      </Card>
      <Text color="muted" center>
        {t('codeHint', { date: f.date(session.date) })}
      </Text>
      <Card tone="success">
        <LiveText variant="figure" color="success" center>
          {t('presentOf', { present, children: items.length })}
        </LiveText>
        {expected > 0 && (
          <Text variant="secondary" center>
            {t('stillExpected', { count: expected })}
          </Text>
        )}
      </Card>
    </>
  );
}

export function CheckInCodeScreen({ route }: ScreenProps<'CheckInCode'>) {
  const t = useText(sessionsText);
  const { roster, session, when } = useRoster(route.params.sessionId);
  useKeepAwake();
  return (
    <Screen
      title={session?.title ?? t('checkInCode')}
      subtitle={when}
      read={roster}
    >
      <Loaded read={roster} skeleton={[358, 88]}>
        {loaded => <Code {...loaded} />}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: { alignItems: 'center', paddingVertical: QUIET_ZONE },
});
