import { Children, memo, type ReactNode } from 'react';
import {
  Platform,
  Text as NativeText,
  StyleSheet,
  type TextProps,
  type TextStyle,
} from 'react-native';
import { useLanguage } from '../i18n';
import { joinSyllables } from '../i18n/wholeWords';
import { type Color, colors, fonts } from '../theme';

interface Props extends TextProps {
  variant?: keyof typeof variants;
  color?: Color;
  bold?: boolean;
  center?: boolean;
}

function withJoiners(children: ReactNode): TextProps {
  const parts = Children.toArray(children);
  const joined = parts.map(part =>
    typeof part === 'string' ? joinSyllables(part) : part,
  );
  const plain = parts.every(part => typeof part !== 'object');
  const changed = joined.some((part, index) => part !== parts[index]);
  return {
    children: joined,
    // A screen reader is given the words as they were written.
    accessibilityLabel: plain && changed ? parts.join('') : undefined,
  };
}

/**
 * Keeps Korean words whole where iOS's own setting does not reach. Selectable text is
 * left alone, as joiners would be copied with it; the browser then breaks it as Android does.
 */
function wholeWords(children: ReactNode, selectable = false) {
  if (selectable || Platform.OS === 'ios') return { children };
  if (Platform.OS === 'android') return withJoiners(children);
  return { children, dataSet: { wholeWords: true } };
}

export const Text = memo(
  ({
    variant = 'body',
    color,
    bold = variant !== 'body' && variant !== 'secondary',
    center,
    style,
    children,
    ...rest
  }: Props) => {
    const face = faces[useLanguage()][bold ? 'bold' : 'regular'];
    const shade = color ?? (variant === 'secondary' && !bold ? 'muted' : 'ink');
    return (
      <NativeText
        lineBreakStrategyIOS="hangul-word"
        style={[
          variants[variant],
          face,
          shades[shade],
          styles.text,
          center && styles.center,
          style,
        ]}
        {...wholeWords(children, rest.selectable)}
        {...rest}
      />
    );
  },
);

const variants = StyleSheet.create({
  figure: { fontSize: 24, lineHeight: 31 },
  header: { fontSize: 20, lineHeight: 25 },
  title: { fontSize: 16, lineHeight: 21 },
  body: { fontSize: 15, lineHeight: 21 },
  secondary: { fontSize: 13, lineHeight: 18 },
  caption: { fontSize: 11, lineHeight: 15 },
  label: {
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 0.4,
    textTransform: 'uppercase',
  },
});

/** A browser draws a declared style much sooner than one that is made as the text is drawn. */
const stylesOf = (property: keyof TextStyle, values: Record<string, string>) =>
  StyleSheet.create<Record<string, TextStyle>>(
    Object.fromEntries(
      Object.entries(values).map(([name, value]) => [
        name,
        { [property]: value },
      ]),
    ),
  );

const shades = stylesOf('color', colors);
const faces = {
  en: stylesOf('fontFamily', fonts.en),
  ko: stylesOf('fontFamily', fonts.ko),
};

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  center: { textAlign: 'center' },
});
