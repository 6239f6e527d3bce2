import { type Payment, refundable } from '@hoopbell/domain';
import { useNavigation } from '@react-navigation/native';
import Banknote from 'lucide-react-native/icons/banknote';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Landmark from 'lucide-react-native/icons/landmark';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Ticket from 'lucide-react-native/icons/ticket';
import {
  Badge,
  Card,
  Divider,
  Icon,
  IconBox,
  Row,
  Stack,
  Text,
} from '../../components';
import { useFormats, useLanguage, useText } from '../../i18n';
import { tuitionText, useTuitionWords } from '../../i18n/tuition';
import { space } from '../../theme';
import { namesOfPayment } from './names';

export const methodLooks = {
  card_once: { icon: CreditCard, fill: 'blue' },
  autopay: { icon: RefreshCw, fill: 'blue' },
  bank_transfer: { icon: Landmark, fill: 'yellow' },
  cash: { icon: Banknote, fill: 'yellow' },
  card_terminal: { icon: CreditCard, fill: 'yellow' },
  voucher: { icon: Ticket, fill: 'yellow' },
} as const;

export function PaymentBadge({ payment }: { payment: Payment }) {
  const t = useText(tuitionText);
  const word = useTuitionWords();
  if (payment.undone) return <Badge label={word('undone')} />;
  if (refundable(payment) === 0) return <Badge label={word('refunded')} />;
  if (payment.refundOwed > 0)
    return <Badge fill="orange" label={word('refundOwed')} />;
  if (payment.refunded > 0)
    return <Badge fill="yellow" label={t('partRefunded')} />;
  return <Badge fill="green" label={word('paid')} />;
}

/** `plain` is for someone who may not open its receipt. */
export function PaymentCard({
  payment,
  plain,
}: {
  payment: Payment;
  plain?: boolean;
}) {
  const word = useTuitionWords();
  const f = useFormats();
  const language = useLanguage();
  const navigation = useNavigation();
  return (
    <Card
      onPress={
        plain
          ? undefined
          : () => navigation.navigate('Receipt', { paymentId: payment.id })
      }
    >
      <Row gap={space.gap}>
        <IconBox
          {...methodLooks[payment.method]}
          {...(payment.undone && { fill: 'white' })}
          size={40}
        />
        <Stack grow gap={2}>
          <Row spread wrap gap={2}>
            <Text variant="header">{f.won(payment.amount)}</Text>
            <PaymentBadge payment={payment} />
          </Row>
          <Text variant="secondary">{namesOfPayment(payment, language)}</Text>
        </Stack>
      </Row>
      <Divider />
      <Row gap={4}>
        <Stack grow>
          <Text variant="secondary">
            {`${f.fullDate(payment.paidOn)} · ${word(payment.method)}`}
          </Text>
        </Stack>
        {!plain && (
          <>
            <Text variant="secondary" bold color="blue">
              {word('receipt')}
            </Text>
            <Icon glyph={ChevronRight} size={16} color="blue" />
          </>
        )}
      </Row>
    </Card>
  );
}
