import { useIsFocused } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  type RefObject,
  useContext,
  useId,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
} from 'react';
import {
  Animated,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useEntrance } from '../hooks/useEntrance';
import { useFrameLate } from '../hooks/useFrameLate';
import { useLaptop } from '../hooks/useLaptop';
import { useText } from '../i18n';
import { commonText } from '../i18n/common';
import { colors, column, hardShadow, outline, size, space } from '../theme';
import { FormScroll } from './FormScroll';
import { IconButton } from './IconButton';
import { Row } from './layout';
import { TapShield } from './TapShield';
import { Text } from './Text';

export interface SheetProps {
  title: string;
  onClose(): void;
  children?: ReactNode;
}

/** No tap this soon is meant for what a sheet says. */
const UNREAD_MS = 300;

interface Layer {
  /** Its first frame answers the tap with the scrim alone. */
  opening: boolean;
  titleId: string;
  /** The sheet in view says what Esc and Android's Back do. */
  dismiss: RefObject<(() => void) | null>;
  /** It holds the keyboard's focus when a sheet gives way to another. */
  holder: RefObject<View | null>;
}

const InLayer = createContext<Layer | undefined>(undefined);

function Window({ children }: PropsWithChildren) {
  const opening = !useFrameLate(true, Boolean(useLaptop()));
  const titleId = useId();
  const dismiss = useRef<() => void>(null);
  const holder = useRef<View>(null);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-labelledby={titleId}
      onRequestClose={() => dismiss.current?.()}
    >
      <View ref={holder} tabIndex={-1} style={styles.holder}>
        <InLayer value={{ opening, titleId, dismiss, holder }}>
          {children}
        </InLayer>
      </View>
    </Modal>
  );
}

/**
 * The window that a sheet stands in. Sheets that follow one another must share
 * one, because iOS presents no Modal while it is still dismissing another.
 */
export function SheetLayer({ children }: PropsWithChildren) {
  const focused = useIsFocused();
  if (useContext(InLayer)) return children;
  // A Modal would also cover a screen that a tapped alert has opened above its own.
  return focused && <Window>{children}</Window>;
}

function Panel({ title, onClose, children }: SheetProps) {
  const t = useText(commonText);
  const insets = useSafeAreaInsets();
  const laptop = useLaptop();
  const { opening, titleId, dismiss, holder } = useContext(InLayer) ?? {};
  useImperativeHandle(dismiss, () => onClose);
  useLayoutEffect(() => () => holder?.current?.focus(), [holder]);
  const progress = useEntrance();
  const translateY = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [laptop ? space.gutter : 320, 0],
  });
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.scrim,
        { paddingTop: insets.top },
        laptop && styles.around,
      ]}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onClose}
        style={laptop ? StyleSheet.absoluteFill : styles.outside}
      />
      <Animated.View
        aria-busy={opening}
        style={[
          styles.panel,
          laptop && styles.floating,
          opening && styles.unseen,
          { paddingBottom: insets.bottom, transform: [{ translateY }] },
        ]}
      >
        <Row spread style={styles.top}>
          <Text
            id={titleId}
            role="heading"
            variant="header"
            style={styles.title}
          >
            {title}
          </Text>
          <IconButton bare icon={X} label={t('close')} onPress={onClose} />
        </Row>
        {!opening && (
          <FormScroll contentContainerStyle={styles.content}>
            {children}
          </FormScroll>
        )}
      </Animated.View>
      {/* The second half of a double tap must not confirm or close what the first has opened. */}
      <TapShield ms={UNREAD_MS} />
    </KeyboardAvoidingView>
  );
}

/** A panel that slides up over a scrim, or on a laptop stands near its top. It is open while it is mounted. */
export const Sheet = (sheet: SheetProps) => (
  <SheetLayer>
    <Panel {...sheet} />
  </SheetLayer>
);

const styles = StyleSheet.create({
  holder: { flex: 1, outlineWidth: 0, outlineStyle: 'solid' },
  scrim: { flex: 1, backgroundColor: colors.scrim, overflow: 'hidden' },
  outside: { flexGrow: 1, minHeight: space.wideGutter },
  panel: {
    ...column,
    flexShrink: 1,
    backgroundColor: colors.white,
    borderTopWidth: size.border,
    borderColor: colors.ink,
  },
  around: { paddingTop: 72, paddingBottom: space.wideGutter },
  floating: { ...outline, ...hardShadow },
  unseen: { opacity: 0 },
  top: { paddingLeft: space.gutter, paddingRight: 4, paddingTop: space.chip },
  title: { paddingVertical: space.chip },
  content: {
    padding: space.gutter,
    paddingTop: 4,
    paddingBottom: space.wideGutter,
    gap: space.gap,
  },
});
