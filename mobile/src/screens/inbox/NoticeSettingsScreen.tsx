import {
  noticeSettingsApi,
  type NoticeSwitches,
  QUIET_HOURS,
} from '@hoopbell/domain';
import { useNavigation } from '@react-navigation/native';
import BellOff from 'lucide-react-native/icons/bell-off';
import Mail from 'lucide-react-native/icons/mail';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Moon from 'lucide-react-native/icons/moon';
import { StyleSheet, View } from 'react-native';
import { useRuntime } from '../../api/runtime';
import { readKey, useRead } from '../../api/useRead';
import { useWrite } from '../../api/useWrite';
import {
  Callout,
  Card,
  Checkbox,
  Loaded,
  Menu,
  MenuRow,
  Screen,
  Section,
  Stack,
  Text,
  useToast,
} from '../../components';
import { useMay } from '../../hooks/useAccount';
import { useText } from '../../i18n';
import { noticeSettingsText } from '../../i18n/noticeSettings';
import { space } from '../../theme';
import { useChannels } from '../security/useChannels';

function Destination() {
  const t = useText(noticeSettingsText);
  const navigation = useNavigation();
  const { channels, canAddEmail } = useChannels();
  const used = channels.find(each => each.confirmed);
  if (channels.length === 0 && !canAddEmail)
    return <Callout tone="neutral" icon={BellOff} text={t('noProvider')} />;
  const row = used
    ? ({
        icon: used.channel === 'sms' ? MessageSquareText : Mail,
        fill: 'green',
        title: t(`by_${used.channel}`),
        hint: used.address,
      } as const)
    : ({
        icon: BellOff,
        fill: 'yellow',
        title: t('unconfirmed'),
        hint: t('unconfirmedHint'),
      } as const);
  return (
    <Card main flush tone={used ? undefined : 'warning'}>
      <MenuRow {...row} onPress={() => navigation.navigate('Security')} />
    </Card>
  );
}

function Switch({ name, on }: { name: keyof NoticeSwitches; on: boolean }) {
  const t = useText(noticeSettingsText);
  const toast = useToast();
  const { queries } = useRuntime();
  const alertsStaff = useMay('shuttle.run') && name === 'shuttle';
  const change = useWrite(noticeSettingsApi.change, {
    onSuccess(settings) {
      queries.setQueryData(readKey(noticeSettingsApi.read, {}), settings);
      toast(t('saved'));
    },
    onError: ({ message }) => toast(message, 'failure'),
  });
  return (
    <View style={styles.row}>
      <Checkbox
        label={t(name)}
        checked={on}
        onChange={checked => change.run({ [name]: checked })}
      >
        <Stack grow gap={0}>
          <Text bold>{t(name)}</Text>
          <Text variant="secondary">
            {t(alertsStaff ? 'staffShuttleHint' : `${name}Hint`)}
          </Text>
        </Stack>
      </Checkbox>
    </View>
  );
}

export function NoticeSettingsScreen() {
  const t = useText(noticeSettingsText);
  const settings = useRead(noticeSettingsApi.read, {});
  return (
    <Screen title={t('title')} read={settings}>
      <Loaded read={settings} skeleton={[62, 320]}>
        {({ topics, switches, sharesFamily }) => (
          <>
            <Destination />
            <Section title={t('topics')}>
              <Menu>
                {topics.map(topic => (
                  <Switch key={topic} name={topic} on={switches[topic]} />
                ))}
              </Menu>
            </Section>
            <Callout
              tone="neutral"
              icon={Moon}
              text={t('quiet', QUIET_HOURS)}
            />
            {sharesFamily && (
              <Section title={t('family')}>
                <Menu>
                  <Switch name="ownCopy" on={switches.ownCopy} />
                </Menu>
              </Section>
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.card, paddingVertical: space.chip },
});
