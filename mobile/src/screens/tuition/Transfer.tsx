import {
  balanceOf,
  childNames,
  isNamedAfter,
  type Payable,
  sentences,
} from '@hoopbell/domain';
import type { Action } from '../../api/useWrite';
import {
  Button,
  Card,
  Divider,
  ErrorCallout,
  Section,
  Stack,
  Text,
} from '../../components';
import { useFormats, useText } from '../../i18n';
import { tuitionText, useTuitionWords } from '../../i18n/tuition';
import { space } from '../../theme';
import { CallBranch } from './CallBranch';
import { CopyRow } from './CopyRow';
import { OpenReport, useReportHold } from './OpenReport';
import { useTakesCards } from './useCheckout';

export interface TransferProps {
  /** Of one family and branch. */
  invoices: [Payable, ...Payable[]];
  claim: Pick<Action<unknown, unknown>, 'pending' | 'error'>;
  onSent(): void;
}

/** The branch's account, and the parent's word that the money is on its way. */
export function Transfer({ invoices, claim, onSent }: TransferProps) {
  const t = useText(tuitionText);
  const word = useTuitionWords();
  const f = useFormats();
  const takesCards = useTakesCards();
  const hold = useReportHold(invoices);
  const [{ bank, claimOpen, senderName, branchPhone }] = invoices;
  const total = balanceOf(invoices);
  const count = invoices.length;
  const siblings = invoices.filter(
    each => !isNamedAfter(senderName, each.childName),
  );

  return (
    <Section title={word('bank_transfer')}>
      {/* Well above "I've sent it", so that a double tap on that cannot take the report back. */}
      {claimOpen && <OpenReport invoices={invoices} />}
      <Card>
        {bank ? (
          <Stack gap={space.chip}>
            <CopyRow
              what={t('account')}
              caption={`${bank.name} · ${bank.holder}`}
              shown={bank.account}
              text={bank.account.replace(/\D/g, '')}
            />
            <Divider />
            <CopyRow
              what={word('amount')}
              shown={f.won(total)}
              text={String(total)}
            />
            <Divider />
            <CopyRow what={t('sendAs')} shown={senderName} />
            {siblings.length > 0 && (
              <Text variant="secondary">
                {t('oneSenderName', { names: childNames(siblings) })}
              </Text>
            )}
          </Stack>
        ) : (
          <Text color="muted">{t('payAtDesk')}</Text>
        )}
        {bank && !claimOpen && (
          <>
            <ErrorCallout error={claim.error} />
            <Button
              kind={takesCards ? 'secondary' : 'primary'}
              label={t('sent')}
              busy={claim.pending}
              onPress={onSent}
            />
            <Text variant="secondary">
              {sentences(
                count > 1 && t('coversAll', { count }),
                t('sentHint'),
                hold,
              )}
            </Text>
          </>
        )}
        {!bank && !invoices.some(each => each.rejectedAt) && (
          <CallBranch phone={branchPhone} />
        )}
      </Card>
    </Section>
  );
}
