import { type DeskAccount, type Output, recoveryApi } from '@hoopbell/domain';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Search from 'lucide-react-native/icons/search';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { type ReactNode, useState } from 'react';
import { useRead } from '../../api/useRead';
import {
  Button,
  Card,
  EmptyState,
  IconBox,
  Loaded,
  Row,
  Screen,
  Text,
  TextField,
} from '../../components';
import { useAdminBranchId } from '../../hooks/useAccount';
import { useTypedSearch } from '../../hooks/useTypedSearch';
import { useText } from '../../i18n';
import { recoveryText } from '../../i18n/recovery';
import type { ScreenProps } from '../../navigation/routes';
import { space } from '../../theme';
import { AccountCard, type Help } from './AccountCard';
import {
  CorrectNumberSheet,
  FreeNumberSheet,
  GiveCodeSheet,
} from './HelpSheets';

export function SignInHelpScreen({ route }: ScreenProps<'SignInHelp'>) {
  const t = useText(recoveryText);
  const id = useAdminBranchId();
  const { q, field } = useTypedSearch(route.params?.sought);
  const found = useRead(recoveryApi.accounts, q ? { id, q } : null);
  const [sheet, setSheet] = useState<ReactNode>();
  const onClose = () => setSheet(undefined);
  const free = (phone: string) => (
    <FreeNumberSheet phone={phone} onClose={onClose} />
  );

  function sheetFor(help: Help, account: DeskAccount) {
    if (help === 'free') return free(account.phone);
    const Chosen = help === 'giveCode' ? GiveCodeSheet : CorrectNumberSheet;
    return <Chosen account={account} onClose={onClose} />;
  }

  function results({
    items,
    otherNumber,
  }: Output<typeof recoveryApi.accounts>) {
    if (otherNumber) {
      const { phone, state } = otherNumber;
      return (
        <Card>
          <Row gap={space.gap}>
            <IconBox
              icon={Smartphone}
              fill={state === 'unused' ? 'green' : 'yellow'}
            />
            <Text variant="header">{phone}</Text>
          </Row>
          <Text>{t(`number_${state}`)}</Text>
          {state === 'freeable' && (
            <Button label={t('free')} onPress={() => setSheet(free(phone))} />
          )}
        </Card>
      );
    }
    if (items.length === 0)
      return (
        <EmptyState
          icon={Search}
          title={t('noMatch')}
          hint={t('noMatchHint')}
        />
      );
    return items.map(account => (
      <AccountCard
        key={account.id}
        account={account}
        onHelp={help => setSheet(sheetFor(help, account))}
      />
    ));
  }

  return (
    <Screen title={t('title')} read={q ? found : undefined}>
      <TextField
        {...field}
        icon={Search}
        label={t('search')}
        error={found.error?.fields.q}
      />
      {q ? (
        <Loaded read={found} skeleton={[170]}>
          {results}
        </Loaded>
      ) : (
        <EmptyState icon={LifeBuoy} title={t('start')} hint={t('startHint')} />
      )}
      {sheet}
    </Screen>
  );
}
