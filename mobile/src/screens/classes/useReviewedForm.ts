import type { Endpoint, Impact } from '@hoopbell/domain';
import { useRef, useState } from 'react';
import type { DefaultValues, FieldValues, Path } from 'react-hook-form';
import type * as z from 'zod';
import { useRuntime } from '../../api/runtime';
import { useAction } from '../../api/useWrite';
import { useEditForm } from '../../hooks/useEditForm';

export interface Review<V> {
  values: V;
  impact: Impact;
}

interface Options<V, O> {
  acknowledgement(output: O): string;
  readImpact(values: V): Promise<Impact>;
  needsConfirming(review: Review<V>): boolean;
  toInput?(values: V): V;
}

/** An edit form that asks what saving would do, and then saves exactly what was reviewed. */
export function useReviewedForm<V extends FieldValues, O>(
  endpoint: Endpoint<z.ZodType<unknown, V>, z.ZodType<O>>,
  stored: NoInfer<DefaultValues<V>>,
  { toInput = values => values, ...options }: NoInfer<Options<V, O>>,
) {
  const { reread } = useRuntime();
  const [review, setReview] = useState<Review<V>>();
  const agreed = useRef<Review<V>>(undefined);
  const editor = useEditForm(
    endpoint,
    stored,
    options.acknowledgement,
    typed => ({
      ...toInput(agreed.current?.values ?? typed),
      shownImpact: agreed.current?.impact.digest,
    }),
  );
  const save = (reviewed: Review<V> | undefined) => {
    agreed.current = reviewed;
    setReview(undefined);
    return editor.submit();
  };

  const asking = useAction(options.readImpact, {
    onSuccess: (impact, values) =>
      options.needsConfirming({ values, impact })
        ? setReview({ values, impact })
        : save({ values, impact }),
    onError({ fields, status }) {
      for (const [path, message] of Object.entries(fields))
        editor.form.setError(
          path as Path<V>,
          { message },
          { shouldFocus: true },
        );
      if (status === 409) void reread();
    },
  });
  // A save in doubt may have been made, and asking again would be refused because of it.
  const isRetry = (values: V) =>
    editor.error?.inDoubt &&
    JSON.stringify(values) === JSON.stringify(agreed.current?.values);
  const besideField = Object.keys(asking.error?.fields ?? {}).length > 0;

  return {
    ...editor,
    submit: () =>
      editor.form.handleSubmit(values =>
        isRetry(values) ? editor.submit() : asking.run(values),
      )(),
    pending: asking.pending || editor.pending,
    error: besideField ? null : (asking.error ?? editor.error),
    /** What awaits confirming. */
    review,
    confirm: () => save(review),
    dismiss: () => setReview(undefined),
  };
}
