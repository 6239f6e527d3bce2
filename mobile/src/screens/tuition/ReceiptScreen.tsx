import {
  type Receipt,
  receiptFacts,
  refundable,
  seoulDay,
  tuitionApi,
} from '@hoopbell/domain';
import Check from 'lucide-react-native/icons/check';
import Share from 'lucide-react-native/icons/share';
import { useRead } from '../../api/useRead';
import {
  Button,
  Callout,
  Card,
  Detail,
  Divider,
  Footer,
  Loaded,
  Outcome,
  Row,
  Screen,
  Stack,
  Text,
} from '../../components';
import { useAccount } from '../../hooks/useAccount';
import { useFormats, useLanguage, useText } from '../../i18n';
import { commonText } from '../../i18n/common';
import { ledgerText } from '../../i18n/ledger';
import { tuitionText, useTuitionWords } from '../../i18n/tuition';
import type { ScreenProps } from '../../navigation/routes';
import { namesOf } from './names';
import { PaymentBadge } from './PaymentCard';
import { useShareFile } from './useShareFile';

function Slip({ receipt }: { receipt: Receipt }) {
  const word = useTuitionWords();
  const f = useFormats();
  return (
    <Card>
      <Row spread wrap>
        <Text variant="figure">{f.won(receipt.amount)}</Text>
        <PaymentBadge payment={receipt} />
      </Row>
      <Divider />
      {receiptFacts(receipt, useLanguage()).map(fact => (
        <Detail key={fact.label} {...fact} />
      ))}
      {receipt.refunds.length > 0 && (
        <>
          <Divider />
          {receipt.refunds.map(
            ({ id, amount, reason, recordedBy, createdAt }) => (
              <Stack key={id} gap={2}>
                <Detail label={word('refund')} value={`−${f.won(amount)}`} />
                <Text variant="secondary">
                  {[f.fullDate(seoulDay(createdAt)), reason, recordedBy]
                    .filter(Boolean)
                    .join(' · ')}
                </Text>
              </Stack>
            ),
          )}
          <Divider />
          <Detail
            total
            label={word('net')}
            value={f.won(refundable(receipt))}
          />
        </>
      )}
    </Card>
  );
}

export function ReceiptScreen({ navigation, route }: ScreenProps<'Receipt'>) {
  const t = useText(tuitionText);
  const common = useText(commonText);
  const ledger = useText(ledgerText);
  const word = useTuitionWords();
  const f = useFormats();
  const { adminBranchId } = useAccount();
  const { paymentId, justPaid } = route.params;
  const read = useRead(tuitionApi.receipt, { id: paymentId });
  const share = useShareFile(tuitionApi.receiptPdf);

  return (
    <Screen
      title={word('receipt')}
      read={read}
      footer={
        read.data && (
          <Footer>
            <Row gap={10} align="stretch">
              <Button
                main={!justPaid}
                kind={justPaid ? 'secondary' : 'primary'}
                flex={justPaid ? undefined : 1}
                icon={Share}
                label={t('sharePdf')}
                busy={share.pending}
                onPress={() => share.run({ id: paymentId })}
              />
              {justPaid && (
                <Button
                  main
                  flex={1}
                  label={common('done')}
                  onPress={navigation.goBack}
                />
              )}
            </Row>
          </Footer>
        )
      }
    >
      <Loaded read={read} skeleton={[320]}>
        {receipt => (
          <>
            {justPaid && (
              <Outcome
                icon={Check}
                fill="green"
                title={t('paid')}
                hint={t('paidHint', {
                  child: receipt.childName,
                  month: f.month(receipt.month),
                })}
              />
            )}
            {receipt.surplus && refundable(receipt) > 0 && (
              <Callout tone="warning" text={t('surplusHint')} />
            )}
            <Slip receipt={receipt} />
            {adminBranchId === receipt.branchId && refundable(receipt) > 0 && (
              <Button
                kind="secondary"
                label={ledger('recordRefund')}
                onPress={() =>
                  navigation.navigate('Refund', {
                    paymentId,
                    names: namesOf(receipt, f.month(receipt.month)),
                    refundable: refundable(receipt),
                  })
                }
              />
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
