import { isProblemCode, problemText } from '@hoopbell/domain';
import { useState } from 'react';
import type * as z from 'zod';
import { useLanguage } from '../../i18n';

/** The props of a text field that may be left empty, checked by the server's own rule as it is typed. */
export function useTypedNote(rule: z.ZodType) {
  const language = useLanguage();
  const [value, onChangeText] = useState('');
  const fault = rule.safeParse(value).error?.issues[0]?.message;
  return {
    value,
    onChangeText,
    error:
      fault && isProblemCode(fault) ? problemText(fault, language) : undefined,
  };
}

export type TypedNote = ReturnType<typeof useTypedNote>;
