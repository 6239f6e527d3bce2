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
import { colors, space } from '../theme';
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
  const opacity = useEntrance().progress;
  useAnnouncement(text);
  return (
    <Animated.View role="status" style={[styles.toast, { bottom, opacity }]}>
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
    const timer = setTimeout(() => setMessage(undefined), SHOWN_MS);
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
    left: space.gutter,
    right: space.gutter,
    padding: space.card,
    backgroundColor: colors.ink,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.chip,
    pointerEvents: 'none',
  },
});
