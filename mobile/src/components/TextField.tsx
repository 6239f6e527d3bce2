import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type Ref, useDeferredValue, useState } from 'react';
import {
  Platform,
  StyleSheet,
  TextInput,
  type TextInputProps,
  View,
} from 'react-native';
import { useLanguage, useText } from '../i18n';
import { commonText } from '../i18n/common';
import { colors, cx, focusRing, fonts, outline, size, space } from '../theme';
import { FieldError } from './FieldError';
import { type Glyph, Icon } from './Icon';
import { IconButton } from './IconButton';
import { Stack } from './layout';
import { Text } from './Text';

/** No `maxLength`: cutting text as it is typed breaks the composition of Hangul. */
export interface TextFieldProps extends Omit<
  TextInputProps,
  'maxLength' | 'style'
> {
  label: string;
  hint?: string;
  error?: string;
  icon?: Glyph;
  /** A password, with a button to show it. */
  secret?: boolean;
  ref?: Ref<TextInput>;
}

/** A hidden password takes no Hangul, so a shown one must not take any either. */
function usePasswordInput(shown: boolean): TextInputProps {
  // On Android, turning `secureTextEntry` off clears the keyboard's type, so the type follows a render later.
  const revealed = useDeferredValue(shown) && shown;
  const androidKeyboard = revealed ? 'visible-password' : 'default';
  return {
    secureTextEntry: !shown,
    keyboardType: Platform.OS === 'android' ? androidKeyboard : 'ascii-capable',
    autoCapitalize: 'none',
    autoCorrect: false,
  };
}

export function TextField({
  label,
  hint,
  error,
  icon,
  secret,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps) {
  const t = useText(commonText);
  const fontFamily = fonts[useLanguage()].regular;
  const [focused, setFocused] = useState(false);
  const [shown, setShown] = useState(false);
  const password = usePasswordInput(shown);
  return (
    <Stack gap={6}>
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      <View
        style={cx(frames, 'frame', { focused, invalid: error, withIcon: icon })}
      >
        {icon && <Icon glyph={icon} color="muted" />}
        <TextInput
          aria-label={label}
          accessibilityHint={hint}
          placeholderTextColor={colors.muted}
          {...(secret && password)}
          {...input}
          onFocus={event => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            input.multiline && styles.multiline,
            { fontFamily },
          ]}
        />
        {secret && (
          <IconButton
            bare
            icon={shown ? EyeOff : Eye}
            label={t(shown ? 'hidePassword' : 'showPassword')}
            onPress={() => setShown(!shown)}
          />
        )}
      </View>
      <FieldError error={error} />
      {Boolean(hint) && !error && <Text variant="secondary">{hint}</Text>}
    </Stack>
  );
}

const frames = StyleSheet.create({
  frame: {
    ...outline,
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.white,
  },
  withIcon: { paddingLeft: space.gap },
  focused: focusRing,
  invalid: { borderColor: colors.danger },
});

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.touch,
    paddingHorizontal: space.gap,
    fontSize: 16,
    color: colors.ink,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 96, paddingVertical: 10, textAlignVertical: 'top' },
});
