import { type DeskCode, seoulTime } from '@hoopbell/domain';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { useRuntime } from '../../api/runtime';
import { Button, Card, Sheet, type SheetProps, Text } from '../../components';
import { useText } from '../../i18n';
import { commonText } from '../../i18n/common';
import { recoveryText } from '../../i18n/recovery';
import { colors } from '../../theme';

const QR_SIDE = 148;

/** For the person at the desk to read or scan. */
export function DeskCodeSheet({
  given: { code, url, identifier, expiresAt },
  ...sheet
}: SheetProps & { given: DeskCode }) {
  const t = useText(recoveryText);
  const common = useText(commonText);
  const link = useRuntime().ports.http.getUri({ url });
  return (
    <Sheet {...sheet}>
      <Card main tone="info" style={styles.card}>
        <Text
          selectable
          center
          variant="figure"
          color="blue"
          style={styles.code}
        >
          {code}
        </Text>
        <Text variant="secondary" center>
          {t('worksUntil', { time: seoulTime(expiresAt) })}
        </Text>
      </Card>
      <View accessible role="img" aria-label={t('qr')} style={styles.qr}>
        <QRCode value={link} size={QR_SIDE} color={colors.ink} />
      </View>
      <Text>{t('steps', { identifier })}</Text>
      <Button label={common('done')} onPress={sheet.onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2 },
  code: { fontSize: 36, lineHeight: 44, letterSpacing: 6 },
  qr: { alignItems: 'center', paddingVertical: 8 },
});
