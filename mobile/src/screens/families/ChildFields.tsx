import {
  genderSchema,
  monthOf,
  schoolYearOf,
  takesSchoolStarters,
} from '@hoopbell/domain';
import { Fragment, type ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import {
  Cell,
  FieldError,
  FormField,
  GradeGrid,
  Row,
  Segmented,
  Stack,
  Text,
} from '../../components';
import { useToday } from '../../hooks/useNow';
import { useText } from '../../i18n';
import { familyText } from '../../i18n/family';
import { DistrictField } from '../branches/DistrictField';
import { type FieldGroup, fieldsAt } from './fieldsAt';

export const blankChild = { name: '', birthDate: '', school: '', district: '' };

const PARENTS_ORDER = [
  'name',
  'birthDate',
  'gender',
  'school',
  'district',
  'grade',
] as const;
type ChildField = (typeof PARENTS_ORDER)[number];

/** The two that a desk needs come first. */
export const DESK_ORDER: ChildField[] = [
  'name',
  'grade',
  'birthDate',
  'gender',
  'school',
  'district',
];

interface Props<V extends FieldValues> extends FieldGroup<V> {
  /** The fields to show, in this order. */
  only?: readonly ChildField[];
  nameLabel?: string;
}

export function ChildFields<V extends FieldValues>({
  only = PARENTS_ORDER,
  nameLabel,
  ...group
}: Props<V>) {
  const t = useText(familyText);
  const bind = fieldsAt(group);
  const gender = useController(bind('gender'));
  const grade = useController(bind('grade'));
  const schoolYear = useController(bind('schoolYear'));
  const today = useToday();

  /** The grade goes with the day on which it was chosen, since the form may be saved after 1 March. */
  function chooseGrade(value: number) {
    schoolYear.field.onChange(schoolYearOf(monthOf(today)));
    grade.field.onChange(value);
  }

  const fields: Record<ChildField, ReactNode> = {
    name: (
      <FormField
        {...bind(
          'name',
          only.find(name => name === 'birthDate'),
        )}
        label={nameLabel ?? t('childName')}
        autoCapitalize="words"
        autoCorrect={false}
      />
    ),
    birthDate: (
      <FormField
        {...bind('birthDate')}
        label={t('birthDate')}
        hint={t('childBirthHint')}
        inputMode="numeric"
      />
    ),
    gender: (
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
    ),
    school: (
      <FormField
        {...bind('school', 'district')}
        label={t('school')}
        autoCapitalize="words"
        autoCorrect={false}
      />
    ),
    district: <DistrictField {...bind('district')} hint={t('districtHint')} />,
    grade: (
      <Stack gap={6}>
        <Text variant="label">{t('grade')}</Text>
        <GradeGrid
          label={t('grade')}
          cell={value => ({
            chosen: value === grade.field.value,
            onPress: () => chooseGrade(value),
          })}
        />
        {takesSchoolStarters(today) && (
          <Row>
            <Cell
              label={t('startsSchool')}
              name={t('startsSchool')}
              chosen={grade.field.value === 0}
              onPress={() => chooseGrade(0)}
            />
          </Row>
        )}
        <FieldError error={grade.fieldState.error?.message} />
        <Text variant="secondary">{t('gradeHint')}</Text>
      </Stack>
    ),
  };
  return only.map(name => <Fragment key={name}>{fields[name]}</Fragment>);
}
