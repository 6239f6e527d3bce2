import {
  enrollmentApi,
  type SeatHolder,
  type UnpaidSeat,
} from '@hoopbell/domain';
import Armchair from 'lucide-react-native/icons/armchair';
import { useState } from 'react';
import { useRead } from '../../api/useRead';
import {
  Button,
  Callout,
  Checkbox,
  EmptyState,
  Footer,
  Loaded,
  Screen,
  Text,
} from '../../components';
import { useAdminBranchId } from '../../hooks/useAccount';
import { useText } from '../../i18n';
import { unpaidSeatsText } from '../../i18n/unpaidSeats';
import { ReleaseSeatsSheet } from './ReleaseSeatsSheet';
import { SeatHolderCard, seatName } from './SeatHolderCard';

export function UnpaidSeatsScreen() {
  const t = useText(unpaidSeatsText);
  const read = useRead(enrollmentApi.unpaidSeats, { id: useAdminBranchId() });
  const [tickedIds, setTickedIds] = useState<string[]>([]);
  const [releasing, setReleasing] = useState<SeatHolder[]>();
  const [kept, setKept] = useState<UnpaidSeat[]>([]);

  const holders = read.data?.items ?? [];
  const listed = holders.flatMap(holder => holder.seats);
  const isTicked = (seat: UnpaidSeat) => tickedIds.includes(seat.id);
  const count = listed.filter(isTicked).length;

  const tick = (seats: UnpaidSeat[]) => ({
    checked: seats.every(isTicked),
    onChange: (on: boolean) =>
      setTickedIds(
        listed
          .filter(seat => (seats.includes(seat) ? on : isTicked(seat)))
          .map(seat => seat.id),
      ),
  });

  const ask = () =>
    setReleasing(
      holders
        .map(holder => ({ ...holder, seats: holder.seats.filter(isTicked) }))
        .filter(holder => holder.seats.length > 0),
    );

  return (
    <Screen
      title={t('title')}
      read={read}
      footer={
        listed.length + kept.length > 0 && (
          <Footer>
            {kept.length > 0 && (
              <Callout
                tone="warning"
                text={t('kept', { seats: kept.map(seatName).join(', ') })}
              />
            )}
            <Button
              main
              kind="danger"
              disabled={count === 0}
              label={count > 0 ? t('release', { count }) : t('pick')}
              onPress={ask}
            />
          </Footer>
        )
      }
    >
      <Loaded read={read} skeleton={[44, 220, 220]}>
        {({ seatCount }) =>
          seatCount === 0 ? (
            <EmptyState
              icon={Armchair}
              title={t('none')}
              hint={t('noneHint')}
            />
          ) : (
            <>
              <Text color="muted">{t('intro')}</Text>
              {seatCount > listed.length && (
                <Callout
                  tone="info"
                  text={t('partial', {
                    shown: listed.length,
                    total: seatCount,
                  })}
                />
              )}
              <Checkbox label={t('all')} {...tick(listed)}>
                <Text
                  bold
                >{`${t('all')} · ${t('seats', { count: listed.length })}`}</Text>
              </Checkbox>
              {holders.map(holder => (
                <SeatHolderCard key={holder.id} holder={holder} tick={tick} />
              ))}
            </>
          )
        }
      </Loaded>
      {releasing && (
        <ReleaseSeatsSheet
          holders={releasing}
          onDone={left => {
            setKept(left);
            setTickedIds([]);
          }}
          onClose={() => setReleasing(undefined)}
        />
      )}
    </Screen>
  );
}
