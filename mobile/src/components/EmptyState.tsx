import { StyleSheet } from 'react-native';
import { space, type Tone } from '../theme';
import { Backboard } from './art/Backboard';
import { Button } from './Button';
import type { Glyph } from './Icon';
import { Stack } from './layout';
import { Text } from './Text';

interface Props {
  icon: Glyph;
  title: string;
  /** What to do next. */
  hint: string;
  tone?: Tone;
  action?: { label: string; onPress(): void };
}

export function EmptyState({
  icon,
  title,
  hint,
  tone = 'info',
  action,
}: Props) {
  return (
    <Stack align="center" gap={space.gutter} style={styles.state}>
      <Backboard icon={icon} tone={tone} />
      <Stack gap={4}>
        <Text variant="title" center>
          {title}
        </Text>
        <Text color="muted" center>
          {hint}
        </Text>
      </Stack>
      {action && <Button {...action} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  state: { paddingVertical: 32, paddingHorizontal: space.gutter },
});
