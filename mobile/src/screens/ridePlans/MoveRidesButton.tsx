import {
  distinctChildName,
  movedLegs,
  ridesApi,
  type UsualRide,
} from '@hoopbell/domain';
import { useState } from 'react';
import { Button, ConfirmSheet, Stack, Text } from '../../components';
import { useSheetWrite } from '../../hooks/useSheetWrite';
import { useShown } from '../../hooks/useShown';
import { useText } from '../../i18n';
import { fleetText } from '../../i18n/fleet';
import { useRideLines } from '../rides/useRideLines';

interface Props {
  classId: string;
  classLabel: string;
  rides: UsualRide[];
}

function MoveRidesSheet({
  classId,
  classLabel,
  rides,
  onClose,
}: Props & { onClose(): void }) {
  const t = useText(fleetText);
  const lines = useRideLines();
  const move = useSheetWrite(ridesApi.moveWithClass, t('ridesMoved'), onClose);
  const shown = useShown(rides, move.error);
  return (
    <ConfirmSheet
      kind="primary"
      title={t('moveRidesTitle')}
      message={t('moveRidesMessage')}
      confirmLabel={t('moveAndTell')}
      action={move}
      onConfirm={() =>
        move.run({ id: classId, revisions: shown.map(ride => ride.revision) })
      }
      onClose={onClose}
    >
      <Text variant="title">{classLabel}</Text>
      {shown.map(ride => (
        <Stack key={ride.enrollmentId} accessible gap={0}>
          <Text bold>{distinctChildName(ride)}</Text>
          <Text variant="secondary">
            {lines.plan({ ...ride, ...movedLegs(ride) })}
          </Text>
        </Stack>
      ))}
    </ConfirmSheet>
  );
}

/** Gives all the rides of a class that has moved their new times at once. */
export function MoveRidesButton(props: Props) {
  const t = useText(fleetText);
  const [asking, setAsking] = useState(false);
  const label = t('moveRides', { count: props.rides.length });
  return (
    <>
      <Button
        small
        label={label}
        name={`${label}: ${props.classLabel}`}
        onPress={() => setAsking(true)}
      />
      {asking && <MoveRidesSheet {...props} onClose={() => setAsking(false)} />}
    </>
  );
}
