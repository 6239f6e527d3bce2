import { type DeskAccount, DUTY_NAMES, problemText } from '@hoopbell/domain';
import KeyRound from 'lucide-react-native/icons/key-round';
import {
  Avatar,
  Badge,
  Button,
  Callout,
  Card,
  Row,
  Stack,
  Text,
} from '../../components';
import { useLanguage, useText } from '../../i18n';
import { recoveryText } from '../../i18n/recovery';
import { space } from '../../theme';

export type Help = 'giveCode' | 'correct' | 'free';

export function AccountCard({
  account,
  onHelp,
}: {
  account: DeskAccount;
  onHelp(help: Help): void;
}) {
  const t = useText(recoveryText);
  const language = useLanguage();
  const { name, phone, phoneConfirmed, duty, childNames, inReach } = account;
  const button = (help: Help) => ({
    label: t(help),
    name: `${t(help)}: ${name}`,
    onPress: () => onHelp(help),
  });
  const minor = { small: true, kind: 'secondary', flex: 1 } as const;

  return (
    <Card>
      <Row gap={space.gap} align="flex-start">
        <Avatar name={name} />
        <Stack grow gap={6}>
          <Stack gap={0}>
            <Text variant="title">{name}</Text>
            {childNames.length > 0 && <Text>{childNames.join(', ')}</Text>}
            <Text variant="secondary">{phone || t('noNumber')}</Text>
          </Stack>
          <Row wrap gap={6}>
            {duty && <Badge fill="blue" label={DUTY_NAMES[duty][language]} />}
            {Boolean(phone) && (
              <Badge
                fill={phoneConfirmed ? 'green' : 'white'}
                label={t(phoneConfirmed ? 'confirmed' : 'unconfirmed')}
              />
            )}
          </Row>
        </Stack>
      </Row>
      {!inReach && (
        <Callout tone="neutral" text={problemText('out_of_reach', language)} />
      )}
      {inReach && Boolean(phone) && (
        <Button icon={KeyRound} {...button('giveCode')} />
      )}
      {inReach && !phoneConfirmed && (
        <Row align="stretch">
          <Button {...minor} {...button('correct')} />
          {account.freeable && <Button {...minor} {...button('free')} />}
        </Row>
      )}
    </Card>
  );
}
