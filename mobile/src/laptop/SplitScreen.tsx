import X from 'lucide-react-native/icons/x';
import {
  type ComponentProps,
  createContext,
  isValidElement,
  memo,
  type ReactNode,
} from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { IconButton, Row, Screen, Stack, Text } from '../components';
import { FormScroll } from '../components/FormScroll';
import { useFrameLate } from '../hooks/useFrameLate';
import { useText } from '../i18n';
import { commonText } from '../i18n/common';
import { outline, size, space } from '../theme';
import { useKeys } from './useKeys';

/** From this window width, a table beside a pane keeps all its columns. */
const ROOMY_FROM = 1240;

export const Cramped = createContext(false);

/** While `held`, it goes on showing what it last did. */
const Held = memo(
  ({ children }: { held: boolean; children: ReactNode }) => children,
  (_was, { held }) => held,
);

/** The frame that answers a tap shows the chosen row. Its pane, told from the last by its key, makes the next. */
function useShownPane(pane: ReactNode) {
  const wanted = isValidElement(pane) ? (pane.key ?? '') : undefined;
  const shown = useFrameLate(wanted);
  if (wanted === undefined) return { open: false, due: false };
  return { open: shown !== undefined, due: shown !== wanted };
}

/** A table under its filters, beside a Pane if there is one. Each scrolls by itself. */
export function SplitScreen({
  pane,
  children,
  ...screen
}: ComponentProps<typeof Screen> & { pane?: ReactNode }) {
  const { width } = useWindowDimensions();
  const { due, open } = useShownPane(pane);
  return (
    <Screen bare wide {...screen}>
      <Row
        grow
        gap={space.gutter}
        align="stretch"
        aria-busy={due}
        style={styles.page}
      >
        <Stack grow>
          <Cramped value={open && width < ROOMY_FROM}>{children}</Cramped>
        </Stack>
        {open && (
          <Stack style={styles.side}>
            <Held held={due}>{pane}</Held>
          </Stack>
        )}
      </Row>
    </Screen>
  );
}

export function Pane({
  title,
  onClose,
  children,
}: {
  title: string;
  onClose?(): void;
  children: ReactNode;
}) {
  const common = useText(commonText);
  useKeys({ escape: onClose });
  return (
    <View role="region" aria-label={title} style={styles.pane}>
      <Row spread style={styles.top}>
        <Text role="heading" variant="label" color="muted">
          {title}
        </Text>
        {onClose && (
          <IconButton bare icon={X} label={common('close')} onPress={onClose} />
        )}
      </Row>
      <FormScroll tabIndex={0} contentContainerStyle={styles.content}>
        {children}
      </FormScroll>
    </View>
  );
}

/** Gives a Stepper its width among a header's actions. */
export const HeaderSlot = ({ children }: { children: ReactNode }) => (
  <View style={styles.slot}>{children}</View>
);

const styles = StyleSheet.create({
  page: { paddingHorizontal: space.wideGutter, paddingVertical: space.gutter },
  side: { width: '30%', minWidth: 324, maxWidth: 440 },
  pane: { ...outline, flexShrink: 1 },
  top: { minHeight: size.touch, paddingLeft: space.card },
  content: { padding: space.card, paddingTop: 0, gap: space.gap },
  slot: { width: 256 },
});
