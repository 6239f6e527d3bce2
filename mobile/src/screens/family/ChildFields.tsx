import { genderSchema } from '@hoopbell/domain';
import { type FieldValues, useController } from 'react-hook-form';
import {
  FieldError,
  FormField,
  Segmented,
  Stack,
  Text,
} from '../../components';
import { useFormats, useText } from '../../i18n';
import { familyText } from '../../i18n/family';
import { DistrictField } from './DistrictField';
import { type FieldGroup, fieldsAt } from './fieldsAt';

export const blankChild = { name: '', birthDate: '', school: '', district: '' };

const GRADE_ROWS = [
  ['elementary', [1, 2, 3, 4, 5, 6]],
  ['secondary', [7, 8, 9, 10, 11, 12]],
] as const;

export function ChildFields<V extends FieldValues>(group: FieldGroup<V>) {
  const t = useText(familyText);
  const f = useFormats();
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
        {GRADE_ROWS.map(([level, grades]) => (
          <Segmented
            key={level}
            label={t(level)}
            options={grades.map(number => ({
              value: String(number),
              label: t('shortGrade', { number, name: f.grade(number) }),
            }))}
            value={String(grade.field.value)}
            onChange={value => grade.field.onChange(Number(value))}
          />
        ))}
        <FieldError error={grade.fieldState.error?.message} />
        <Text variant="secondary">{t('gradeHint')}</Text>
      </Stack>
    </>
  );
}
