import type { fleetApi, Stop, Van } from '@hoopbell/domain';
import { useState } from 'react';
import { useWrite } from '../../api/useWrite';
import { Button, ConfirmSheet, ErrorCallout, useToast } from '../../components';
import { useText } from '../../i18n';
import { fleetText } from '../../i18n/fleet';

interface Props {
  record: Van | Stop;
  endpoint: typeof fleetApi.retireVan;
  onDone(): void;
}

/** Takes a van or a stop out of use, or puts it back. */
export function RetireButton({
  record: { id, name, retired },
  endpoint,
  onDone,
}: Props) {
  const t = useText(fleetText);
  const toast = useToast();
  const [asking, setAsking] = useState(false);
  const write = useWrite(endpoint, {
    onSuccess() {
      setAsking(false);
      toast(t('saved', { name }));
      onDone();
    },
  });

  return (
    <>
      {!asking && <ErrorCallout error={write.error} />}
      <Button
        kind="secondary"
        label={t(retired ? 'restore' : 'retire')}
        busy={write.pending && !asking}
        onPress={() =>
          retired ? write.run({ id, retired: false }) : setAsking(true)
        }
      />
      {asking && (
        <ConfirmSheet
          title={name}
          message={t('retireHint')}
          confirmLabel={t('retire')}
          action={write}
          onConfirm={() => write.run({ id, retired: true })}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
