import type { attendanceApi, Output } from '@hoopbell/domain';
import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Users from 'lucide-react-native/icons/users';
import type { ComponentProps } from 'react';
import {
  Badge,
  Button,
  Callout,
  Menu,
  MenuRow,
  Outcome,
} from '../../components';
import { useText } from '../../i18n';
import { attendanceText } from '../../i18n/attendance';
import { commonText } from '../../i18n/common';
import { statusLooks } from './statusLooks';

type Answer = Output<typeof attendanceApi.checkIn>;

const looks = {
  checked_in: { icon: Check, fill: 'green' },
  already_checked_in: { icon: CheckCheck, fill: 'yellow' },
  choose_child: { icon: Users, fill: 'blue' },
} as const;

function ChildAtDoor({
  child: { childId, name, status, state, scanned },
  onCheckIn,
}: {
  child: Answer['children'][number];
  onCheckIn(childId: string): void;
}) {
  const t = useText(attendanceText);
  const mark = status ?? 'not_recorded';
  const { fill, icon } = statusLooks[mark];
  if (state === 'expected')
    return (
      <MenuRow
        title={name}
        hint={status ? t('markedAs', { mark: t(status) }) : undefined}
        trailing={
          <Button
            small
            label={t('checkIn')}
            name={t('checkInChild', { name })}
            onPress={() => onCheckIn(childId)}
          />
        }
      />
    );
  return (
    <MenuRow
      title={name}
      hint={state === 'present' ? undefined : t(state)}
      trailing={
        <Badge
          fill={fill}
          icon={icon}
          label={t(scanned && state === 'present' ? 'scanned' : mark)}
        />
      }
    />
  );
}

export function CheckInAnswer({
  answer: { result, childId, children, title, startTime },
  onCheckIn,
}: {
  answer: Answer;
  onCheckIn(childId: string): void;
}) {
  const t = useText(attendanceText);
  const common = useText(commonText);
  const navigation = useNavigation();
  const concerned = children.filter(
    child => !childId || child.childId === childId,
  );
  // A code that is used up does not mean that the child is marked present.
  const overruled =
    result === 'already_checked_in'
      ? concerned.filter(child => child.state !== 'present')
      : [];

  function headline(): Omit<ComponentProps<typeof Outcome>, 'hint'> {
    const [first] = overruled;
    const named = first
      ? overruled.filter(child => child.state === first.state)
      : concerned;
    const who = {
      name: named.map(child => child.name).join(', '),
      count: named.length,
    };
    if (!first) return { ...looks[result], title: t(result, who) };
    const { icon, fill } = statusLooks[first.status ?? 'not_recorded'];
    return {
      icon,
      fill,
      title: t(first.scanned ? 'coachChanged' : 'coachMarked', who),
    };
  }

  return (
    <>
      <Outcome {...headline()} hint={`${title} · ${startTime}`} />
      {(children.length > 1 || overruled.length > 0) && (
        <Menu>
          {children.map(child => (
            <ChildAtDoor
              key={child.childId}
              child={child}
              onCheckIn={onCheckIn}
            />
          ))}
        </Menu>
      )}
      {overruled.length > 0 && <Callout tone="info" text={t('askCoach')} />}
      {children.some(child => child.lateScanAt) && (
        <Callout tone="warning" text={t('scannedAfterEnd')} />
      )}
      <Button
        kind={result === 'choose_child' ? 'secondary' : 'primary'}
        label={common('done')}
        onPress={navigation.goBack}
      />
    </>
  );
}
