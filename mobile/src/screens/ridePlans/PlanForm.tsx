import { DIRECTIONS } from '@hoopbell/domain';
import { type ReactNode, useRef, useState } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { FieldError } from '../../components';
import { EditScreen } from '../../components/EditScreen';
import { useEditForm } from '../../hooks/useEditForm';
import { useText } from '../../i18n';
import { commonText } from '../../i18n/common';
import { useRideLines } from '../rides/useRideLines';
import type { PlanValues, PlanWithChoices } from './legDraft';
import { LegFields } from './LegFields';

interface Props<V extends PlanValues> {
  plan: PlanWithChoices;
  /** The weekday or date that the plan is for. */
  when: string;
  editor: ReturnType<typeof useEditForm<V, unknown>>;
  /** What saving with neither direction means, if it means anything. */
  onNeither?(): void;
  above?: ReactNode;
  children: ReactNode;
}

/** The form of a usual ride, and of one day's. */
export function PlanForm<V extends PlanValues>({
  plan,
  when,
  editor,
  onNeither,
  above,
  children,
}: Props<V>) {
  const common = useText(commonText);
  const lines = useRideLines();
  const { toClass, home } = useWatch({ control: editor.control });
  const neither = !toClass && !home;
  const [refused, setRefused] = useState(false);

  // A leg is an object, in which `useEditForm` cannot see a colleague's change.
  const begunOn = useRef(plan.revision);
  if (!editor.form.formState.isDirty) begunOn.current = plan.revision;
  const contested =
    begunOn.current !== plan.revision &&
    !editor.pending &&
    !editor.error?.inDoubt;

  const submit = neither
    ? (onNeither ?? (() => setRefused(true)))
    : editor.submit;

  return (
    <EditScreen
      title={plan.childName}
      subtitle={`${plan.title} · ${when} ${plan.startTime}–${plan.endTime}`}
      editor={{ ...editor, contested, submit }}
      stored={lines.plan(plan)}
      saveLabel={common('save')}
    >
      {above}
      <FormProvider {...editor.form}>
        {DIRECTIONS.map(direction => (
          <LegFields key={direction} direction={direction} plan={plan} />
        ))}
      </FormProvider>
      {refused && neither && <FieldError error="no_direction" />}
      {children}
    </EditScreen>
  );
}
