import { type Deletion, familiesApi, shownDeletion } from '@hoopbell/domain';
import { useState } from 'react';
import { useRuntime } from '../../api/runtime';
import { useQuote } from '../../api/useQuote';
import { useWriteForm } from '../../api/useWriteForm';
import {
  ConfirmSheet,
  FormField,
  FormFooter,
  Loaded,
  Screen,
  useToast,
} from '../../components';
import { useText } from '../../i18n';
import { myPageText } from '../../i18n/myPage';
import { securityText } from '../../i18n/security';
import { DeletionEffects, DeletionWarnings } from './DeletionEffects';

export function DeleteAccountScreen() {
  const t = useText(myPageText);
  const security = useText(securityText);
  const toast = useToast();
  const { session } = useRuntime();
  const quote = useQuote(familiesApi.accountDeletion, {});
  const [asking, setAsking] = useState<Deletion>();
  const { form, control, submit, pending, error } = useWriteForm(
    familiesApi.deleteAccount,
    { password: '' },
    () => {
      toast(t('accountDeleted'));
      return session.signOut();
    },
    {
      toInput: values => ({
        ...values,
        shown: asking && shownDeletion(asking),
      }),
    },
  );
  const ask = form.handleSubmit(() => setAsking(quote.data));

  return (
    <Screen
      title={t('deleteAccount')}
      read={quote}
      footer={
        quote.data && (
          <FormFooter
            error={error}
            kind="danger"
            label={t('deleteAccount')}
            busy={pending}
            onPress={ask}
          />
        )
      }
    >
      <Loaded read={quote} skeleton={[240, 72]}>
        {loaded => (
          <>
            <DeletionWarnings deletion={loaded} />
            <DeletionEffects deletion={loaded} />
            <FormField
              secret
              control={control}
              name="password"
              label={security('currentPassword')}
              autoComplete="current-password"
            />
          </>
        )}
      </Loaded>
      {asking && (
        <ConfirmSheet
          title={t('deleteAccount')}
          message={t('noWayBack')}
          confirmLabel={t('deleteForGood')}
          onConfirm={() => {
            setAsking(undefined);
            void submit();
          }}
          onClose={() => setAsking(undefined)}
        >
          <DeletionWarnings deletion={asking} />
        </ConfirmSheet>
      )}
    </Screen>
  );
}
