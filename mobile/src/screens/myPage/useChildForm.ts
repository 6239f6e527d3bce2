import {
  type Child,
  type Endpoint,
  familiesApi,
  type Input,
  LAST_GRADE,
  type Misfit,
  misfitSchema,
} from '@hoopbell/domain';
import { useRef } from 'react';
import type * as z from 'zod';
import { useWriteForm } from '../../api/useWriteForm';
import { blankChild } from '../families/ChildFields';
import { asTyped, changesFrom } from '../families/fieldsAt';

type Values = Partial<
  Input<typeof familiesApi.editChild> & Input<typeof familiesApi.addChild>
>;
type Save = Endpoint<z.ZodType<unknown, Values>, z.ZodType<Child>>;

const valuesOf = (child: Child): Values => ({
  ...child,
  birthDate: asTyped(child.birthDate ?? ''),
  // Empty rather than left out, so that the form asks for it.
  gender: (child.gender ?? '') as Values['gender'],
  // With no grade chosen, a child who has finished school stays so.
  grade: child.grade > LAST_GRADE ? undefined : child.grade,
});

/** The form that adds a child, or edits `child`. */
export function useChildForm(
  child: Child | undefined,
  onSaved: (saved: Child) => void,
) {
  const accepted = useRef<Misfit[]>([]);
  const save: Save = child ? familiesApi.editChild : familiesApi.addChild;
  const { error, ...editor } = useWriteForm(
    save,
    child ? valuesOf(child) : blankChild,
    onSaved,
    {
      toInput: values =>
        child
          ? {
              ...changesFrom(valuesOf(child), values),
              id: child.id,
              acceptedMisfits: accepted.current,
            }
          : values,
    },
  );
  const misfits =
    error?.code === 'outside_class_rule'
      ? misfitSchema.array().safeParse(error.details).data
      : undefined;

  return {
    ...editor,
    error: misfits ? null : error,
    /** The classes whose rule the edit would break; it is saved only once they are accepted. */
    misfits,
    acceptMisfits() {
      accepted.current = misfits ?? [];
      void editor.submit();
    },
  };
}
