import type { MakeupSession } from '@hoopbell/domain';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Repeat from 'lucide-react-native/icons/repeat';
import { IconBox, Row, Stack, Text } from '../../components';
import { useFormats, useText } from '../../i18n';
import { makeupsText } from '../../i18n/makeups';
import { space } from '../../theme';

const looks = {
  missed: { icon: CalendarX, fill: 'red' },
  makeup: { icon: Repeat, fill: 'blue' },
} as const;

interface Props {
  kind: keyof typeof looks;
  session: MakeupSession;
  seatsLeft?: number;
}

/** One end of a makeup: the class that was missed, or the one that makes up for it. */
export function SessionLine({ kind, session, seatsLeft }: Props) {
  const t = useText(makeupsText);
  const f = useFormats();
  return (
    <Row accessible gap={space.gap}>
      <IconBox {...looks[kind]} />
      <Stack grow gap={0}>
        <Text bold>
          {f.day(session.date)} · {session.startTime}
        </Text>
        <Text variant="secondary">
          {t(kind)} · {session.title}
          {seatsLeft !== undefined &&
            ` · ${t('seatsLeft', { count: seatsLeft })}`}
        </Text>
      </Stack>
    </Row>
  );
}
