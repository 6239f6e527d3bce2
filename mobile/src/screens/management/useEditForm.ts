import type { Endpoint } from '@hoopbell/domain';
import { useEffect } from 'react';
import type { DefaultValues, FieldValues } from 'react-hook-form';
import type * as z from 'zod';
import { useWriteForm } from '../../api/useWriteForm';
import { useToast } from '../../components';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';

/** A form that is a screen of its own: it asks before it is left, and closes once saved. */
export function useEditForm<V extends FieldValues, O>(
  endpoint: Endpoint<z.ZodType<unknown, V>, z.ZodType<O>>,
  stored: NoInfer<DefaultValues<V>>,
  acknowledgement: (output: O) => string,
) {
  const toast = useToast();
  const editor = useWriteForm(endpoint, stored, (output): void => {
    toast(acknowledgement(output));
    guard.leave();
  });
  const { reset, formState } = editor.form;
  const guard = useLeaveGuard(Object.keys(formState.dirtyFields).length > 0);

  // The form may open on a cached record. Saving that would undo a colleague's edit.
  const latest = JSON.stringify(stored);
  useEffect(() => {
    reset(JSON.parse(latest), { keepDirtyValues: true });
  }, [reset, latest]);

  return { ...editor, guard };
}
