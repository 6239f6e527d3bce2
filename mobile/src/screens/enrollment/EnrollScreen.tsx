import { enrollmentApi, seatHeldUntil } from '@hoopbell/domain';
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
} from '../../components';
import { useChosenChild } from '../../hooks/useChosenChild';
import { useNow } from '../../hooks/useNow';
import { useOnward } from '../../hooks/useOnward';
import { useFormats, useText } from '../../i18n';
import { enrollmentText } from '../../i18n/enrollment';
import type { ScreenProps } from '../../navigation/routes';
import { space } from '../../theme';
import { ClassSummary } from './ClassSummary';
import { useWhyNot } from './useWhyNot';

export function EnrollScreen({ navigation, route }: ScreenProps<'Enroll'>) {
  const t = useText(enrollmentText);
  const f = useFormats();
  const onward = useOnward();
  const heldUntil = seatHeldUntil(useNow());
  const { classId } = route.params;
  const { child } = useChosenChild();
  const whyNot = useWhyNot(child);
  const [startMonth, setStartMonth] = useState(route.params.startMonth);
  const read = useRead(enrollmentApi.offer, { id: classId });
  const enroll = useWrite(enrollmentApi.enroll, {
    onSuccess: ({ invoice }) =>
      onward(() => navigation.replace('Pay', { invoiceId: invoice.id })),
  });
  const barred = read.data && whyNot(read.data, startMonth);
  const start = read.data?.starts.find(each => each.month === startMonth);
  const named = { month: f.month(startMonth) };

  const footer = read.data && (
    <Footer>
      {barred ? (
        <Callout tone="warning" text={barred} />
      ) : (
        <ErrorCallout error={enroll.error} />
      )}
      <Detail
        total
        label={t('feeFor', named)}
        value={f.won(read.data.monthlyFee)}
      />
      <Button
        main
        label={t('enrollAndPay')}
        disabled={Boolean(barred)}
        busy={enroll.pending}
        onPress={() =>
          child && enroll.run({ childId: child.id, classId, startMonth })
        }
      />
    </Footer>
  );

  return (
    <Screen title={t('enroll')} read={read} footer={footer}>
      <Loaded read={read} skeleton={[92, 44, 72, 72, 72]}>
        {offer => (
          <>
            <Card>
              <ClassSummary offer={offer} />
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
                {offer.starts.map(({ month, sessionsLeft: count }, ahead) => (
                  <ChoiceCard
                    key={month}
                    title={f.monthYear(month)}
                    barred={whyNot(offer, month)}
                    selected={month === startMonth && !barred}
                    onPress={() => setStartMonth(month)}
                    trailing={
                      !whyNot(offer, month) && (
                        <Text variant="secondary">
                          {t(ahead ? 'sessions' : 'sessionsLeft', { count })}
                        </Text>
                      )
                    }
                  />
                ))}
              </Stack>
            </Section>
            {start?.sessionsLeft === 0 && (
              <Callout tone="warning" text={t('noSessionsLeft', named)} />
            )}
            {!barred && (
              <Callout
                tone="info"
                icon={Timer}
                text={t('held', { time: f.moment(heldUntil) })}
              />
            )}
            <Text variant="secondary">{t('billing')}</Text>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
