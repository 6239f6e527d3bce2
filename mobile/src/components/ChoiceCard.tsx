import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, cx, outline, space } from '../theme';
import { Card } from './Card';
import { Icon } from './Icon';
import { Row, Stack } from './layout';
import { Text } from './Text';

interface Props {
  title: string;
  hint?: string;
  selected: boolean;
  /** Why this cannot be chosen; shown in place of the hint. */
  barred?: string;
  onPress(): void;
  trailing?: ReactNode;
}

/** One of several options, each with room to explain itself. */
export function ChoiceCard({
  title,
  hint,
  selected,
  barred,
  onPress,
  trailing,
}: Props) {
  const tone = selected ? 'info' : undefined;
  return (
    <Card
      accessible
      role="radio"
      aria-checked={selected}
      aria-disabled={Boolean(barred)}
      tone={barred ? 'neutral' : tone}
      onPress={barred ? undefined : onPress}
      style={cx(styles, { selected, barred })}
    >
      <Row gap={space.gap}>
        <View style={cx(styles, 'dot', { filled: selected, barred })}>
          {selected && <Icon glyph={Check} size={14} color="white" />}
        </View>
        <Stack grow gap={2}>
          <Text variant="title" color={barred ? 'muted' : 'ink'}>
            {title}
          </Text>
          {Boolean(barred ?? hint) && (
            <Text variant="secondary" color={barred ? 'warning' : 'muted'}>
              {barred ?? hint}
            </Text>
          )}
        </Stack>
        {trailing}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  selected: { borderColor: colors.blue },
  barred: { borderColor: colors.muted },
  dot: {
    ...outline,
    width: 24,
    height: 24,
    borderRadius: 12,
    alignItems: 'center',
    justifyContent: 'center',
  },
  filled: { backgroundColor: colors.blue },
});
