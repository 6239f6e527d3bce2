import { tuitionApi } from '@hoopbell/domain';
import Check from 'lucide-react-native/icons/check';
import { useRead } from '../../api/useRead';
import {
  Card,
  Detail,
  Divider,
  Loaded,
  Outcome,
  Screen,
} from '../../components';
import { useFormats, useText } from '../../i18n';
import { tuitionText } from '../../i18n/tuition';
import type { ScreenProps } from '../../navigation/routes';

export function ReceiptScreen({ route }: ScreenProps<'Receipt'>) {
  const t = useText(tuitionText);
  const f = useFormats();
  const read = useRead(tuitionApi.receipt, { id: route.params.paymentId });
  return (
    <Screen title={t('receipt')} read={read}>
      <Loaded read={read}>
        {receipt => (
          <>
            <Outcome
              icon={Check}
              fill="green"
              title={t('paid')}
              hint={f.moment(receipt.createdAt)}
            />
            <Card>
              <Detail label={t('number')} value={String(receipt.number)} />
              <Detail label={t('branch')} value={receipt.branchName} />
              <Detail label={t('child')} value={receipt.childName} />
              <Detail label={t('class')} value={receipt.classTitle} />
              <Detail label={t('month')} value={f.monthYear(receipt.month)} />
              <Divider />
              <Detail total label={t('amount')} value={f.won(receipt.amount)} />
            </Card>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
