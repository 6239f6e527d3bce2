import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { useLanguage } from '../i18n';
import { type Color, colors, fonts } from '../theme';

interface Props extends TextProps {
  variant?: keyof typeof variants;
  color?: Color;
  bold?: boolean;
  center?: boolean;
}

export function Text({
  variant = 'body',
  color,
  bold = variant !== 'body' && variant !== 'secondary',
  center,
  style,
  ...rest
}: Props) {
  const fontFamily = fonts[useLanguage()][bold ? 'bold' : 'regular'];
  const shade = color ?? (variant === 'secondary' && !bold ? 'muted' : 'ink');
  return (
    <NativeText
      lineBreakStrategyIOS="hangul-word"
      style={[
        variants[variant],
        { fontFamily, color: colors[shade] },
        styles.text,
        center && styles.center,
        style,
      ]}
      {...rest}
    />
  );
}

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

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  center: { textAlign: 'center' },
});
