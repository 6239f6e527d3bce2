import {
  absenceApi,
  dayRange,
  monthOf,
  scheduleHorizon,
} from '@hoopbell/domain';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useRead } from '../../api/useRead';
import {
  Callout,
  Card,
  Cell,
  EmptyState,
  FieldError,
  FormFooter,
  LiveText,
  Loaded,
  Menu,
  MenuRow,
  MonthGrid,
  Row,
  Screen,
  Section,
  Stepper,
  Text,
} from '../../components';
import { useMay } from '../../hooks/useAccount';
import { useEditForm } from '../../hooks/useEditForm';
import { useToday } from '../../hooks/useNow';
import { useRange } from '../../hooks/useRange';
import { useFormats, useText } from '../../i18n';
import { absencesText } from '../../i18n/absences';
import type { ScreenProps } from '../../navigation/routes';
import { cx, tones } from '../../theme';
import { ReasonField } from './ReasonField';
import { ToldSessions } from './ToldSessions';

export function AwayScreen({ route }: ScreenProps<'Away'>) {
  const { childId: id, date: openedOn } = route.params;
  const asStaff = useMay('roster.take');
  const t = useText(absencesText);
  const f = useFormats();
  const today = useToday();
  const lastDay = scheduleHorizon(today);
  const [month, setMonth] = useState(
    monthOf(openedOn && openedOn > today ? openedOn : today),
  );
  const coming = useRead(absenceApi.comingSessions, { id });
  const sessions = coming.data?.items ?? [];
  const given = sessions.find(each => each.date === openedOn)?.date ?? '';
  const editor = useEditForm(
    absenceApi.tellDays,
    { id, firstDay: given, lastDay: given, reason: '' },
    () => t(asStaff ? 'saved' : 'told'),
  );
  const { first, last, error, cell } = useRange(
    editor.control,
    'firstDay',
    'lastDay',
    { suggested: true },
  );
  const missed = sessions.filter(({ date }) => first <= date && date <= last);

  function dayCell(day: string) {
    const classes = sessions.filter(session => session.date === day);
    const told = classes.some(session => session.absenceNotice);
    return (
      <Row style={cx(styles, { classDay: classes.length > 0, told })}>
        <Cell
          bare
          label={String(Number(day.slice(8)))}
          name={[f.day(day), ...classes.map(session => session.title)].join(
            ', ',
          )}
          disabled={day < today || day > lastDay}
          {...cell(day)}
        />
      </Row>
    );
  }

  return (
    <Screen
      title={t(asStaff ? 'notComing' : 'away')}
      subtitle={coming.data?.childName}
      read={coming}
      footer={
        sessions.length > 0 && (
          <FormFooter
            error={editor.error}
            label={t(
              missed.length === 0 ? 'pickFirst' : asStaff ? 'save' : 'tell',
            )}
            disabled={missed.length === 0}
            busy={editor.pending}
            onPress={editor.submit}
          />
        )
      }
    >
      <Loaded read={coming} skeleton={[42, 340]}>
        {({ childName }) =>
          sessions.length === 0 ? (
            <EmptyState
              icon={CalendarDays}
              title={t('noClasses')}
              hint={t('noClassesHint')}
            />
          ) : (
            <>
              <Card flush>
                <Stepper
                  bare
                  unit="month"
                  value={month}
                  last={monthOf(lastDay)}
                  onChange={setMonth}
                />
                <MonthGrid month={month}>{dayCell}</MonthGrid>
              </Card>
              <LiveText bold={Boolean(first)}>
                {first ? dayRange(first, last, f) : t('pickDays')}
              </LiveText>
              <FieldError error={error} />
              {missed.length > 0 && (
                <>
                  <ReasonField control={editor.control} name="reason" />
                  <Section title={t('misses', { count: missed.length })}>
                    <Menu>
                      {missed.map(({ sessionId, date, startTime, title }) => (
                        <MenuRow
                          key={sessionId}
                          icon={CalendarX}
                          fill="red"
                          title={`${f.day(date)} · ${startTime}`}
                          hint={title}
                        />
                      ))}
                    </Menu>
                  </Section>
                  {missed.some(session => session.makeup) && (
                    <Callout tone="warning" text={t('makeupAtStake')} />
                  )}
                  <Text variant="secondary">{t('effect')}</Text>
                </>
              )}
              <ToldSessions
                childId={id}
                name={childName}
                sessions={sessions.filter(session => session.absenceNotice)}
              />
            </>
          )
        }
      </Loaded>
      {editor.guard.sheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  classDay: { backgroundColor: tones.info.tint },
  told: { backgroundColor: tones.danger.tint },
});
