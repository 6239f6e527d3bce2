import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState } from 'react';
import { Button, Callout, ConfirmSheet, Row } from '../../components';
import { useText } from '../../i18n';
import { commonText } from '../../i18n/common';
import { runsText } from '../../i18n/runs';
import { useAppDispatch } from '../../store';
import {
  isUnsent,
  type OwnEvent,
  refusalsDiscarded,
  refusalsRetried,
} from '../../store/runLog';
import { useOwnLogs } from './useRun';

/** Events that the server would not take stay on the phone until someone decides otherwise. */
export function RefusedEvents({
  runId,
  own,
}: {
  runId: string;
  own: OwnEvent[];
}) {
  const t = useText(runsText);
  const common = useText(commonText);
  const dispatch = useAppDispatch();
  const [asking, setAsking] = useState(false);
  const reasons = own.flatMap(({ refusal }) => refusal ?? []);
  if (reasons.length === 0) return null;

  function discard() {
    setAsking(false);
    dispatch(refusalsDiscarded({ runId }));
  }

  return (
    <>
      <Callout
        tone="danger"
        text={t('refused', {
          count: reasons.length,
          reason: [...new Set(reasons)].join(' '),
        })}
      />
      <Row align="stretch">
        <Button
          small
          kind="secondary"
          flex={1}
          label={t('discard')}
          onPress={() => setAsking(true)}
        />
        <Button
          small
          flex={2}
          label={common('retry')}
          onPress={() => dispatch(refusalsRetried({ runId }))}
        />
      </Row>
      {asking && (
        <ConfirmSheet
          title={t('discard')}
          message={t('discardHint')}
          confirmLabel={t('discard')}
          onConfirm={discard}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

/** For the day's runs: all that this phone has yet to hand in, of whichever day or branch. */
export function UnsentEvents() {
  const t = useText(runsText);
  const logs = Object.entries(useOwnLogs());
  const count = logs.flatMap(([, log]) =>
    log.events.filter(own => isUnsent(own) && !own.refusal),
  ).length;
  return (
    <>
      {count > 0 && (
        <Callout
          tone="warning"
          icon={CloudOff}
          text={t('unsentKept', { count })}
        />
      )}
      {logs.map(([runId, log]) => (
        <RefusedEvents key={runId} runId={runId} own={log.events} />
      ))}
    </>
  );
}
