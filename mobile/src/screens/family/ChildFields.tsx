import { genderSchema } from '@hoopbell/domain';
import { type FieldValues, useController } from 'react-hook-form';
import {
  FieldError,
  FormField,
  GradeGrid,
  Segmented,
  Stack,
  Text,
} from '../../components';
import { useText } from '../../i18n';
import { familyText } from '../../i18n/family';
import { DistrictField } from './DistrictField';
import { type FieldGroup, fieldsAt } from './fieldsAt';

export const blankChild = { name: '', birthDate: '', school: '', district: '' };

export function ChildFields<V extends FieldValues>(group: FieldGroup<V>) {
  const t = useText(familyText);
  const bind = fieldsAt(group);
  const gender = useController(bind('gender'));
  const grade = useController(bind('grade'));
  return (
    <>
      <FormField
        {...bind('name', 'birthDate')}
        label={t('childName')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormField
        {...bind('birthDate')}
        label={t('birthDate')}
        hint={t('childBirthHint')}
        inputMode="numeric"
      />
      <Stack gap={6}>
        <Text variant="label">{t('gender')}</Text>
        <Segmented
          label={t('gender')}
          options={genderSchema.options.map(value => ({
            value,
            label: t(value),
          }))}
          value={gender.field.value}
          onChange={gender.field.onChange}
        />
        <FieldError error={gender.fieldState.error?.message} />
      </Stack>
      <FormField
        {...bind('school', 'district')}
        label={t('school')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <DistrictField {...bind('district')} hint={t('districtHint')} />
      <Stack gap={6}>
        <Text variant="label">{t('grade')}</Text>
        <GradeGrid
          label={t('grade')}
          cell={value => ({
            chosen: value === grade.field.value,
            onPress: () => grade.field.onChange(value),
          })}
        />
        <FieldError error={grade.fieldState.error?.message} />
        <Text variant="secondary">{t('gradeHint')}</Text>
      </Stack>
    </>
  );
}
