import { ActivityIndicator, Pressable, StyleSheet } from 'react-native';
import {
  colors,
  cx,
  type Fill,
  hardShadow,
  outline,
  size,
  space,
  textOn,
  tones,
} from '../theme';
import { unlessStray } from './doubleTaps';
import { type Glyph, Icon } from './Icon';
import { memoControl } from './memoControl';
import { Text } from './Text';

const fills = {
  primary: 'blue',
  secondary: 'white',
  accent: 'orange',
  danger: 'red',
} satisfies Record<string, Fill>;

interface Props {
  label: string;
  onPress(): void;
  kind?: keyof typeof fills;
  icon?: Glyph;
  /** The screen's one main action, which casts the shadow. */
  main?: boolean;
  small?: boolean;
  /** Its share of a row. */
  flex?: number;
  busy?: boolean;
  disabled?: boolean;
  /** A fuller name for screen readers, where several buttons have the same label. */
  name?: string;
}

export const Button = memoControl(
  ({
    label,
    onPress,
    kind = 'primary',
    icon,
    main,
    small,
    flex,
    busy,
    disabled,
    name,
  }: Props) => {
    const color = disabled ? 'muted' : textOn(fills[kind]);
    const raised = main && !disabled;
    return (
      <Pressable
        role="button"
        aria-label={name ?? label}
        aria-busy={busy}
        disabled={disabled || busy}
        {...unlessStray(onPress)}
        style={({ pressed }) => [
          { flex, backgroundColor: colors[fills[kind]] },
          cx(styles, 'button', {
            small,
            shared: flex,
            disabled,
            raised: raised && !pressed,
            sunk: raised && pressed,
            dimmed: !raised && pressed,
          }),
        ]}
      >
        {busy ? (
          <ActivityIndicator aria-hidden size="small" color={colors[color]} />
        ) : (
          icon && <Icon glyph={icon} color={color} size={small ? 16 : 18} />
        )}
        <Text bold center variant={small ? 'secondary' : 'body'} color={color}>
          {label}
        </Text>
      </Pressable>
    );
  },
);

const styles = StyleSheet.create({
  button: {
    ...outline,
    minHeight: size.control,
    minWidth: 80,
    paddingHorizontal: 14,
    paddingVertical: 4,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.chip,
  },
  small: {
    minHeight: size.touch,
    paddingHorizontal: 10,
    paddingVertical: 2,
    gap: 6,
  },
  // The row gives the width, so padding would only break a word of large text.
  shared: { paddingHorizontal: 4 },
  raised: hardShadow,
  sunk: {
    transform: [{ translateX: size.shadow }, { translateY: size.shadow }],
  },
  dimmed: { opacity: 0.6 },
  disabled: { backgroundColor: tones.neutral.tint, borderColor: colors.muted },
});
