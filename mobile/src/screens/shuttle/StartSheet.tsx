import { zodResolver } from '@hookform/resolvers/zod';
import { crewInput, issueCodes, standingEvents } from '@hoopbell/domain';
import { useForm } from 'react-hook-form';
import { Button, Link, Sheet } from '../../components';
import { useAccount } from '../../hooks/useAccount';
import { useText } from '../../i18n';
import { commonText } from '../../i18n/common';
import { runsText } from '../../i18n/runs';
import { useAppSelector } from '../../store';
import { isUnsent, type OwnLog } from '../../store/runLog';
import { NameField } from './NameField';
import type { RunSheetProps } from './runSheet';
import { undoing } from './useRun';

/** The crews of this phone's starts, which the server may not have heard of yet, the latest first. */
const ownCrews = (logs: OwnLog[]) =>
  logs
    .flatMap(({ run, events }) =>
      events
        .filter(isUnsent)
        .flatMap(({ event }) =>
          event.type === 'started' ? { ...event, vanId: run?.vanId } : [],
        ),
    )
    .sort((a, b) => b.at.localeCompare(a.at));

export function StartSheet({ run, day, conclude, onClose }: RunSheetProps) {
  const t = useText(runsText);
  const common = useText(commonText);
  const { name } = useAccount();
  const crews = [
    ...ownCrews(Object.values(useAppSelector(state => state.runLog))),
    ...(day?.crews ?? []),
  ];
  const last = crews.find(crew => crew.vanId === run.vanId);
  const starts = standingEvents(run.events).filter(
    ({ type }) => type === 'started',
  );
  const { control, handleSubmit } = useForm({
    defaultValues: {
      driver: run.driver ?? last?.driver ?? '',
      attendant: run.attendant ?? last?.attendant ?? name,
    },
    resolver: zodResolver(crewInput, issueCodes),
  });
  const submit = handleSubmit(crew => conclude([{ type: 'started', ...crew }]));

  return (
    <Sheet title={t('crew')} onClose={onClose}>
      <NameField
        control={control}
        name="driver"
        label={t('driver')}
        known={crews.map(crew => crew.driver)}
      />
      <NameField
        control={control}
        name="attendant"
        label={t('attendant')}
        known={[name, ...crews.map(crew => crew.attendant)]}
      />
      <Button
        main
        label={starts.length > 0 ? common('save') : t('startNow')}
        onPress={() => submit()}
      />
      {starts.length > 0 && run.status !== 'finished' && (
        <Link label={t('unstart')} onPress={() => conclude(undoing(starts))} />
      )}
    </Sheet>
  );
}
