import { guardiansApi, type WeeklyClass } from '@hoopbell/domain';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useRead } from '../../api/useRead';
import {
  Card,
  ChildChips,
  EmptyState,
  Loaded,
  NoChildren,
  Row,
  Screen,
  Section,
  Stack,
  Text,
} from '../../components';
import { useChosenChild } from '../../hooks/useChosenChild';
import { useToday } from '../../hooks/useNow';
import { useFormats, useText } from '../../i18n';
import { commonText } from '../../i18n/common';
import { guardiansText } from '../../i18n/guardians';
import { space } from '../../theme';
import { WeeklySlot } from '../enrollment/WeeklySlot';

function WeeklyClassCard({ weekly }: { weekly: WeeklyClass }) {
  const t = useText(guardiansText);
  const f = useFormats();
  const today = useToday();
  const {
    title,
    weekday,
    startTime,
    durationMin,
    branchName,
    firstDay,
    lastDay,
  } = weekly;
  const term = [
    firstDay > today && t('starts', { date: f.date(firstDay) }),
    lastDay && t('ends', { date: f.date(lastDay) }),
  ].filter(Boolean);
  return (
    <Card>
      <Row gap={space.gap}>
        <WeeklySlot weekday={weekday} startTime={startTime} />
        <Stack grow gap={1}>
          <Text variant="title">{title}</Text>
          <Text variant="secondary">{`${f.timeSpan(startTime, durationMin)} · ${f.branch(branchName)}`}</Text>
          {term.length > 0 && (
            <Text variant="secondary" bold color="blue">
              {term.join(' · ')}
            </Text>
          )}
        </Stack>
      </Row>
    </Card>
  );
}

/** Stands in for the catalog, with its fees, for a child whom the account cannot enroll. */
export function ScheduleScreen() {
  const t = useText(guardiansText);
  const common = useText(commonText);
  const { children, child } = useChosenChild();
  const schedule = useRead(guardiansApi.schedule, {});
  const classes =
    schedule.data?.items.filter(each => each.childId === child?.id) ?? [];

  return (
    <Screen title={common('Classes')} read={schedule}>
      <Loaded read={children} skeleton={[44]}>
        {() => (child ? <ChildChips /> : <NoChildren />)}
      </Loaded>
      {child && (
        <Loaded read={schedule}>
          {() =>
            classes.length === 0 ? (
              <EmptyState
                icon={LayoutGrid}
                title={t('noClasses', { name: child.name })}
                hint={t('othersEnroll')}
              />
            ) : (
              <Section title={t('weekly')}>
                {classes.map(weekly => (
                  <WeeklyClassCard key={weekly.classId} weekly={weekly} />
                ))}
                <Text variant="secondary">{t('othersEnroll')}</Text>
              </Section>
            )
          }
        </Loaded>
      )}
    </Screen>
  );
}
