import { offerName } from '@hoopbell/domain';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Share2 from 'lucide-react-native/icons/share-2';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import {
  Button,
  Card,
  Footer,
  HeroCard,
  Row,
  Screen,
  Stack,
  Text,
} from '../../components';
import { useFormats, useLanguage, useText } from '../../i18n';
import { invitationsText } from '../../i18n/invitations';
import type { ScreenProps } from '../../navigation/routes';
import { colors, outline, space } from '../../theme';
import { useInvitationSender } from './useInvitationSending';

const QR_SIDE = 184;

/** The one time that an invitation's link and code are shown. */
export function InvitationMadeScreen({ route }: ScreenProps<'InvitationMade'>) {
  const { invitation } = route.params;
  const t = useText(invitationsText);
  const f = useFormats();
  const language = useLanguage();
  const { url, share, text } = useInvitationSender()(invitation);
  const { phone, code, expiresAt } = invitation;

  return (
    <Screen
      title={t('ready')}
      footer={
        <Footer>
          <Row gap={10} align="stretch">
            <Button
              kind="secondary"
              flex={1}
              icon={MessageSquareText}
              label={t('text')}
              name={t('textTo', { phone })}
              onPress={text}
            />
            <Button
              main
              flex={2}
              icon={Share2}
              label={t('share')}
              onPress={share}
            />
          </Row>
        </Footer>
      }
    >
      <HeroCard
        label={offerName(invitation, language)}
        title={phone}
        detail={t('worksOnce', { time: f.moment(expiresAt) })}
      />
      <Card>
        <View accessible role="img" aria-label={t('qr')} style={styles.qr}>
          <QRCode value={url} size={QR_SIDE} color={colors.ink} />
        </View>
        <Stack gap={2} style={styles.code}>
          <Text variant="label" center>
            {t('code')}
          </Text>
          <Text selectable variant="figure" center style={styles.spaced}>
            {code}
          </Text>
        </Stack>
        <Text selectable variant="secondary" color="blue" center>
          {url}
        </Text>
      </Card>
      <Text variant="secondary" center>
        {t('howTo')}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  qr: { alignItems: 'center', paddingVertical: space.gap },
  code: { ...outline, backgroundColor: colors.yellow, padding: space.chip },
  spaced: { letterSpacing: 2 },
});
