import { guardiansApi } from '@hoopbell/domain';
import { useRead } from '../../api/useRead';
import { Callout, Chips, Loaded, Stack, Text } from '../../components';
import { useFamiliesFor } from '../../hooks/useFamilies';
import { useText } from '../../i18n';
import { guardiansText } from '../../i18n/guardians';

interface Props {
  value: string | undefined;
  onChange(familyId: string): void;
}

/** Says which family a new child joins, where that is not obvious. */
export function FamilyChoice({ value, onChange }: Props) {
  const t = useText(guardiansText);
  const editable = useFamiliesFor('family.edit');
  const families = useRead(
    guardiansApi.families,
    editable.length > 1 ? {} : null,
  );
  if (editable.length === 0)
    return <Callout tone="info" text={t('foundsFamily')} />;
  if (editable.length === 1) return null;

  return (
    <Stack gap={6}>
      <Text variant="label">{t('whichFamily')}</Text>
      <Loaded read={families} skeleton={[44]}>
        {({ items }) => (
          <Chips
            label={t('whichFamily')}
            options={items
              .filter(({ id }) => editable.includes(id))
              .map(({ id, childNames, guardians }) => ({
                value: id,
                label:
                  childNames.join(', ') ||
                  guardians.map(({ name }) => name).join(', '),
              }))}
            value={value ?? editable[0]}
            onChange={onChange}
          />
        )}
      </Loaded>
    </Stack>
  );
}
