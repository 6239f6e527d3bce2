import { seoulTime } from '@hoopbell/domain';
import Bus from 'lucide-react-native/icons/bus';
import Check from 'lucide-react-native/icons/check';
import Handshake from 'lucide-react-native/icons/handshake';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import Phone from 'lucide-react-native/icons/phone';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  type Glyph,
  Icon,
  IconButton,
  Row,
  Text,
  Touch,
} from '../../components';
import { TapShield } from '../../components/TapShield';
import { useDial } from '../../hooks/useDial';
import { useText } from '../../i18n';
import { commonText } from '../../i18n/common';
import { runsText } from '../../i18n/runs';
import { colors, type Fill, outline, textOn } from '../../theme';
import { useCareNote } from '../care/CareNotes';
import type { RiderRowProps } from './RiderRow';

interface StepProps {
  icon: Glyph;
  label: string;
  name: string;
  fill?: Fill;
  onPress(): void;
}

const StepButton = ({
  icon,
  label,
  name,
  fill = 'white',
  onPress,
}: StepProps) => (
  <Touch
    aria-label={name}
    onPress={onPress}
    style={[styles.step, { backgroundColor: colors[fill] }]}
  >
    <Icon glyph={icon} size={16} color={textOn(fill)} />
    <Text variant="secondary" bold color={textOn(fill)}>
      {label}
    </Text>
  </Touch>
);

/** One tap, unless the child must be met or the phone cannot tell. */
function GetOffButton({
  childId,
  name,
  notMetAt,
  record,
  onOpen,
}: RiderRowProps) {
  const t = useText(runsText);
  const note = useCareNote(childId);
  const label = t(notMetAt ? 'handOver' : 'got_off');
  return (
    <StepButton
      icon={notMetAt ? Handshake : LogOut}
      fill={notMetAt ? 'yellow' : 'white'}
      label={label}
      name={t('forRider', { name, what: label })}
      onPress={() =>
        !note || note.mustBeMet || notMetAt
          ? onOpen({ kind: 'handOver', childId })
          : record([{ type: 'got_off', childId }])
      }
    />
  );
}

export function RiderButtons(rider: RiderRowProps) {
  const t = useText(runsText);
  const common = useText(commonText);
  const dial = useDial();
  const {
    childId,
    name,
    state,
    at,
    direction,
    parentName,
    parentPhone,
    record,
    onOpen,
  } = rider;
  const [firstAt] = useState(at);
  const named = (what: string) => t('forRider', { name, what });

  if (state === 'waiting' || state === 'not_riding')
    return (
      <Row>
        <IconButton
          icon={UserX}
          label={named(t(`noShow_${direction}`))}
          onPress={() => {
            record([{ type: 'no_show', childId }]);
            onOpen({ kind: 'call', childId });
          }}
        />
        <StepButton
          icon={LogIn}
          label={t('boarded')}
          name={named(t('boarded'))}
          onPress={() => record([{ type: 'boarded', childId }])}
        />
      </Row>
    );

  if (state === 'aboard' && direction === 'home')
    return (
      <Row>
        {parentPhone ? (
          <IconButton
            icon={Phone}
            label={common('call', { name: parentName })}
            onPress={() => dial(parentPhone)}
          />
        ) : null}
        <GetOffButton {...rider} />
        {/* "Got off" appears where "Boarded" has just been tapped. */}
        {at !== firstAt && <TapShield />}
      </Row>
    );

  const [icon, fill, what] = (
    {
      aboard: [Bus, 'orange', 'aboard'],
      got_off: [Check, 'green', 'got_off'],
      returned: [Undo2, 'yellow', 'returned'],
      no_show: [UserX, 'red', `noShow_${direction}`],
    } as const
  )[state];
  const time = at ? seoulTime(at) : '';
  return (
    <StepButton
      icon={icon}
      fill={fill}
      label={time}
      name={named(`${t(what)} ${time}`)}
      onPress={() => onOpen({ kind: 'rider', childId })}
    />
  );
}

const styles = StyleSheet.create({
  step: {
    ...outline,
    minWidth: 100,
    paddingHorizontal: 6,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
});
