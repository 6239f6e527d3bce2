import {
  type MonthCharged,
  type SubscriptionEntry,
  totalOf,
} from '@hoopbell/domain';
import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import {
  Button,
  Card,
  Detail,
  Footer,
  Menu,
  MenuRow,
  Outcome,
  Screen,
  Text,
} from '../../components';
import { useFormats, useText } from '../../i18n';
import { autopayText } from '../../i18n/autopay';
import { commonText } from '../../i18n/common';
import { tuitionText, useTuitionWords } from '../../i18n/tuition';
import { namesOf } from './names';

/** Each month that was charged, leading to its receipt. */
export function MonthsCharged({ charged }: { charged: MonthCharged[] }) {
  const word = useTuitionWords();
  const f = useFormats();
  const navigation = useNavigation();
  return (
    <Menu>
      {charged.map(({ month, amount, paymentId }) => (
        <MenuRow
          key={paymentId}
          title={f.monthYear(month)}
          hint={word('receipt')}
          trailing={<Text bold>{f.won(amount)}</Text>}
          onPress={() => navigation.navigate('Receipt', { paymentId })}
        />
      ))}
    </Menu>
  );
}

interface Props {
  subscription: SubscriptionEntry;
  charged: MonthCharged[];
  onDone(): void;
}

/** In place of a receipt, when starting auto-pay has paid several months. */
export function AutopayStarted({ subscription, charged, onDone }: Props) {
  const t = useText(autopayText);
  const common = useText(commonText);
  const tuition = useText(tuitionText);
  const f = useFormats();
  return (
    <Screen
      title={t('autopay')}
      footer={
        <Footer>
          <Button main label={common('done')} onPress={onDone} />
        </Footer>
      }
    >
      <Outcome
        icon={Check}
        fill="green"
        title={tuition('paid')}
        hint={namesOf(subscription)}
      />
      <Card>
        <Detail total label={t('total')} value={f.won(totalOf(charged))} />
        <Detail
          label={t('nextCharge')}
          value={f.fullDate(subscription.nextChargeDate)}
        />
      </Card>
      <MonthsCharged charged={charged} />
    </Screen>
  );
}
