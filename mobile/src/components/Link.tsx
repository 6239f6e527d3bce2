import { Text } from './Text';
import { Touch } from './Touch';

export function Link({ label, onPress }: { label: string; onPress(): void }) {
  return (
    <Touch onPress={() => onPress()}>
      <Text bold center color="blue">
        {label}
      </Text>
    </Touch>
  );
}
