import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { View } from 'react-native';
import { type Color, colors } from '../theme';

export type Glyph = LucideIcon;

interface Props {
  glyph: Glyph;
  size?: number;
  color?: Color;
}

export const Icon = memo(
  ({ glyph: Drawing, size = 18, color = 'ink' }: Props) => (
    <View aria-hidden>
      <Drawing size={size} color={colors[color]} strokeWidth={2.4} />
    </View>
  ),
);
