import clsx, { type ClassValue } from 'clsx';

export const colors = {
  ink: '#0A0A0A',
  muted: '#4B5563',
  white: '#FFFFFF',
  blue: '#024BAB',
  // These four fills take ink text; white on them fails contrast.
  orange: '#FA731C',
  green: '#00C48C',
  red: '#EF4444',
  yellow: '#FFD60A',
  // Text colours that hold on white and on their own tint.
  success: '#047857',
  danger: '#B91C1C',
  warning: '#92400E',
  divider: 'rgba(10, 10, 10, 0.1)',
  scrim: 'rgba(10, 10, 10, 0.55)',
  clear: 'transparent',
};
export type Color = keyof typeof colors;

export const tones = {
  success: { text: 'success', tint: '#E7F9F1' },
  danger: { text: 'danger', tint: '#FDEBEB' },
  info: { text: 'blue', tint: '#E8F0FB' },
  neutral: { text: 'muted', tint: '#F3F4F6' },
  warning: { text: 'warning', tint: '#FEF3E2' },
} as const;
export type Tone = keyof typeof tones;

export type Fill = Extract<
  Color,
  'white' | 'ink' | 'blue' | 'orange' | 'green' | 'red' | 'yellow'
>;

export const textOn = (fill: Fill): Color =>
  fill === 'blue' || fill === 'ink' ? 'white' : 'ink';

export const fonts = {
  en: { regular: 'DMSans-Regular', bold: 'DMSans-Bold' },
  ko: { regular: 'Pretendard-Regular', bold: 'Pretendard-Bold' },
};

export const space = { gutter: 16, wideGutter: 24, card: 14, gap: 12, chip: 8 };
export const size = { border: 2, shadow: 4, control: 48, touch: 44 };
export const MOTION_MS = 180;

export const outline = { borderWidth: size.border, borderColor: colors.ink };
export const hardShadow = {
  boxShadow: `${size.shadow}px ${size.shadow}px 0 ${colors.ink}`,
};
/** In a wide window, screens and sheets stand in this. Its ink sides lie beyond a phone's edges. */
export const column = {
  width: '100%',
  maxWidth: 540,
  alignSelf: 'center',
  boxShadow: `${-size.border}px 0 0 ${colors.ink}, ${size.border}px 0 0 ${colors.ink}`,
} as const;
/** On a laptop, a screen that has no table keeps to this. */
export const measure = {
  width: '100%',
  maxWidth: 720,
  alignSelf: 'center',
} as const;

export const focusRing = {
  borderColor: colors.blue,
  boxShadow: `0 0 0 3px ${tones.info.tint}`,
};

/** The styles of a sheet whose conditions hold: `cx(styles, 'box', { selected })`. */
export const cx = <S extends object>(styles: S, ...names: ClassValue[]) =>
  clsx(names)
    .split(' ')
    .map(name => styles[name as keyof S]);
