import { enrollmentApi, startMonths } from '@hoopbell/domain';
import { useState } from 'react';
import { useRead } from '../../api/useRead';
import { useWrite } from '../../api/useWrite';
import {
  Button,
  Card,
  ChildChips,
  ChoiceCard,
  Detail,
  ErrorCallout,
  Footer,
  Loaded,
  Screen,
  Section,
} from '../../components';
import { useAccount } from '../../hooks/useAccount';
import { useChosenChild } from '../../hooks/useChosenChild';
import { useToday } from '../../hooks/useNow';
import { useFormats, useText } from '../../i18n';
import { enrollmentText } from '../../i18n/enrollment';
import type { ScreenProps } from '../../navigation/routes';
import { ClassSummary } from './ClassSummary';

export function EnrollScreen({
  navigation,
  route: { params },
}: ScreenProps<'Enroll'>) {
  const t = useText(enrollmentText);
  const f = useFormats();
  const today = useToday();
  const { child } = useChosenChild();
  const [startMonth, setStartMonth] = useState(params.startMonth);
  const classes = useRead(enrollmentApi.classes, {
    id: useAccount().currentBranchId,
  });
  const offer = classes.data?.items.find(each => each.id === params.classId);
  const enroll = useWrite(enrollmentApi.enroll, {
    onSuccess: ({ invoice }) =>
      navigation.replace('Pay', { invoiceId: invoice.id }),
  });
  return (
    <Screen
      title={t('enroll')}
      footer={
        offer &&
        child && (
          <Footer>
            <ErrorCallout error={enroll.error} />
            <Detail
              total
              label={t('monthlyFee')}
              value={f.won(offer.monthlyFee)}
            />
            <Button
              main
              label={t('enrollAndPay')}
              busy={enroll.pending}
              onPress={() =>
                enroll.run({ childId: child.id, classId: offer.id, startMonth })
              }
            />
          </Footer>
        )
      }
    >
      <Loaded read={classes}>
        {() =>
          offer && (
            <Card>
              <ClassSummary offer={offer} />
            </Card>
          )
        }
      </Loaded>
      <ChildChips />
      <Section title={t('startMonth')}>
        {startMonths(today).map(month => (
          <ChoiceCard
            key={month}
            title={f.monthYear(month)}
            selected={month === startMonth}
            onPress={() => setStartMonth(month)}
          />
        ))}
      </Section>
    </Screen>
  );
}
