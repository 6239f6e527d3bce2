import { CODE_LENGTH, codeDigits } from '@hoopbell/domain';
import { useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { Platform, StyleSheet, TextInput, View } from 'react-native';
import { colors, cx, focusRing, outline } from '../theme';
import { FieldError } from './FieldError';
import type { Bound } from './FormField';
import { Row, Stack } from './layout';
import { Text } from './Text';

/** A whole code that is pasted replaces what was there, as does anything added to a full one. */
function codeAfterEdit(code: string, text: string) {
  const added = text.startsWith(code)
    ? codeDigits(text.slice(code.length))
    : '';
  const startsAnew =
    added.length >= CODE_LENGTH || (added && code.length === CODE_LENGTH);
  return (startsAnew ? added : codeDigits(text)).slice(0, CODE_LENGTH);
}

/** Six boxes over one unseen input, so that paste and one-time-code autofill work. */
export function CodeField<V extends FieldValues>({
  control,
  name,
  label,
  onFilled,
}: Bound<V> & { label: string; onFilled(): void }) {
  const { field, fieldState } = useController({ control, name });
  const [focused, setFocused] = useState(false);
  const code: string = field.value;
  const cursor = Math.min(code.length, CODE_LENGTH - 1);

  function change(text: string) {
    const digits = codeAfterEdit(code, text);
    field.onChange(digits);
    if (digits.length === CODE_LENGTH) onFilled();
  }

  return (
    <Stack gap={6}>
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      <View>
        <Row aria-hidden>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={cx(boxes, 'box', {
                focused: focused && index === cursor,
                invalid: fieldState.error,
              })}
            >
              <Text variant="figure">{code[index]}</Text>
            </View>
          ))}
        </Row>
        <TextInput
          ref={field.ref}
          aria-label={label}
          value={code}
          onChangeText={change}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          autoFocus
          // `caretHidden` would also turn off Paste on Android.
          selectionColor={colors.clear}
          cursorColor={colors.clear}
          inputMode="numeric"
          autoComplete={Platform.OS === 'android' ? 'sms-otp' : 'one-time-code'}
          style={styles.input}
        />
      </View>
      <FieldError error={fieldState.error?.message} />
    </Stack>
  );
}

const boxes = StyleSheet.create({
  box: {
    ...outline,
    flex: 1,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
  },
  focused: focusRing,
  invalid: { borderColor: colors.danger },
});

const styles = StyleSheet.create({
  // iOS passes no touches to a view that is wholly transparent.
  input: {
    position: 'absolute',
    inset: 0,
    opacity: 0.02,
    color: colors.clear,
    fontSize: 16,
  },
});
