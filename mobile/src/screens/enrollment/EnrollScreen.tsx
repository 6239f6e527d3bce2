import {
  enrollmentApi,
  nearestStart,
  seatHeldUntil,
  seoulMonth,
} from '@hoopbell/domain';
import Timer from 'lucide-react-native/icons/timer';
import { useState } from 'react';
import { useRead } from '../../api/useRead';
import { useWrite } from '../../api/useWrite';
import {
  Button,
  Callout,
  Card,
  ChildChips,
  ChoiceCard,
  Detail,
  ErrorCallout,
  Footer,
  Loaded,
  Screen,
  Section,
  Stack,
  Text,
  useToast,
} from '../../components';
import { useChosenChild } from '../../hooks/useChosenChild';
import { useNow } from '../../hooks/useNow';
import { useOnward } from '../../hooks/useOnward';
import { useFormats, useText } from '../../i18n';
import { enrollmentText } from '../../i18n/enrollment';
import type { ScreenProps } from '../../navigation/routes';
import { space } from '../../theme';
import { ClassSummary } from './ClassSummary';
import { FirstMonthPrice } from './FirstMonthPrice';
import { useWhyNot } from './useWhyNot';

export function EnrollScreen({ navigation, route }: ScreenProps<'Enroll'>) {
  const t = useText(enrollmentText);
  const f = useFormats();
  const onward = useOnward();
  const toast = useToast();
  const now = useNow();
  const { classId } = route.params;
  const { child } = useChosenChild();
  const whyNot = useWhyNot(child);
  const [picked, setPicked] = useState(route.params.startMonth);
  const read = useRead(enrollmentApi.academyClass, { id: classId });
  const enroll = useWrite(enrollmentApi.enroll, {
    onSuccess({ enrollment, invoice }) {
      const paid = enrollment.status === 'active';
      if (paid) toast(t('enrolledPaid', { month: f.month(invoice.month) }));
      onward(() =>
        paid
          ? navigation.replace('Enrollments', { childId: enrollment.childId })
          : navigation.replace('Pay', { invoiceId: invoice.id }),
      );
    },
    // The month's last session may have ended while the screen was open.
    onError: error => error.fields.startMonth && read.refetch(),
  });

  // The screen may have been left open into a new month.
  const thisMonth = seoulMonth(now);
  const wanted = picked < thisMonth ? thisMonth : picked;
  const startMonth = read.data ? nearestStart(read.data, wanted) : wanted;
  const barred = read.data && whyNot(read.data, startMonth, read.data.family);
  const named = { month: f.month(startMonth) };

  const monthlyFee = read.data?.monthlyFee ?? 0;
  const price = read.data?.prices.find(
    each => each.childId === child?.id && each.month === startMonth,
  );
  const amount = price?.toPay ?? monthlyFee;

  const footer = read.data && (
    <Footer>
      {barred ? (
        <Callout tone="warning" text={barred} />
      ) : (
        <ErrorCallout error={enroll.error} />
      )}
      <Detail
        total
        label={t(amount === monthlyFee ? 'feeFor' : 'toPay', named)}
        value={f.won(amount)}
      />
      <Button
        main
        label={t(amount > 0 ? 'enrollAndPay' : 'enroll')}
        disabled={Boolean(barred)}
        busy={enroll.pending}
        onPress={() =>
          child &&
          enroll.run({
            childId: child.id,
            classId,
            startMonth,
            shown: { monthlyFee, amount },
          })
        }
      />
    </Footer>
  );

  return (
    <Screen title={t('enroll')} read={read} footer={footer}>
      <Loaded read={read} skeleton={[92, 44, 72, 72, 72]}>
        {academyClass => (
          <>
            <Card>
              <ClassSummary academyClass={academyClass} />
            </Card>
            <Section title={t('child')}>
              <ChildChips />
            </Section>
            <Section title={t('startMonth')}>
              <Stack
                gap={space.chip}
                role="radiogroup"
                aria-label={t('startMonth')}
              >
                {academyClass.starts
                  .filter(({ month }) => month >= thisMonth)
                  .map(({ month, sessionsLeft: count }) => (
                    <ChoiceCard
                      key={month}
                      title={f.monthYear(month)}
                      barred={whyNot(academyClass, month, academyClass.family)}
                      selected={month === startMonth && !barred}
                      onPress={() => setPicked(month)}
                      trailing={
                        !whyNot(academyClass, month, academyClass.family) && (
                          <Text variant="secondary">
                            {t(
                              month > thisMonth ? 'sessions' : 'sessionsLeft',
                              { count },
                            )}
                          </Text>
                        )
                      }
                    />
                  ))}
              </Stack>
            </Section>
            {!barred && price && <FirstMonthPrice {...price} />}
            {!barred && amount > 0 && (
              <Callout
                tone="info"
                icon={Timer}
                text={t('held', { time: f.moment(seatHeldUntil(now)) })}
              />
            )}
            <Text variant="secondary">
              {t(
                price?.lines.some(line => line.sessions)
                  ? 'billingProrated'
                  : 'billing',
              )}
            </Text>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
