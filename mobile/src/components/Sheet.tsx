import { useIsFocused } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { createContext, type ReactNode, useContext } from 'react';
import {
  Animated,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useEntrance } from '../hooks/useEntrance';
import { useText } from '../i18n';
import { commonText } from '../i18n/common';
import { colors, size, space } from '../theme';
import { IconButton } from './IconButton';
import { Row } from './layout';
import { Text } from './Text';

export interface SheetProps {
  title: string;
  onClose(): void;
  children?: ReactNode;
}

const InLayer = createContext(false);

/**
 * The window that a sheet stands in. Sheets that follow one another must share
 * one, because iOS presents no Modal while it is still dismissing another.
 */
export function SheetLayer({ title, onClose, children }: SheetProps) {
  const focused = useIsFocused();
  if (useContext(InLayer)) return children;
  // A Modal would also cover a screen that a tapped alert has opened above its own.
  if (!focused) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <InLayer value>{children}</InLayer>
    </Modal>
  );
}

/** A panel that slides up over a scrim. It is open while it is mounted. */
export function Sheet({ title, onClose, children }: SheetProps) {
  const t = useText(commonText);
  const insets = useSafeAreaInsets();
  const { progress, arrived } = useEntrance();
  const translateY = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [320, 0],
  });
  return (
    <SheetLayer title={title} onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { paddingTop: insets.top }]}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={styles.outside}
        />
        <Animated.View
          style={[
            styles.panel,
            { paddingBottom: insets.bottom, transform: [{ translateY }] },
          ]}
        >
          <Row spread style={styles.top}>
            <Text role="heading" variant="header">
              {title}
            </Text>
            <IconButton bare icon={X} label={t('close')} onPress={onClose} />
          </Row>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        </Animated.View>
        {/* The second half of a double tap must not confirm or close what the first has opened. */}
        {!arrived && (
          <View style={StyleSheet.absoluteFill} collapsable={false} />
        )}
      </KeyboardAvoidingView>
    </SheetLayer>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim, overflow: 'hidden' },
  outside: { flexGrow: 1, minHeight: space.wideGutter },
  panel: {
    flexShrink: 1,
    backgroundColor: colors.white,
    borderTopWidth: size.border,
    borderColor: colors.ink,
  },
  top: { paddingLeft: space.gutter, paddingRight: 4, paddingTop: space.chip },
  content: {
    padding: space.gutter,
    paddingTop: 4,
    paddingBottom: space.wideGutter,
    gap: space.gap,
  },
});
