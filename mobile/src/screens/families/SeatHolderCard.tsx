import { type SeatHolder, seoulDay, type UnpaidSeat } from '@hoopbell/domain';
import Ban from 'lucide-react-native/icons/ban';
import Phone from 'lucide-react-native/icons/phone';
import {
  Badge,
  Button,
  Card,
  Checkbox,
  Divider,
  Row,
  Stack,
  Text,
} from '../../components';
import { useDial } from '../../hooks/useDial';
import { useFormats, useText } from '../../i18n';
import { barsText } from '../../i18n/bars';
import { commonText } from '../../i18n/common';
import { unpaidSeatsText } from '../../i18n/unpaidSeats';
import { BarButton } from '../bars/BarButton';

interface Props {
  holder: SeatHolder;
  /** The state and handler of a box that stands for these seats. */
  tick(seats: UnpaidSeat[]): { checked: boolean; onChange(on: boolean): void };
}

export const seatName = ({ childName, classTitle }: UnpaidSeat) =>
  `${childName} · ${classTitle}`;

export function SeatHolderCard({ holder, tick }: Props) {
  const t = useText(unpaidSeatsText);
  const bars = useText(barsText);
  const common = useText(commonText);
  const f = useFormats();
  const dial = useDial();
  const { parentId, name, phone, barred, seats } = holder;
  const date = f.shortDate(seoulDay(holder.signedUpAt));
  return (
    <Card role="group" aria-label={name}>
      <Checkbox label={t('allOf', { name })} {...tick(seats)}>
        <Stack grow gap={2} align="flex-start">
          <Text variant="title">{name}</Text>
          <Text variant="secondary">
            {`${t('seats', { count: seats.length })} · ${bars('signedUp', { date })}`}
          </Text>
          {barred && <Badge fill="red" icon={Ban} label={bars('barred')} />}
        </Stack>
      </Checkbox>
      <Divider />
      {seats.map(seat => (
        <Checkbox key={seat.id} label={seatName(seat)} {...tick([seat])}>
          <Stack grow gap={0}>
            <Text>{seatName(seat)}</Text>
            {seat.reported ? (
              <Text variant="secondary" bold color="blue">
                {t('reported')}
              </Text>
            ) : (
              seat.seatHeldUntil && (
                <Text variant="secondary">
                  {t('heldUntil', { time: f.moment(seat.seatHeldUntil) })}
                </Text>
              )
            )}
          </Stack>
        </Checkbox>
      ))}
      <Row align="stretch">
        <Button
          small
          kind="secondary"
          flex={1}
          icon={Phone}
          label={t('call')}
          name={common('call', { name })}
          onPress={() => dial(phone)}
        />
        {parentId !== null && (
          <BarButton flex={1} person={{ id: parentId, name }} barred={barred} />
        )}
      </Row>
    </Card>
  );
}
