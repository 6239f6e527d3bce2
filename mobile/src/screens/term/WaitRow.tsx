import {
  type CatalogClass,
  type Child,
  type FamilyStanding,
  judgeWaiting,
  seatsIn,
  waitlistApi,
} from '@hoopbell/domain';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useWrite } from '../../api/useWrite';
import {
  Button,
  Card,
  ConfirmSheet,
  Detail,
  Icon,
  Row,
  Stack,
  useToast,
  Text,
} from '../../components';
import { useFamiliesFor } from '../../hooks/useFamilies';
import { useFormats, useText } from '../../i18n';
import { waitlistText } from '../../i18n/waitlist';
import { colors, cx, space, tones } from '../../theme';
import { LeaveLineSheet } from './OwnPlaces';

interface Props {
  academyClass: CatalogClass;
  child: Child;
  family: FamilyStanding;
  fromMonth: string;
}

/** The foot of a full class's card: the child's place in line, or the way to take one. */
export function WaitRow({ academyClass, child, family, fromMonth }: Props) {
  const t = useText(waitlistText);
  const f = useFormats();
  const toast = useToast();
  const mayWait = useFamiliesFor('waitlist.join').includes(child.familyId);
  const [joining, setJoining] = useState<string>();
  const [leaving, setLeaving] = useState<number>();
  const { id, title, waiting, monthlyFee } = academyClass;
  const { id: childId, name } = child;
  const join = useWrite(waitlistApi.join, {
    onSuccess({ position }) {
      toast(t('joined', { name, position }));
      setJoining(undefined);
    },
  });
  const position = academyClass.places.find(
    place => place.childId === childId,
  )?.position;
  const months = academyClass.startMonths.filter(month => month >= fromMonth);
  const { startMonth } = judgeWaiting(child, academyClass, months, family);
  const canJoin =
    mayWait &&
    startMonth !== undefined &&
    seatsIn(academyClass, startMonth) <= 0;

  return (
    <>
      {(position !== undefined || canJoin) && (
        <Row style={cx(styles, 'row', { inLine: position })}>
          <Icon glyph={Hourglass} color={position ? 'blue' : 'muted'} />
          <Stack grow>
            <Text variant="secondary" bold color={position ? 'blue' : 'muted'}>
              {position
                ? t('position', { position })
                : t(waiting > 0 ? 'waiting' : 'nobody', { count: waiting })}
            </Text>
          </Stack>
          <Button
            small
            kind="secondary"
            label={t(position ? 'leave' : 'join')}
            name={t(position ? 'leaveFor' : 'joinFor', { title })}
            onPress={() =>
              position ? setLeaving(position) : setJoining(startMonth)
            }
          />
        </Row>
      )}
      {joining !== undefined && (
        <ConfirmSheet
          kind="primary"
          title={t('joinFor', { title })}
          message={t('joinMessage', { name })}
          confirmLabel={t('join')}
          action={join}
          onConfirm={() => join.run({ id, childId, startMonth: joining })}
          onClose={() => setJoining(undefined)}
        >
          <Card>
            <Detail
              total
              label={t('place')}
              value={t('number', { position: position ?? waiting + 1 })}
            />
            <Detail label={t('earliest')} value={f.month(joining)} />
            <Detail label={t('fee')} value={f.won(monthlyFee)} />
          </Card>
        </ConfirmSheet>
      )}
      {leaving !== undefined && (
        <LeaveLineSheet
          place={{
            classId: id,
            classTitle: title,
            childId,
            childName: name,
            position: leaving,
          }}
          onClose={() => setLeaving(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: space.card,
    paddingVertical: space.chip,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
  inLine: { backgroundColor: tones.info.tint },
});
