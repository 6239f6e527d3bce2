import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../theme';
import { SideCourt } from './art/SideCourt';
import { Card } from './Card';
import { Stack } from './layout';
import { Text } from './Text';

interface Props {
  label: string;
  title: string;
  detail: string;
  children?: ReactNode;
}

/** The blue card that leads a screen. */
export function HeroCard({ label, title, detail, children }: Props) {
  return (
    <Card main style={styles.card}>
      <View style={styles.court}>
        <SideCourt />
      </View>
      <Stack gap={2}>
        <Text variant="label" color="white">
          {label}
        </Text>
        <Text variant="figure" color="white">
          {title}
        </Text>
        <Text color="white">{detail}</Text>
      </Stack>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: colors.blue, padding: space.gutter },
  court: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: 0,
    justifyContent: 'center',
    overflow: 'hidden',
  },
});
