import {
  careApi,
  type CareNote,
  hasHealthNote,
  type Input,
} from '@hoopbell/domain';
import { useEffect } from 'react';
import { useWriteForm } from '../../api/useWriteForm';
import { useToast } from '../../components';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useText } from '../../i18n';
import { careText } from '../../i18n/care';

export type CareValues = Input<typeof careApi.save>;

const valuesOf = (note: CareNote): CareValues => ({
  id: note.childId,
  revision: note.revision,
  allergies: note.allergies,
  conditions: note.conditions,
  healthConsent: hasHealthNote(note),
  mustBeMet: note.mustBeMet,
  collectors: note.collectors.map(each => ({
    ...each,
    phone: each.phone ?? '',
  })),
});

export function useCareNoteForm(note: CareNote) {
  const t = useText(careText);
  const toast = useToast();
  const { error, ...editor } = useWriteForm(
    careApi.save,
    valuesOf(note),
    ({ childName: name }): void => {
      toast(t('saved', { name }));
      guard.leave();
    },
  );
  const { reset, getValues, setValue, formState } = editor.form;
  const { isDirty } = formState;
  const guard = useLeaveGuard(isDirty);

  // The form may open on a cached note. Until something is typed it follows the stored one.
  useEffect(() => {
    if (!isDirty && getValues('revision') !== note.revision)
      reset(valuesOf(note));
  }, [reset, getValues, isDirty, note]);

  const contested = error?.code === 'care_note_changed';
  return {
    ...editor,
    guard,
    error: contested ? null : error,
    /** Someone else has saved the note meanwhile, and it is replaced only on purpose. */
    contested,
    adopt() {
      reset(valuesOf(note));
      editor.dismissError();
    },
    replace() {
      setValue('revision', note.revision);
      void editor.submit();
    },
  };
}
