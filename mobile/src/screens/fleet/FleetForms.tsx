import {
  fleetApi,
  type Output,
  searchKey,
  type Stop,
  type Van,
} from '@hoopbell/domain';
import { type ReactNode, useState } from 'react';
import { useRead } from '../../api/useRead';
import { FormField, Loaded, Screen } from '../../components';
import { EditScreen } from '../../components/EditScreen';
import { useAdminBranchId } from '../../hooks/useAccount';
import { useEditForm } from '../../hooks/useEditForm';
import { useText } from '../../i18n';
import { commonText } from '../../i18n/common';
import { fleetText } from '../../i18n/fleet';
import type { ScreenProps } from '../../navigation/routes';
import { RetireButton } from './RetireButton';

type Fleet = Output<typeof fleetApi.fleet>;

interface NamedEditor {
  submit(): void;
  form: {
    getValues(): { name: string };
    setError(name: 'name', error: { message: string }): void;
  };
}

/** Two vans or stops of one name could not be told apart on a run. */
function useUniqueName<E extends NamedEditor>(
  editor: E,
  records: Stop[],
  ownId: string | undefined,
) {
  const t = useText(fleetText);
  // As they were on opening, since a save whose answer was lost adds its own name to the list.
  const [taken] = useState(
    records.filter(({ id }) => id !== ownId).map(({ name }) => searchKey(name)),
  );
  const { form } = editor;
  const submit = () =>
    taken.includes(searchKey(form.getValues().name))
      ? form.setError('name', { message: t('nameTaken') })
      : editor.submit();
  return { ...editor, submit };
}

function VanForm({ vans, vanId }: { vans: Van[]; vanId?: string }) {
  const t = useText(fleetText);
  const common = useText(commonText);
  const branchId = useAdminBranchId();
  const van = vans.find(({ id }) => id === vanId);

  const editor = useEditForm(
    van ? fleetApi.editVan : fleetApi.addVan,
    {
      id: van?.id ?? branchId,
      name: van?.name ?? '',
      seats: String(van?.seats ?? ''),
      plate: van?.plate ?? '',
    },
    ({ name }) => t('saved', { name }),
  );
  const { control } = editor;

  return (
    <EditScreen
      title={van?.name ?? t('addVan')}
      editor={useUniqueName(editor, vans, vanId)}
      stored={van && `${van.name} · ${t('seatCount', { count: van.seats })}`}
      saveLabel={common('save')}
    >
      <FormField
        control={control}
        name="name"
        label={t('name')}
        hint={t('vanNameHint')}
      />
      <FormField
        control={control}
        name="seats"
        label={t('seats')}
        hint={t('seatsHint')}
        inputMode="numeric"
      />
      <FormField control={control} name="plate" label={t('plate')} />
      {van && (
        <RetireButton
          record={van}
          endpoint={fleetApi.retireVan}
          onDone={editor.guard.leave}
        />
      )}
    </EditScreen>
  );
}

function StopForm({ stops, stopId }: { stops: Stop[]; stopId?: string }) {
  const t = useText(fleetText);
  const common = useText(commonText);
  const branchId = useAdminBranchId();
  const stop = stops.find(({ id }) => id === stopId);

  const editor = useEditForm(
    stop ? fleetApi.editStop : fleetApi.addStop,
    { id: stop?.id ?? branchId, name: stop?.name ?? '' },
    ({ name }) => t('saved', { name }),
  );
  const { control } = editor;

  return (
    <EditScreen
      title={stop?.name ?? t('addStop')}
      editor={useUniqueName(editor, stops, stopId)}
      stored={stop?.name}
      saveLabel={common('save')}
    >
      <FormField
        control={control}
        name="name"
        label={t('name')}
        hint={t('stopNameHint')}
      />
      {stop && (
        <RetireButton
          record={stop}
          endpoint={fleetApi.retireStop}
          onDone={editor.guard.leave}
        />
      )}
    </EditScreen>
  );
}

function WithFleet({ children }: { children(fleet: Fleet): ReactNode }) {
  const t = useText(fleetText);
  const fleet = useRead(fleetApi.fleet, { id: useAdminBranchId() });
  if (fleet.data) return children(fleet.data);
  return (
    <Screen title={t('fleet')} read={fleet}>
      <Loaded read={fleet}>{children}</Loaded>
    </Screen>
  );
}

export const VanScreen = ({ route }: ScreenProps<'Van'>) => (
  <WithFleet>
    {({ vans }) => <VanForm vans={vans} {...route.params} />}
  </WithFleet>
);

export const StopScreen = ({ route }: ScreenProps<'Stop'>) => (
  <WithFleet>
    {({ stops }) => <StopForm stops={stops} {...route.params} />}
  </WithFleet>
);
