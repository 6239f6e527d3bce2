import { familyApi } from '@hoopbell/domain';
import Bus from 'lucide-react-native/icons/bus';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useRuntime } from '../../api/runtime';
import { useWriteForm } from '../../api/useWriteForm';
import {
  Button,
  ConfirmSheet,
  ErrorCallout,
  Footer,
  FormField,
  Menu,
  MenuRow,
  Screen,
  useToast,
} from '../../components';
import { useText } from '../../i18n';
import { myPageText } from '../../i18n/myPage';
import { securityText } from '../../i18n/security';

const EFFECTS = [
  ['plansStop', RefreshCw],
  ['seatsGo', Bus],
  ['detailsGo', Trash],
  ['booksStay', ReceiptText],
] as const;

export function DeleteAccountScreen() {
  const t = useText(myPageText);
  const security = useText(securityText);
  const toast = useToast();
  const { session } = useRuntime();
  const [asking, setAsking] = useState(false);
  const { form, control, submit, pending, error } = useWriteForm(
    familyApi.deleteAccount,
    { password: '' },
    () => {
      toast(t('accountDeleted'));
      return session.signOut();
    },
  );
  const ask = form.handleSubmit(() => setAsking(true));

  return (
    <Screen
      title={t('deleteAccount')}
      footer={
        <Footer>
          <ErrorCallout error={error} />
          <Button
            main
            kind="danger"
            label={t('deleteAccount')}
            busy={pending}
            onPress={ask}
          />
        </Footer>
      }
    >
      <Menu>
        {EFFECTS.map(([effect, icon]) => (
          <MenuRow
            key={effect}
            icon={icon}
            title={t(effect)}
            hint={t(`${effect}Hint`)}
          />
        ))}
      </Menu>
      <FormField
        secret
        control={control}
        name="password"
        label={security('currentPassword')}
        autoComplete="current-password"
      />
      {asking && (
        <ConfirmSheet
          title={t('deleteAccount')}
          message={t('noWayBack')}
          confirmLabel={t('deleteForGood')}
          onConfirm={() => {
            setAsking(false);
            void submit();
          }}
          onClose={() => setAsking(false)}
        />
      )}
    </Screen>
  );
}
