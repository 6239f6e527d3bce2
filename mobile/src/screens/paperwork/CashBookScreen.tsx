import {
  academyApi,
  CASH_RECEIPT_FROM,
  monthOf,
  type Output,
  tuitionApi,
} from '@hoopbell/domain';
import BookOpen from 'lucide-react-native/icons/book-open';
import Download from 'lucide-react-native/icons/download';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useRead } from '../../api/useRead';
import {
  Button,
  Card,
  EmptyState,
  Footer,
  HeroCard,
  Loaded,
  Menu,
  MenuRow,
  Row,
  Screen,
  Stack,
  Stepper,
  Text,
} from '../../components';
import { useAdminBranchId, useMay } from '../../hooks/useAccount';
import { useToday } from '../../hooks/useNow';
import { useShareFile } from '../../hooks/useShareFile';
import { useFormats, useText } from '../../i18n';
import { paperworkText } from '../../i18n/paperwork';
import type { ScreenProps } from '../../navigation/routes';

type Day = Output<typeof tuitionApi.cashBook>['items'][number];

function Days({ days }: { days: Day[] }) {
  const t = useText(paperworkText);
  const f = useFormats();
  const sum = (figure: Exclude<keyof Day, 'day'>) =>
    days.reduce((total, day) => total + day[figure], 0);
  if (days.length === 0)
    return (
      <EmptyState
        icon={BookOpen}
        title={t('noMoney')}
        hint={t('noMoneyHint')}
      />
    );
  return (
    <>
      <HeroCard
        label={t('moneyIn')}
        title={f.won(sum('received'))}
        detail={t('wentOut', { amount: f.won(sum('returned')) })}
      />
      {sum('cashReceipts') > 0 && (
        <Text variant="secondary">
          {t('cashReceiptNote', { amount: f.won(CASH_RECEIPT_FROM) })}
        </Text>
      )}
      <Menu>
        {days.map(({ day, received, returned, movements, cashReceipts }) => (
          <MenuRow
            key={day}
            title={f.day(day)}
            hint={[
              t('movements', { count: movements }),
              cashReceipts > 0 && t('cashReceipts', { count: cashReceipts }),
            ]
              .filter(Boolean)
              .join(' · ')}
            trailing={
              <Stack gap={0} align="flex-end">
                {received > 0 && <Text bold>{f.won(received)}</Text>}
                {returned > 0 && (
                  <Text bold color="danger">{`−${f.won(returned)}`}</Text>
                )}
              </Stack>
            }
          />
        ))}
      </Menu>
    </>
  );
}

export function CashBookScreen({ navigation, route }: ScreenProps<'CashBook'>) {
  const t = useText(paperworkText);
  const f = useFormats();
  const id = useAdminBranchId();
  const thisMonth = monthOf(useToday());
  const month = route.params?.month ?? thisMonth;
  const year = month.slice(0, 4);
  const read = useRead(tuitionApi.cashBook, { id, month });
  const academy = useRead(academyApi.details, {}).data;
  const isOwner = useMay('academy.manage');
  const monthFile = useShareFile(tuitionApi.cashBookFile);
  const yearFile = useShareFile(tuitionApi.cashBookFile);

  return (
    <Screen
      title={t('cashBook')}
      read={read}
      footer={
        <Footer>
          <Row gap={10} align="stretch">
            <Button
              kind="secondary"
              flex={1}
              label={t('exportYear', { year })}
              busy={yearFile.pending}
              onPress={() => yearFile.run({ id, period: year })}
            />
            <Button
              main
              flex={2}
              icon={Download}
              label={t('exportMonth', { month: f.month(month) })}
              busy={monthFile.pending}
              onPress={() => monthFile.run({ id, period: month })}
            />
          </Row>
        </Footer>
      }
    >
      <Stepper
        unit="month"
        value={month}
        last={thisMonth}
        onChange={chosen => navigation.setParams({ month: chosen })}
      />
      <Loaded read={read} skeleton={[110, 240]}>
        {({ items }) => <Days days={items} />}
      </Loaded>
      {academy?.registrationNumber === null && (
        <Card flush tone="warning">
          <MenuRow
            icon={ReceiptText}
            fill="yellow"
            title={t('noBusiness')}
            hint={t('noBusinessHint')}
            onPress={
              isOwner ? () => navigation.navigate('LegalDetails') : undefined
            }
          />
        </Card>
      )}
    </Screen>
  );
}
