import { matchesSearch, tidy } from '@hoopbell/domain';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import MapPin from 'lucide-react-native/icons/map-pin';
import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  ChoiceCard,
  FieldError,
  Icon,
  Row,
  Sheet,
  Stack,
  Text,
  TextField,
  Touch,
} from '../../components';
import { useText } from '../../i18n';
import { ridesText } from '../../i18n/rides';
import { colors, cx, outline, size, space } from '../../theme';

interface Props<V> {
  stops: { id: V; name: string }[];
  value: V;
  error?: string;
  onChange(id: V): void;
  /** Offers to add a stop of the name that was looked for. */
  adding?(name: string, choose: (id: V) => void): ReactNode;
}

export function StopField<V extends string | null>({
  stops,
  value,
  error,
  onChange,
  adding,
}: Props<V>) {
  const t = useText(ridesText);
  const [query, setQuery] = useState<string>();
  const chosen = stops.find(stop => stop.id === value)?.name;
  const matches = stops.filter(stop => matchesSearch(query ?? '', stop.name));
  const typed = tidy(query ?? '');

  function choose(id: V) {
    setQuery(undefined);
    onChange(id);
  }

  return (
    <Stack gap={6}>
      <Text variant="label" aria-hidden>
        {t('stop')}
      </Text>
      <Touch
        aria-label={`${t('stop')}: ${chosen ?? t('chooseStop')}`}
        onPress={() => setQuery('')}
        style={cx(styles, 'box', { invalid: error })}
      >
        <Row>
          <Icon glyph={MapPin} color="blue" />
          <Stack grow>
            <Text color={chosen ? 'ink' : 'muted'}>
              {chosen ?? t('chooseStop')}
            </Text>
          </Stack>
          <Icon glyph={ChevronDown} />
        </Row>
      </Touch>
      <FieldError error={error} />
      {query !== undefined && (
        <Sheet title={t('chooseStop')} onClose={() => setQuery(undefined)}>
          <TextField
            icon={Search}
            label={t('findStop')}
            value={query}
            onChangeText={setQuery}
          />
          {matches.length === 0 ? (
            <Text color="muted">{t('noSuchStop')}</Text>
          ) : (
            <Stack role="radiogroup" aria-label={t('stop')} gap={space.chip}>
              {matches.map(({ id, name }) => (
                <ChoiceCard
                  key={String(id)}
                  title={name}
                  selected={id === value}
                  onPress={() => choose(id)}
                />
              ))}
            </Stack>
          )}
          {typed !== '' &&
            stops.every(stop => stop.name !== typed) &&
            adding?.(typed, choose)}
        </Sheet>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  box: { ...outline, minHeight: size.control, paddingHorizontal: space.gap },
  invalid: { borderColor: colors.danger },
});
