import { zodResolver } from '@hookform/resolvers/zod';
import { type Endpoint, issueCodes } from '@hoopbell/domain';
import {
  type DefaultValues,
  type FieldValues,
  type Path,
  useForm,
} from 'react-hook-form';
import type * as z from 'zod';
import { useWrite } from './useWrite';

/**
 * A form for an endpoint's input. It is checked by the endpoint's own schema, on
 * blur and on submit, and the server's field errors land beside their fields.
 */
export function useWriteForm<V extends FieldValues, O>(
  endpoint: Endpoint<z.ZodType<unknown, V>, z.ZodType<O>>,
  defaultValues: NoInfer<DefaultValues<V>>,
  onSuccess: (output: O, values: V) => unknown,
) {
  const form = useForm<V>({
    defaultValues,
    mode: 'onTouched',
    resolver: zodResolver(endpoint.input, issueCodes, { raw: true }),
  });
  const isShown = (path: string): path is Path<V> =>
    form.getValues(path as Path<V>) !== undefined;

  const write = useWrite(endpoint, {
    onSuccess,
    onError({ fields }) {
      for (const [path, message] of Object.entries(fields)) {
        if (isShown(path))
          form.setError(path, { message }, { shouldFocus: true });
      }
    },
  });

  return {
    form,
    control: form.control,
    submit: () => form.handleSubmit(write.run)(),
    pending: write.pending,
    /** The failure, unless a field shows it. */
    error: Object.keys(write.error?.fields ?? {}).some(isShown)
      ? null
      : write.error,
  };
}
