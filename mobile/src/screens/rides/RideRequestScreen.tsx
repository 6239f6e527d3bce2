import {
  type Direction,
  DIRECTIONS,
  type Input,
  LEG_OF,
  type Output,
  ridesApi,
} from '@hoopbell/domain';
import Bus from 'lucide-react-native/icons/bus';
import {
  type Control,
  useController,
  useFormState,
  useWatch,
} from 'react-hook-form';
import { useRead } from '../../api/useRead';
import {
  Callout,
  EmptyState,
  FormField,
  Loaded,
  Screen,
} from '../../components';
import { EditScreen } from '../../components/EditScreen';
import { useEditForm } from '../../hooks/useEditForm';
import { useText } from '../../i18n';
import { ridesText } from '../../i18n/rides';
import type { ScreenProps } from '../../navigation/routes';
import { DirectionCard } from './DirectionCard';
import { StopField } from './StopField';

type Ride = Output<typeof ridesApi.ofFamily>['items'][number];

function WishFields({
  control,
  direction,
  ride,
}: {
  control: Control<Input<typeof ridesApi.ask>>;
  direction: Direction;
  ride: Ride;
}) {
  const t = useText(ridesText);
  const { value, onChange } = useController({
    control,
    name: LEG_OF[direction],
  }).field;
  const [toClass, home] = useWatch({ control, name: ['toClass', 'home'] });
  const error = useFormState({ control }).errors[LEG_OF[direction]]?.stopId
    ?.message;
  return (
    <DirectionCard
      direction={direction}
      plan={ride}
      checked={Boolean(value)}
      onChange={checked =>
        onChange(checked ? { stopId: (toClass ?? home)?.stopId ?? '' } : null)
      }
    >
      {value && (
        <StopField<string | null>
          stops={[...ride.stops, { id: null, name: t('elsewhere') }]}
          value={value.stopId}
          error={error}
          onChange={stopId => onChange({ stopId })}
        />
      )}
    </DirectionCard>
  );
}

function RequestForm({ ride }: { ride: Ride }) {
  const t = useText(ridesText);
  const { toClass, home } = ride.request ?? ride;
  const rides = Boolean(ride.toClass ?? ride.home);
  const editor = useEditForm(
    ridesApi.ask,
    {
      id: ride.enrollmentId,
      toClass: toClass && { stopId: toClass.stopId },
      home: home && { stopId: home.stopId },
      note: ride.request?.note ?? '',
    },
    () => t('sent'),
  );
  const { control } = editor;
  const ends =
    !useWatch({ control, name: ['toClass', 'home'] }).some(Boolean) && rides;

  return (
    <EditScreen
      title={t(rides ? 'askChange' : 'ask')}
      subtitle={`${ride.childName} · ${ride.title}`}
      editor={editor}
      saveLabel={t('send')}
    >
      {DIRECTIONS.map(direction => (
        <WishFields
          key={direction}
          control={control}
          direction={direction}
          ride={ride}
        />
      ))}
      {ends && <Callout tone="warning" text={t('endHint')} />}
      <FormField
        multiline
        control={control}
        name="note"
        label={t('note')}
        hint={t('noteHint')}
      />
      <Callout tone="info" text={t('askHint')} />
    </EditScreen>
  );
}

export function RideRequestScreen({ route }: ScreenProps<'RideRequest'>) {
  const t = useText(ridesText);
  const usual = useRead(ridesApi.ofFamily, {});
  const ride = usual.data?.items.find(
    each => each.mayAsk && each.enrollmentId === route.params.enrollmentId,
  );
  if (ride) return <RequestForm ride={ride} />;
  return (
    <Screen title={t('ask')} read={usual}>
      <Loaded read={usual}>
        {() => (
          <EmptyState
            icon={Bus}
            title={t('noClasses')}
            hint={t('noClassesHint')}
          />
        )}
      </Loaded>
    </Screen>
  );
}
