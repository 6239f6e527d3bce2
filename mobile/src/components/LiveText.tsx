import { type ComponentProps, useContext, useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Prepared } from '../hooks/opening';
import { Text } from './Text';

/** Text that a screen reader says whenever it changes. On phones, Text ignores aria-live. */
export function LiveText(
  props: ComponentProps<typeof Text> & { children: string },
) {
  const text = props.children;
  const last = useRef(text);
  const unseen = useContext(Prepared);
  useEffect(() => {
    if (text !== last.current && !unseen)
      AccessibilityInfo.announceForAccessibility(text);
    last.current = text;
  }, [text, unseen]);
  return <Text aria-live="polite" {...props} />;
}
