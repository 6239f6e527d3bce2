import { totalOf, tuitionApi } from '@hoopbell/domain';
import Check from 'lucide-react-native/icons/check';
import Share from 'lucide-react-native/icons/share';
import { useRead } from '../../api/useRead';
import {
  Button,
  Callout,
  Footer,
  Loaded,
  Menu,
  MenuRow,
  Outcome,
  Row,
  Screen,
  Section,
  Text,
} from '../../components';
import { useAccount, useMay } from '../../hooks/useAccount';
import { useShareFile } from '../../hooks/useShareFile';
import { useFormats, useLanguage, useText } from '../../i18n';
import { commonText } from '../../i18n/common';
import { ledgerText } from '../../i18n/ledger';
import { tuitionText, useTuitionWords } from '../../i18n/tuition';
import type { ScreenProps } from '../../navigation/routes';
import { CorrectionNote } from './DeskRecordLine';
import { namesOfPayment } from './names';
import { Slip } from './Slip';
import { UndoPayment } from './UndoSheets';

export function ReceiptScreen({ navigation, route }: ScreenProps<'Receipt'>) {
  const t = useText(tuitionText);
  const common = useText(commonText);
  const ledger = useText(ledgerText);
  const word = useTuitionWords();
  const f = useFormats();
  const language = useLanguage();
  const { adminBranchId } = useAccount();
  const { paymentId, justPaid } = route.params;
  const read = useRead(tuitionApi.receipt, { id: paymentId });
  const share = useShareFile(tuitionApi.receiptPdf);
  const atDesk =
    useMay('money.record') && adminBranchId === read.data?.branchId;
  const together = read.data?.together ?? [];
  const sum = { amount: f.won(totalOf(together)), count: together.length };

  return (
    <Screen
      title={word('receipt')}
      read={read}
      footer={
        read.data &&
        !read.data.undone && (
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
            {justPaid && !receipt.undone && (
              <Outcome
                icon={Check}
                fill="green"
                title={t('paid')}
                hint={
                  together.length > 0
                    ? t('paidAllHint', sum)
                    : t('paidHint', {
                        child: receipt.childName,
                        month: f.month(receipt.month),
                      })
                }
              />
            )}
            {receipt.refundOwed > 0 && (
              <Callout
                tone="warning"
                text={t(receipt.surplus ? 'surplusHint' : 'refundDueHint', {
                  amount: f.won(receipt.refundOwed),
                })}
              />
            )}
            {receipt.undone && <CorrectionNote correction={receipt.undone} />}
            <Slip receipt={receipt} atDesk={atDesk} />
            {together.length > 0 && (
              <Section title={t('together', sum)}>
                <Menu>
                  {together
                    .filter(part => part.id !== paymentId)
                    .map(part => (
                      <MenuRow
                        key={part.id}
                        title={part.childName}
                        hint={`${part.classTitle} · ${f.month(part.month)}`}
                        trailing={<Text bold>{f.won(part.amount)}</Text>}
                        onPress={() =>
                          navigation.push('Receipt', { paymentId: part.id })
                        }
                      />
                    ))}
                </Menu>
              </Section>
            )}
            {receipt.undone && !atDesk && (
              <Button
                label={t('viewInvoice')}
                onPress={() =>
                  navigation.navigate('Pay', { invoiceId: receipt.invoiceId })
                }
              />
            )}
            {atDesk && receipt.refundable > 0 && (
              <Button
                kind="secondary"
                label={ledger('recordRefund')}
                onPress={() =>
                  navigation.navigate('Refund', {
                    paymentId,
                    names: namesOfPayment(receipt, language),
                    refundable: receipt.refundable,
                    refundOwed:
                      receipt.refundOwed ||
                      Math.min(receipt.creditLeft, receipt.refundable),
                  })
                }
              />
            )}
            {atDesk && receipt.recordedBy && !receipt.undone && (
              <UndoPayment key={receipt.refunded} receipt={receipt} />
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
