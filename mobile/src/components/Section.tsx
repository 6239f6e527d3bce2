import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../theme';
import { Stack } from './layout';
import { Text } from './Text';

export function Section({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}) {
  return (
    <Stack style={styles.section}>
      <Text role="heading" variant="label" color="muted">
        {title}
      </Text>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({ section: { marginTop: space.chip } });
