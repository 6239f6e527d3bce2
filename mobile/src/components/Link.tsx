import type { Color } from '../theme';
import { Text } from './Text';
import { Touch } from './Touch';

export function Link({
  label,
  onPress,
  color = 'blue',
}: {
  label: string;
  onPress(): void;
  color?: Color;
}) {
  return (
    <Touch onPress={() => onPress()}>
      <Text bold center color={color}>
        {label}
      </Text>
    </Touch>
  );
}
