import { useState } from 'react';
import {
  type Control,
  type FieldValues,
  type Path,
  type PathValue,
  useController,
} from 'react-hook-form';

/** Two fields of a form, picked by tapping the first of a row of cells and then the last. A `suggested` first gives way to the next tap. */
export function useRange<V extends FieldValues, N extends Path<V>>(
  control: Control<V>,
  firstName: N,
  lastName: N,
  { suggested = false } = {},
) {
  const from = useController({ control, name: firstName });
  const to = useController({ control, name: lastName });
  const [tapped, setTapped] = useState(false);
  const first = from.field.value;
  const last = to.field.value;
  return {
    first,
    last,
    error: (from.fieldState.error ?? to.fieldState.error)?.message,
    cell: (value: PathValue<V, N>) => ({
      chosen: first <= value && value <= last,
      onPress() {
        const extending =
          (tapped || !suggested) && first && first === last && first < value;
        from.field.onChange(extending ? first : value);
        to.field.onChange(value);
        setTapped(true);
      },
    }),
  };
}
