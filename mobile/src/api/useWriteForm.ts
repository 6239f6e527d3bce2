import { zodResolver } from '@hookform/resolvers/zod';
import { type Endpoint, issueCodes } from '@hoopbell/domain';
import {
  type DefaultValues,
  type FieldValues,
  type Path,
  useForm,
} from 'react-hook-form';
import type * as z from 'zod';
import { useErrorsInView } from '../hooks/useErrorsInView';
import { useWrite } from './useWrite';

interface Options<V> {
  /** The request to send, where it is not simply the form's values. */
  toInput?(values: V): V;
}

/**
 * A form for an endpoint's input. It is checked by the endpoint's own schema, on
 * blur and on submit, and the server's field errors land beside their fields.
 */
export function useWriteForm<V extends FieldValues, O>(
  endpoint: Endpoint<z.ZodType<unknown, V>, z.ZodType<O>>,
  defaultValues: NoInfer<DefaultValues<V>>,
  onSuccess: (output: O, values: V) => unknown,
  { toInput = values => values }: Options<NoInfer<V>> = {},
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
  useErrorsInView(form.formState.submitCount, write.error);

  return {
    form,
    control: form.control,
    submit: () => form.handleSubmit(values => write.run(toInput(values)))(),
    pending: write.pending,
    dismissError: write.reset,
    /** The failure, unless a field shows it. */
    error: Object.keys(write.error?.fields ?? {}).some(isShown)
      ? null
      : write.error,
  };
}
