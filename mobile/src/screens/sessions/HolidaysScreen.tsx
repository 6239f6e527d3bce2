import {
  classesApi,
  dayRange,
  type Holiday,
  lastClosableDay,
} from '@hoopbell/domain';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { useState } from 'react';
import { useQuote } from '../../api/useQuote';
import { useRead } from '../../api/useRead';
import { useWrite } from '../../api/useWrite';
import {
  Button,
  Callout,
  EmptyState,
  Footer,
  Loaded,
  Menu,
  Row,
  Screen,
  Stack,
  Text,
  useToast,
} from '../../components';
import { useAdminBranchId } from '../../hooks/useAccount';
import { useToday } from '../../hooks/useNow';
import { useFormats, useText } from '../../i18n';
import { closuresText } from '../../i18n/closures';
import { holidaysText } from '../../i18n/holidays';
import { CreditChoice } from '../classes/CreditChoice';
import { CANCELLATION_TOPICS } from '../classes/ImpactList';
import { ImpactSheet } from '../classes/ImpactSheet';
import { HolidayRow } from './HolidayRow';

export function HolidaysScreen() {
  const t = useText(holidaysText);
  const closures = useText(closuresText);
  const f = useFormats();
  const toast = useToast();
  const today = useToday();
  const id = useAdminBranchId();
  const holidays = useRead(classesApi.holidays, { id });
  const [ticks, setTicks] = useState<Record<string, boolean>>({});
  const [credit, setCredit] = useState(false);
  // The sheet keeps the holidays that it opened on, though a colleague closes one.
  const [shown, setShown] = useState<Holiday[]>();

  const open = holidays.data?.items.filter(holiday => !holiday.closure) ?? [];
  const ticked = open.filter(holiday => ticks[holiday.firstDay]);
  const firstDays = shown?.map(holiday => holiday.firstDay) ?? [];
  const impact = useQuote(
    classesApi.holidayImpact,
    shown ? { id, firstDays: firstDays.join(), credit } : null,
  );
  const close = useWrite(classesApi.closeHolidays, {
    onSuccess() {
      toast(closures('closed'));
      setShown(undefined);
      setTicks({});
    },
  });
  const allTicked = ticked.length === open.length;

  return (
    <Screen
      title={t('title')}
      subtitle={
        holidays.data &&
        t('until', { date: f.fullDate(holidays.data.knownUntil) })
      }
      read={holidays}
      footer={
        open.length > 0 && (
          <Footer>
            <Button
              main
              icon={CalendarOff}
              label={
                ticked.length > 0
                  ? t('close', { count: ticked.length })
                  : t('pickFirst')
              }
              disabled={ticked.length === 0}
              onPress={() => {
                close.reset();
                setShown(ticked);
              }}
            />
          </Footer>
        )
      }
    >
      <Loaded read={holidays} skeleton={[44, 520]}>
        {({ items, knownUntil }) => {
          const unpublished = t('unpublished', {
            date: f.fullDate(knownUntil),
          });
          if (items.length === 0)
            return (
              <EmptyState
                icon={CalendarHeart}
                title={t('none')}
                hint={unpublished}
              />
            );
          return (
            <>
              <Row>
                <Stack grow>
                  <Text variant="secondary">{t('hint')}</Text>
                </Stack>
                {open.length > 1 && (
                  <Button
                    small
                    kind="secondary"
                    label={t(allTicked ? 'clear' : 'all')}
                    onPress={() =>
                      setTicks(
                        Object.fromEntries(
                          open.map(holiday => [holiday.firstDay, !allTicked]),
                        ),
                      )
                    }
                  />
                )}
              </Row>
              <Menu>
                {items.map(holiday => (
                  <HolidayRow
                    key={holiday.firstDay}
                    holiday={holiday}
                    ticked={ticked.includes(holiday)}
                    onTick={tick =>
                      setTicks({ ...ticks, [holiday.firstDay]: tick })
                    }
                  />
                ))}
              </Menu>
              {knownUntil < lastClosableDay(today) && (
                <Callout tone="neutral" text={unpublished} />
              )}
            </>
          );
        }}
      </Loaded>
      {shown && (
        <ImpactSheet
          read={impact}
          topics={CANCELLATION_TOPICS}
          title={closures('closeTitle')}
          message={shown
            .map(
              ({ name, firstDay, lastDay }) =>
                `${name} · ${dayRange(firstDay, lastDay, f)}`,
            )
            .join('\n')}
          confirmLabel={closures('confirmClose')}
          action={close}
          onConfirm={shownImpact =>
            close.run({ id, firstDays, credit, shownImpact })
          }
          onClose={() => setShown(undefined)}
        >
          <CreditChoice credit={credit} onChange={setCredit} />
          <Text color="muted">{closures('effect')}</Text>
        </ImpactSheet>
      )}
    </Screen>
  );
}
