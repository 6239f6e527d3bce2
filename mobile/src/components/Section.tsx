import { createContext, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useLanguage } from '../i18n';
import { space } from '../theme';
import { Stack } from './layout';
import { Text } from './Text';

export const InSection = createContext(false);

export function Section({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}) {
  // Hangul has no capitals, so at a label's size it would not read as a heading.
  const variant = useLanguage() === 'ko' ? 'secondary' : 'label';
  return (
    <Stack style={styles.section}>
      <Text role="heading" bold variant={variant} color="muted">
        {title}
      </Text>
      <InSection value>{children}</InSection>
    </Stack>
  );
}

const styles = StyleSheet.create({ section: { marginTop: space.chip } });
