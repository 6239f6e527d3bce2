import { type OwnPlace, waitlistApi } from '@hoopbell/domain';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useState } from 'react';
import { useRead } from '../../api/useRead';
import { useWrite } from '../../api/useWrite';
import {
  Badge,
  Button,
  Callout,
  Card,
  ConfirmSheet,
  Row,
  Stack,
  useToast,
  Text,
} from '../../components';
import { useFormats, useText } from '../../i18n';
import { waitlistText } from '../../i18n/waitlist';

/** The lines that the family's children stand in, or one child's; nothing if there are none. */
export function OwnPlaces({ childId }: { childId: string | null }) {
  const t = useText(waitlistText);
  const f = useFormats();
  const [leaving, setLeaving] = useState<OwnPlace>();
  const places = useRead(waitlistApi.own, {}).data?.items ?? [];
  return (
    <>
      {places
        .filter(place => !childId || place.childId === childId)
        .map(place => (
          <Card
            key={place.classId + place.childId}
            tone="info"
            role="group"
            aria-label={`${place.childName}, ${place.classTitle}`}
          >
            <Stack gap={2}>
              <Row spread wrap>
                <Text variant="label" color="muted">
                  {place.childName}
                </Text>
                <Badge
                  fill="blue"
                  icon={Hourglass}
                  label={t('position', { position: place.position })}
                />
              </Row>
              <Text variant="title">{place.classTitle}</Text>
              <Text variant="secondary">{`${f.longWeekday(place.weekday)} ${place.startTime} · ${place.branchName}`}</Text>
            </Stack>
            {place.obstacle !== null && (
              <Callout
                tone="warning"
                text={t('passedOver', { reason: place.obstacle })}
              />
            )}
            <Button
              small
              kind="secondary"
              label={t('leave')}
              onPress={() => setLeaving(place)}
            />
          </Card>
        ))}
      {leaving && (
        <LeaveLineSheet place={leaving} onClose={() => setLeaving(undefined)} />
      )}
    </>
  );
}

interface SheetProps {
  place: Pick<
    OwnPlace,
    'classId' | 'classTitle' | 'childId' | 'childName' | 'position'
  >;
  onClose(): void;
}

export function LeaveLineSheet({ place, onClose }: SheetProps) {
  const t = useText(waitlistText);
  const toast = useToast();
  const {
    classId: id,
    classTitle: title,
    childId,
    childName: name,
    position,
  } = place;
  const leave = useWrite(waitlistApi.leave, {
    onSuccess() {
      toast(t('leftDone', { name }));
      onClose();
    },
  });
  return (
    <ConfirmSheet
      title={t('leaveFor', { title })}
      message={t('leaveMessage', { name, position })}
      confirmLabel={t('leave')}
      action={leave}
      onConfirm={() => leave.run({ id, childId })}
      onClose={onClose}
    />
  );
}
