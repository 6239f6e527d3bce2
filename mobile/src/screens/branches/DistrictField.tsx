import { branchesApi, matchesSearch, sameDistrict } from '@hoopbell/domain';
import { type FieldValues, useController } from 'react-hook-form';
import { useRead } from '../../api/useRead';
import {
  type Bound,
  Chips,
  FormField,
  Stack,
  type TextFieldProps,
} from '../../components';
import { useText } from '../../i18n';
import { familyText } from '../../i18n/family';
import { space } from '../../theme';

const MOST_OFFERED = 6;

/** A school district, typed or picked from those in use. Typing works without the list. */
export function DistrictField<V extends FieldValues>(
  props: Bound<V> & Partial<TextFieldProps>,
) {
  const t = useText(familyText);
  const { field } = useController({ control: props.control, name: props.name });
  const typed: string = field.value ?? '';
  const offered = (useRead(branchesApi.districts, {}).data?.items ?? [])
    .filter(
      district =>
        matchesSearch(typed, district) || sameDistrict(typed, district),
    )
    .slice(0, MOST_OFFERED);
  return (
    <Stack gap={space.chip}>
      <FormField label={t('district')} autoCorrect={false} {...props} />
      {offered.length > 0 && (
        <Chips
          label={t('districtsInUse')}
          options={offered.map(value => ({ value, label: value }))}
          value={offered.find(district => sameDistrict(district, typed))}
          onChange={field.onChange}
        />
      )}
    </Stack>
  );
}
