import { changesApi, type Input, type Output } from '@hoopbell/domain';
import { StyleSheet } from 'react-native';
import { useRead } from '../../api/useRead';
import { ChoiceCard, Loaded, Stack, Text } from '../../components';
import { useText } from '../../i18n';
import { termText } from '../../i18n/term';
import { space } from '../../theme';

export type Partner = Output<typeof changesApi.swapOptions>['items'][number];

interface Props {
  move: Input<typeof changesApi.swapOptions>;
  /** The class that the partner would move to. */
  title: string;
  value?: Partner;
  onChange(partner: Partner): void;
}

/** Under a full class: which of its children changes places with the one who moves in. */
export function SwapChoice({ move, title, value, onChange }: Props) {
  const t = useText(termText);
  const read = useRead(changesApi.swapOptions, move);
  const label = t('whoSwaps', { title });
  return (
    <Stack gap={space.chip} style={styles.nested}>
      <Text variant="label">{label}</Text>
      <Loaded read={read} skeleton={[56, 56]}>
        {({ items }) => (
          <Stack gap={space.chip} role="radiogroup" aria-label={label}>
            {[...items]
              .sort((a, b) => Number(!b.obstacle) - Number(!a.obstacle))
              .map(each => (
                <ChoiceCard
                  key={each.enrollmentId}
                  title={each.childName}
                  hint={each.namesakeHint ?? undefined}
                  barred={each.obstacle ?? undefined}
                  selected={each.enrollmentId === value?.enrollmentId}
                  onPress={() => onChange(each)}
                />
              ))}
          </Stack>
        )}
      </Loaded>
    </Stack>
  );
}

const styles = StyleSheet.create({
  nested: { paddingLeft: 2 * space.gap, paddingBottom: space.chip },
});
