import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet } from 'react-native';
import { colors, size, type Tone, tones } from '../theme';
import { type Glyph, Icon } from './Icon';
import { Row } from './layout';
import { Text } from './Text';

const icons: Record<Tone, Glyph> = {
  success: CircleCheck,
  danger: CircleAlert,
  warning: TriangleAlert,
  info: Info,
  neutral: Info,
};

export function Callout({
  tone,
  text,
  icon = icons[tone],
}: {
  tone: Tone;
  text: string;
  icon?: Glyph;
}) {
  const { text: color, tint } = tones[tone];
  return (
    <Row
      role={tone === 'danger' ? 'alert' : undefined}
      align="flex-start"
      style={[
        styles.callout,
        { backgroundColor: tint, borderColor: colors[color] },
      ]}
    >
      <Icon glyph={icon} color={color} />
      <Text variant="secondary" bold color={color}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  callout: { borderWidth: size.border, padding: 10 },
});
