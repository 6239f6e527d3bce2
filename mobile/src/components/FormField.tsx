import {
  type Control,
  type FieldValues,
  type Path,
  useController,
} from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

export interface Bound<V extends FieldValues> {
  control: Control<V>;
  name: Path<V>;
}

/** A text field of a form. Leaving it empty is no error until the form is submitted. */
export function FormField<V extends FieldValues>({
  control,
  name,
  ...rest
}: Bound<V> & TextFieldProps) {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      ref={field.ref}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onBlur={() => field.value && field.onBlur()}
      error={fieldState.error?.message}
      {...rest}
    />
  );
}
