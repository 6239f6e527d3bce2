import {
  type DayPlan,
  type Direction,
  runsApi,
  startOf,
} from '@hoopbell/domain';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useRead } from '../../api/useRead';
import { useWrite } from '../../api/useWrite';
import {
  Button,
  ErrorCallout,
  Loaded,
  Screen,
  Text,
  useToast,
} from '../../components';
import { useEditForm } from '../../hooks/useEditForm';
import { useNow } from '../../hooks/useNow';
import { useFormats, useText } from '../../i18n';
import { fleetText } from '../../i18n/fleet';
import { runsText } from '../../i18n/runs';
import type { ScreenProps } from '../../navigation/routes';
import { legAt, NO_LEGS, planValues } from './legDraft';
import { PlanForm } from './PlanForm';

function DayRideForm({
  sessionId,
  plan,
}: {
  sessionId: string;
  plan: DayPlan;
}) {
  const { childId, childName, date, revision } = plan;
  const t = useText(fleetText);
  const f = useFormats();
  const toast = useToast();
  const [begun] = useState(useNow() >= startOf(plan));
  const saved = t('rideSaved', { name: childName });
  const guess = (direction: Direction) =>
    legAt(plan, direction, plan.knownStopId);
  const unplaced = !plan.toClass &&
    !plan.home && {
      toClass: begun ? null : guess('to_class'),
      home: guess('home'),
    };
  const editor = useEditForm(
    runsApi.setDayPlan,
    { id: sessionId, childId, ...planValues(plan), ...unplaced },
    () => saved,
  );
  const restore = useWrite(runsApi.setDayPlan, {
    onSuccess() {
      toast(saved);
      editor.guard.leave();
    },
  });

  return (
    <PlanForm plan={plan} when={f.day(date)} editor={editor}>
      <Text variant="secondary">{t('dayEffect')}</Text>
      <ErrorCallout error={restore.error} />
      {plan.changed && (
        <Button
          kind="secondary"
          icon={Undo2}
          label={t('backToUsual')}
          busy={restore.pending}
          onPress={() =>
            restore.run({ id: sessionId, childId, revision, ...NO_LEGS })
          }
        />
      )}
    </PlanForm>
  );
}

export function DayRideScreen({ route }: ScreenProps<'DayRide'>) {
  const { sessionId, childId } = route.params;
  const t = useText(runsText);
  const plan = useRead(runsApi.dayPlan, { id: sessionId, childId });
  if (plan.data) return <DayRideForm sessionId={sessionId} plan={plan.data} />;
  return (
    <Screen title={t('changeDay')} read={plan}>
      <Loaded read={plan} skeleton={[300, 300]}>
        {() => null}
      </Loaded>
    </Screen>
  );
}
