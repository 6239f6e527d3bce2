import {
  DIRECTIONS,
  isAskedAbout,
  LEG_OF,
  type Output,
  ridesApi,
} from '@hoopbell/domain';
import { useState } from 'react';
import { ApiError } from '../../api/ApiError';
import { useRead } from '../../api/useRead';
import { useWrite } from '../../api/useWrite';
import {
  Button,
  Callout,
  Card,
  ConfirmSheet,
  Loaded,
  Row,
  Screen,
  Stack,
  Text,
  useToast,
} from '../../components';
import { useEditForm } from '../../hooks/useEditForm';
import { useFormats, useText } from '../../i18n';
import { fleetText } from '../../i18n/fleet';
import type { ScreenProps } from '../../navigation/routes';
import { useRideLines } from '../rides/useRideLines';
import { ReasonSheet } from '../tuition/ReasonSheet';
import { legAt, NO_LEGS, planValues } from './legDraft';
import { PlanForm } from './PlanForm';

type Plan = Output<typeof ridesApi.usual>;

/** The legs that a family asks for. One whose stop stays the same keeps its van and time. */
function legsAsked(plan: Plan, request: NonNullable<Plan['request']>) {
  const [toClass = null, home = null] = DIRECTIONS.map(direction => {
    const wish = request[LEG_OF[direction]];
    const now = planValues(plan)[LEG_OF[direction]];
    return (
      wish &&
      (now?.stopId === wish.stopId ? now : legAt(plan, direction, wish.stopId))
    );
  });
  return { toClass, home };
}

function UsualRideForm({ plan }: { plan: Plan }) {
  const { enrollmentId: id, childName: name, title, revision } = plan;
  const t = useText(fleetText);
  const f = useFormats();
  const toast = useToast();
  const lines = useRideLines();
  const [asking, setAsking] = useState<{
    to: 'end' | 'decline';
    revision: string;
  }>();
  const request = isAskedAbout(plan) ? plan.request : null;
  const rides = Boolean(plan.toClass ?? plan.home);
  const editor = useEditForm(
    ridesApi.setUsual,
    {
      id,
      ...planValues(plan),
      ...(request && !rides && legsAsked(plan, request)),
    },
    () => t('rideSaved', { name }),
  );

  const close = () => setAsking(undefined);
  const answering = (done: string) => ({
    onSuccess() {
      close();
      toast(done);
      editor.guard.leave();
    },
    // The sheet was about a ride or request that is no more, so the screen shows the new one.
    onError(error: ApiError) {
      if (error.code !== 'ride_changed') return;
      close();
      toast(error.message, 'failure');
    },
  });
  const writes = {
    end: useWrite(ridesApi.setUsual, answering(t('ended', { name }))),
    decline: useWrite(ridesApi.decline, answering(t('declined'))),
  };

  function ask(to: keyof typeof writes) {
    writes[to].reset();
    setAsking({ to, revision });
  }

  function fillIn(asked: NonNullable<Plan['request']>) {
    const legs = legsAsked(plan, asked);
    for (const leg of Object.values(LEG_OF))
      editor.form.setValue(leg, legs[leg], { shouldDirty: true });
  }

  const above = (
    <>
      {plan.needsReview && (
        <Callout tone="warning" text={t('checkTimesHint')} />
      )}
      {request && (
        <Card tone="info">
          <Stack gap={2}>
            <Text variant="label" color="blue">
              {t('familyAsks')}
            </Text>
            <Text bold>{lines.request(request)}</Text>
            {request.note !== '' && <Text>{request.note}</Text>}
          </Stack>
          <Row align="stretch">
            <Button
              small
              kind="secondary"
              flex={1}
              label={t('decline')}
              onPress={() => ask('decline')}
            />
            {rides && (
              <Button
                small
                flex={2}
                label={t('useRequest')}
                onPress={() => fillIn(request)}
              />
            )}
          </Row>
        </Card>
      )}
    </>
  );

  return (
    <PlanForm
      plan={plan}
      when={f.weekday(plan.weekday)}
      editor={editor}
      above={above}
      onNeither={rides ? () => ask('end') : undefined}
    >
      <Text variant="secondary">{t('usualEffect')}</Text>
      {rides && (
        <Button kind="secondary" label={t('end')} onPress={() => ask('end')} />
      )}
      {asking?.to === 'end' && (
        <ConfirmSheet
          title={t('end')}
          message={t('endMessage', { name, title })}
          confirmLabel={t('end')}
          action={writes.end}
          onConfirm={() =>
            writes.end.run({ id, revision: asking.revision, ...NO_LEGS })
          }
          onClose={close}
        />
      )}
      {asking?.to === 'decline' && (
        <ReasonSheet
          title={t('declineTitle')}
          message={t('declineMessage', { name })}
          hint={t('declineHint')}
          confirmLabel={t('decline')}
          action={writes.decline}
          onConfirm={reason =>
            writes.decline.run({ id, reason, revision: asking.revision })
          }
          onClose={close}
        />
      )}
    </PlanForm>
  );
}

export function UsualRideScreen({ route }: ScreenProps<'UsualRide'>) {
  const t = useText(fleetText);
  const plan = useRead(ridesApi.usual, { id: route.params.enrollmentId });
  if (plan.data)
    return <UsualRideForm key={plan.data.enrollmentId} plan={plan.data} />;
  return (
    <Screen title={t('usualRide')} read={plan}>
      <Loaded read={plan} skeleton={[300, 300]}>
        {() => null}
      </Loaded>
    </Screen>
  );
}
