import type { Endpoint } from '@hoopbell/domain';
import { useEffect, useRef, useState } from 'react';
import type { DefaultValues, FieldValues } from 'react-hook-form';
import type * as z from 'zod';
import { useWriteForm } from '../api/useWriteForm';
import { useToast } from '../components';
import { useLeaveGuard } from './useLeaveGuard';

const bothChanged = (
  was: FieldValues,
  theirs: FieldValues,
  mine: FieldValues,
) =>
  Object.keys(was).some(
    name =>
      new Set([was, theirs, mine].map(each => String(each[name]))).size === 3,
  );

/** A form that is a screen of its own: it asks before it is left, and closes once saved. */
export function useEditForm<V extends FieldValues, O>(
  endpoint: Endpoint<z.ZodType<unknown, V>, z.ZodType<O>>,
  stored: NoInfer<DefaultValues<V>>,
  acknowledgement: (output: O) => string,
  toInput?: (values: V) => V,
) {
  const toast = useToast();
  const [saved, setSaved] = useState(false);
  const editor = useWriteForm(
    endpoint,
    stored,
    (output): void => {
      setSaved(true);
      toast(acknowledgement(output));
      guard.leave();
    },
    { toInput },
  );
  const { reset, getValues, formState } = editor.form;
  const guard = useLeaveGuard(Object.keys(formState.dirtyFields).length > 0);

  // The form may open on a cached record. Saving that would undo a colleague's edit.
  const latest = JSON.stringify(stored);
  const seen = useRef(latest);
  const [contested, setContested] = useState(false);
  useEffect(() => {
    const [was, is] = [JSON.parse(seen.current), JSON.parse(latest)];
    seen.current = latest;
    if (bothChanged(was, is, getValues())) setContested(true);
    reset(is, { keepDirtyValues: true });
  }, [reset, getValues, latest]);

  return {
    ...editor,
    guard,
    /** A colleague has saved a field that the form goes on showing as typed. */
    contested: contested && !saved && !editor.pending && !editor.error?.inDoubt,
  };
}
