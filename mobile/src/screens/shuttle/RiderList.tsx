import {
  type attendanceApi,
  distinctName,
  isIdleRider,
  isRider,
  type Output,
  type RosterRow,
} from '@hoopbell/domain';
import Bus from 'lucide-react-native/icons/bus';
import Phone from 'lucide-react-native/icons/phone';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Badge,
  Button,
  EmptyState,
  IconButton,
  Menu,
  Row,
  Sheet,
  Stack,
  Text,
  Touch,
} from '../../components';
import { useDial } from '../../hooks/useDial';
import { useFormats, useText } from '../../i18n';
import { attendanceText } from '../../i18n/attendance';
import { commonText } from '../../i18n/common';
import { sessionsText } from '../../i18n/sessions';
import { space } from '../../theme';
import { statusLooks } from '../attendance/statusLooks';
import { CareFlags } from '../care/CareFlags';
import { CareNoteCard } from '../care/CareNoteCard';
import { CareNotes } from '../care/CareNotes';
import { useShareList } from './useShareList';

type Sessions = Output<typeof attendanceApi.shuttle>['items'];

export const splitRiders = ({ riders, ...session }: Sessions[number]) => {
  const named = riders.map(rider => ({ ...rider, name: distinctName(rider) }));
  return {
    ...session,
    riding: named.filter(isRider),
    idle: named.filter(isIdleRider),
  };
};

function ListedRider({ rider }: { rider: RosterRow }) {
  const { childId, name, school, grade, status, parentName, parentPhone } =
    rider;
  const attendance = useText(attendanceText);
  const common = useText(commonText);
  const f = useFormats();
  const dial = useDial();
  const [open, setOpen] = useState(false);
  return (
    <Row gap={space.gap} style={styles.row}>
      <Touch onPress={() => setOpen(true)} style={styles.name}>
        <Text bold>{name}</Text>
        <Text variant="secondary">
          {[school, f.grade(grade)].filter(Boolean).join(' · ')}
        </Text>
        <CareFlags childId={childId} />
      </Touch>
      {status && status !== 'present' && (
        <Badge fill={statusLooks[status].fill} label={attendance(status)} />
      )}
      {parentPhone ? (
        <IconButton
          icon={Phone}
          label={common('call', { name: parentName })}
          onPress={() => dial(parentPhone)}
        />
      ) : null}
      {open && (
        <Sheet title={name} onClose={() => setOpen(false)}>
          <CareNoteCard childId={childId} />
        </Sheet>
      )}
    </Row>
  );
}

const Riders = ({ riders }: { riders: RosterRow[] }) =>
  riders.length > 0 && (
    <Menu>
      {riders.map(rider => (
        <ListedRider key={rider.childId} rider={rider} />
      ))}
    </Menu>
  );

/** The day's riders at a branch with no van: by session, as they were ticked. */
export function RiderList({
  sessions,
  date,
}: {
  sessions: Sessions;
  date: string;
}) {
  const t = useText(sessionsText);
  if (sessions.length === 0)
    return (
      <EmptyState icon={Bus} title={t('noRiders')} hint={t('noRidersHint')} />
    );
  return (
    <CareNotes date={date}>
      <Stack gap={space.wideGutter}>
        {sessions
          .map(splitRiders)
          .map(({ id, startTime, title, riding, idle }) => (
            <Stack key={id} gap={space.chip}>
              <Row spread>
                <Text role="heading" variant="title">
                  {startTime} {title}
                </Text>
                <Badge
                  fill="orange"
                  icon={Bus}
                  label={t('riders', { count: riding.length })}
                />
              </Row>
              <Riders riders={riding} />
              {idle.length > 0 && (
                <Text variant="label" color="warning">
                  {t('notComing')}
                </Text>
              )}
              <Riders riders={idle} />
            </Stack>
          ))}
      </Stack>
    </CareNotes>
  );
}

export function ShareRiderList({
  sessions,
  date,
}: {
  sessions: Sessions;
  date: string;
}) {
  const t = useText(sessionsText);
  const share = useShareList(date);
  const blocks = sessions
    .map(splitRiders)
    .map(({ startTime, title, riding, idle }) => [
      `${startTime} ${title} (${t('riders', { count: riding.length })})`,
      ...riding.map(
        (rider, index) =>
          `${index + 1}. ${[rider.name, rider.school, rider.parentPhone].filter(Boolean).join(' · ')}`,
      ),
      ...(idle.length > 0
        ? [`${t('notComing')}: ${idle.map(rider => rider.name).join(', ')}`]
        : []),
    ]);
  return (
    <Button
      main
      icon={Share2}
      label={t('shareWithDriver')}
      onPress={() => share(blocks)}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.card, paddingVertical: 10 },
  name: { flex: 1 },
});
