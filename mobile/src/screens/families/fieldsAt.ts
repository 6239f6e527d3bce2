import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

/** A group of fields that is a whole form on one screen, and part of a larger one on another. */
export interface FieldGroup<V extends FieldValues> {
  form: UseFormReturn<V>;
  /** The group's path in the form, with its dot. */
  prefix?: `${string}.`;
}

/** Binds a field of the group. The keyboard's return key moves on to `next`. */
export function fieldsAt<V extends FieldValues>({
  form,
  prefix,
}: FieldGroup<V>) {
  const path = (key: string) => `${prefix ?? ''}${key}` as Path<V>;
  return (key: string, next?: string) => ({
    control: form.control,
    name: path(key),
    ...(next && {
      enterKeyHint: 'next' as const,
      submitBehavior: 'submit' as const,
      onSubmitEditing: () => form.setFocus(path(next)),
    }),
  });
}

/** A stored day as a person writes it: 1985.03.12. */
export const asTyped = (day: string) => day.replace(/-/g, '.');

/** Only what was edited of a child, so that a save undoes nothing that another phone or 1 March has changed. */
export function changesFrom<V extends { grade?: number; schoolYear?: number }>(
  opened: V,
  values: V,
) {
  const changes = Object.fromEntries(
    Object.entries(values).filter(
      ([key, value]) => value !== opened[key as keyof V],
    ),
  ) as Partial<V>;
  const { grade, schoolYear } = values;
  return {
    ...changes,
    ...((changes.grade !== undefined || changes.schoolYear) && {
      grade,
      schoolYear,
    }),
  };
}
