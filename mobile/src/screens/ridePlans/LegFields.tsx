import {
  type Direction,
  fleetApi,
  LEG_OF,
  loadWith,
  readTime,
} from '@hoopbell/domain';
import Plus from 'lucide-react-native/icons/plus';
import { useController, useFormContext } from 'react-hook-form';
import { useWrite } from '../../api/useWrite';
import {
  Button,
  Callout,
  Chips,
  ErrorCallout,
  FieldError,
  Stack,
  Text,
  TextField,
} from '../../components';
import { useMay } from '../../hooks/useAccount';
import { useText } from '../../i18n';
import { fleetText } from '../../i18n/fleet';
import { runsText } from '../../i18n/runs';
import { timetableText } from '../../i18n/timetable';
import { DirectionCard } from '../rides/DirectionCard';
import { StopField } from '../rides/StopField';
import {
  legAt,
  type PlanValues,
  planValues,
  type PlanWithChoices,
} from './legDraft';

function AddStop({
  branchId,
  name,
  onAdded,
}: {
  branchId: string;
  name: string;
  onAdded(id: string): void;
}) {
  const t = useText(fleetText);
  const add = useWrite(fleetApi.addStop, {
    onSuccess: stop => onAdded(stop.id),
  });
  if (!useMay('shuttle.plan')) return null;
  return (
    <>
      {add.error?.fields.name ? (
        <FieldError error={add.error.fields.name} />
      ) : (
        <ErrorCallout error={add.error} />
      )}
      <Button
        kind="secondary"
        icon={Plus}
        label={t('addNamedStop', { name })}
        busy={add.pending}
        onPress={() => add.run({ id: branchId, name })}
      />
    </>
  );
}

/** One direction of a plan: its stop, time and van, with how full that van would be. */
export function LegFields({
  direction,
  plan,
}: {
  direction: Direction;
  plan: PlanWithChoices;
}) {
  const t = useText(fleetText);
  const runs = useText(runsText);
  const timetable = useText(timetableText);
  const name = LEG_OF[direction];
  const { control, getValues } = useFormContext<PlanValues>();
  const {
    field: { value: leg, onChange },
    formState,
  } = useController({ control, name });
  const errors = formState.errors[name];
  const load = loadWith(plan, direction, leg?.vanId);

  function toggle(checked: boolean) {
    const other = getValues('toClass') ?? getValues('home');
    onChange(
      checked
        ? (planValues(plan)[name] ??
            legAt(plan, direction, other?.stopId, other?.vanId))
        : null,
    );
  }

  function moveTo(stopId: string) {
    const guess = legAt(plan, direction, stopId, leg?.vanId);
    onChange({ ...guess, time: guess.time || leg?.time });
  }

  const adding = (stop: string, choose: (id: string) => void) => (
    <AddStop branchId={plan.branchId} name={stop} onAdded={choose} />
  );

  return (
    <DirectionCard
      direction={direction}
      plan={plan}
      checked={Boolean(leg)}
      onChange={toggle}
    >
      {leg && (
        <>
          <StopField
            stops={plan.stops}
            value={leg.stopId}
            error={errors?.stopId?.message}
            onChange={moveTo}
            adding={adding}
          />
          <TextField
            label={t(`time_${direction}`)}
            value={leg.time}
            // The hint shows how the time was understood.
            hint={
              readTime(leg.time) === leg.time
                ? undefined
                : (readTime(leg.time) ?? timetable('timeHint'))
            }
            error={errors?.time?.message}
            inputMode="numeric"
            onChangeText={time => onChange({ ...leg, time })}
          />
          <Stack gap={6}>
            <Text variant="label" aria-hidden>
              {t('van')}
            </Text>
            <Chips
              label={t('van')}
              options={plan.vans.map(van => ({
                value: van.id,
                label: van.name,
              }))}
              value={leg.vanId}
              onChange={vanId => onChange({ ...leg, vanId })}
            />
            <FieldError error={errors?.vanId?.message} />
            {load &&
              (load.riders > load.seats ? (
                <Callout
                  tone="danger"
                  text={runs('overSeats', { ...load, van: load.vanName })}
                />
              ) : (
                <Text variant="secondary">{t('load', load)}</Text>
              ))}
          </Stack>
        </>
      )}
    </DirectionCard>
  );
}
