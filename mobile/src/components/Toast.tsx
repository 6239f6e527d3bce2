import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {
  createContext,
  type ReactNode,
  useCallback,
  useContext,
  useEffect,
  useState,
} from 'react';
import { Animated, Keyboard, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useEntrance } from '../hooks/useEntrance';
import { useKeyboardShown } from '../hooks/useKeyboardShown';
import { useLaptop } from '../hooks/useLaptop';
import { colors, measure, space } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

const SHOWN_MS = 3500;
/** Clear of a tab bar or a footer. */
const LIFT = 92;

interface Message {
  text: string;
  kind: 'success' | 'failure';
}

const ToastContext = createContext<
  (text: string, kind?: Message['kind']) => void
>(() => undefined);

export const useToast = () => useContext(ToastContext);

function Toast({ text, kind }: Message) {
  const keyboard = useKeyboardShown() ? Keyboard.metrics() : undefined;
  const bottom = useSafeAreaInsets().bottom + LIFT + (keyboard?.height ?? 0);
  const opacity = useEntrance();
  const laptop = useLaptop();
  useAnnouncement(text);
  return (
    <Animated.View
      role="status"
      style={[
        styles.toast,
        laptop ? styles.centred : styles.across,
        { bottom, opacity },
      ]}
    >
      {kind === 'success' ? (
        <Icon glyph={CircleCheck} color="green" />
      ) : (
        <Icon glyph={CircleAlert} color="yellow" />
      )}
      <Text bold color="white">
        {text}
      </Text>
    </Animated.View>
  );
}

export function ToastProvider({ children }: { children: ReactNode }) {
  const [message, setMessage] = useState<Message>();
  const show = useCallback(
    (text: string, kind: Message['kind'] = 'success') =>
      setMessage({ text, kind }),
    [],
  );

  useEffect(() => {
    if (!message) return;
    // The next message may have been set, and not yet drawn, when this one's time is up.
    const timer = setTimeout(
      () => setMessage(latest => (latest === message ? undefined : latest)),
      SHOWN_MS,
    );
    return () => clearTimeout(timer);
  }, [message]);

  return (
    <ToastContext value={show}>
      {children}
      {message && <Toast key={message.text} {...message} />}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',

    padding: space.card,
    backgroundColor: colors.ink,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.chip,
    pointerEvents: 'none',
  },
  across: { left: space.gutter, right: space.gutter },
  centred: { alignSelf: 'center', maxWidth: measure.maxWidth },
});
