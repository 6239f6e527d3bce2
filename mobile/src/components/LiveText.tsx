import { type ComponentProps, useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Text } from './Text';

/** Text that a screen reader says whenever it changes. On phones, Text ignores aria-live. */
export function LiveText(
  props: ComponentProps<typeof Text> & { children: string },
) {
  const text = props.children;
  const last = useRef(text);
  useEffect(() => {
    if (text !== last.current) AccessibilityInfo.announceForAccessibility(text);
    last.current = text;
  }, [text]);
  return <Text aria-live="polite" {...props} />;
}
