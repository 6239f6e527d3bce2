import {
  attendanceApi,
  draftChanges,
  isIdleRider,
  type Output,
  type RosterRow,
  scheduleHorizon,
} from '@hoopbell/domain';
import Bus from 'lucide-react-native/icons/bus';
import Phone from 'lucide-react-native/icons/phone';
import Share2 from 'lucide-react-native/icons/share-2';
import { useRuntime } from '../../api/runtime';
import { useRead } from '../../api/useRead';
import {
  Badge,
  Button,
  Callout,
  EmptyState,
  Footer,
  IconButton,
  Loaded,
  Menu,
  MenuRow,
  Row,
  Screen,
  Stack,
  Stepper,
  Text,
  useToast,
} from '../../components';
import { useAdminBranchId } from '../../hooks/useAccount';
import { useDial } from '../../hooks/useDial';
import { useToday } from '../../hooks/useNow';
import { useFormats, useText } from '../../i18n';
import { adminText } from '../../i18n/admin';
import { attendanceText } from '../../i18n/attendance';
import { commonText } from '../../i18n/common';
import type { ScreenProps } from '../../navigation/routes';
import { useAppSelector } from '../../store';
import { space } from '../../theme';
import { statusLooks } from '../attendance/statusLooks';

const splitRiders = ({
  riders,
  ...session
}: Output<typeof attendanceApi.shuttle>['items'][number]) => ({
  ...session,
  riding: riders.filter(rider => !isIdleRider(rider)),
  idle: riders.filter(isIdleRider),
});

function Riders({ riders }: { riders: RosterRow[] }) {
  const attendance = useText(attendanceText);
  const common = useText(commonText);
  const f = useFormats();
  const dial = useDial();
  if (riders.length === 0) return null;
  return (
    <Menu>
      {riders.map(
        ({ childId, name, school, grade, status, parentName, parentPhone }) => (
          <MenuRow
            key={childId}
            title={name}
            hint={`${school} · ${f.grade(grade)}`}
            trailing={
              <>
                {status && status !== 'present' && (
                  <Badge
                    fill={statusLooks[status].fill}
                    label={attendance(status)}
                  />
                )}
                {parentPhone && (
                  <IconButton
                    icon={Phone}
                    label={common('call', { name: parentName })}
                    onPress={() => dial(parentPhone)}
                  />
                )}
              </>
            }
          />
        ),
      )}
    </Menu>
  );
}

export function ShuttleScreen({ navigation, route }: ScreenProps<'Shuttle'>) {
  const { date } = route.params;
  const t = useText(adminText);
  const common = useText(commonText);
  const f = useFormats();
  const toast = useToast();
  const today = useToday();
  const { sharing } = useRuntime().ports;
  const list = useRead(attendanceApi.shuttle, { id: useAdminBranchId(), date });
  const runs = list.data?.items.map(splitRiders) ?? [];
  const hasUnsavedTicks = useAppSelector(state =>
    Object.values(state.drafts.bySession)
      .flatMap(draftChanges)
      .some(change => change.shuttle),
  );

  function share() {
    const blocks = runs.map(({ startTime, title, riding, idle }) =>
      [
        `${startTime} ${title} (${t('riders', { count: riding.length })})`,
        ...riding.map(
          (rider, index) =>
            `${index + 1}. ${[rider.name, rider.school, rider.parentPhone].filter(Boolean).join(' · ')}`,
        ),
        ...(idle.length > 0
          ? [`${t('notComing')}: ${idle.map(rider => rider.name).join(', ')}`]
          : []),
      ].join('\n'),
    );
    sharing
      .shareText(
        [`${t('shuttleList')} · ${f.day(date)}`, ...blocks].join('\n\n'),
      )
      .catch(() => toast(common('cannotShare'), 'failure'));
  }

  return (
    <Screen
      title={t('shuttleList')}
      read={list}
      footer={
        runs.length > 0 && (
          <Footer>
            <Button
              main
              icon={Share2}
              label={t('shareWithDriver')}
              onPress={share}
            />
          </Footer>
        )
      }
    >
      <Stepper
        unit="day"
        value={date}
        last={scheduleHorizon(today)}
        onChange={next => navigation.setParams({ date: next })}
      />
      {hasUnsavedTicks && <Callout tone="warning" text={t('unsavedRiders')} />}
      <Loaded read={list} skeleton={[180, 120]}>
        {() =>
          runs.length === 0 && (
            <EmptyState
              icon={Bus}
              title={t('noRiders')}
              hint={t('noRidersHint')}
            />
          )
        }
      </Loaded>
      <Stack gap={space.wideGutter}>
        {runs.map(({ id, startTime, title, riding, idle }) => (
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
    </Screen>
  );
}
