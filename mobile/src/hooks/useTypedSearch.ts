import { useEffect, useState } from 'react';

/** How long typing pauses before it is searched for. */
const PAUSE_MS = 250;

/** A search field's text, and `q`, which follows it once typing pauses. */
export function useTypedSearch(initial = '') {
  const [value, onChangeText] = useState(initial);
  const [q, setQ] = useState(initial);
  useEffect(() => {
    const timer = setTimeout(() => setQ(value.trim()), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [value]);
  const field = {
    value,
    onChangeText,
    autoCorrect: false,
    enterKeyHint: 'search',
  } as const;
  return { q, field };
}
