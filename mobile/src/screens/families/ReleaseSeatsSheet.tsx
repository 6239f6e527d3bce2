import {
  enrollmentApi,
  type SeatHolder,
  type UnpaidSeat,
} from '@hoopbell/domain';
import { useWrite } from '../../api/useWrite';
import {
  Callout,
  Card,
  ConfirmSheet,
  Stack,
  Text,
  useToast,
} from '../../components';
import { useAdminBranchId } from '../../hooks/useAccount';
import { useFormats, useText } from '../../i18n';
import { unpaidSeatsText } from '../../i18n/unpaidSeats';
import { seatName } from './SeatHolderCard';

interface Props {
  /** Each with only its ticked seats, as they were when the sheet opened. */
  holders: SeatHolder[];
  onDone(kept: UnpaidSeat[]): void;
  onClose(): void;
}

export function ReleaseSeatsSheet({ holders, onDone, onClose }: Props) {
  const t = useText(unpaidSeatsText);
  const f = useFormats();
  const toast = useToast();
  const branchId = useAdminBranchId();
  const seats = holders.flatMap(holder => holder.seats);
  const release = useWrite(enrollmentApi.releaseSeats, {
    onSuccess({ released, kept }) {
      if (released.length > 0) toast(t('released', { count: released.length }));
      onDone(seats.filter(seat => kept.includes(seat.id)));
      onClose();
    },
  });
  const title = t('release', { count: seats.length });
  const reporting = new Set(
    seats.filter(seat => seat.reported).map(seat => seat.childName),
  );

  return (
    <ConfirmSheet
      title={title}
      message={t('effect')}
      confirmLabel={title}
      action={release}
      onConfirm={() =>
        release.run({
          id: branchId,
          seats: seats.map(({ id, reported, owed }) => ({
            id,
            reported,
            owed,
          })),
        })
      }
      onClose={onClose}
    >
      <Card>
        {holders.map(holder => {
          const owed = holder.seats.reduce((sum, seat) => sum + seat.owed, 0);
          return (
            <Stack key={holder.id} gap={0}>
              <Text bold>{holder.name}</Text>
              <Text variant="secondary">
                {holder.seats.map(seatName).join('\n')}
              </Text>
              {owed > 0 && (
                <Text variant="secondary" bold color="warning">
                  {t('staysOwed', { amount: f.won(owed) })}
                </Text>
              )}
            </Stack>
          );
        })}
      </Card>
      {reporting.size > 0 && (
        <Callout
          tone="warning"
          text={t('checkBank', { names: [...reporting].join(', ') })}
        />
      )}
    </ConfirmSheet>
  );
}
