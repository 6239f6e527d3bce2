import {
  ANY_CHILD,
  CLASS_TYPES,
  type classesApi,
  type Input,
  readCount,
  readTime,
  readWon,
  WEEK,
} from '@hoopbell/domain';
import type { ReactNode } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';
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
import { useFormats, useText } from '../../i18n';
import { commonText } from '../../i18n/common';
import { timetableText } from '../../i18n/timetable';
import { space } from '../../theme';
import { DistrictField } from '../branches/DistrictField';
import { useRange } from '../../hooks/useRange';

export type ClassValues = Input<typeof classesApi.editClass>;

/** A Private class is for any child, so its form hides grades and gender and must not send what they last held. */
export const asAsked = (values: ClassValues): ClassValues =>
  values.type === 'private' ? { ...values, ...ANY_CHILD } : values;

interface Props {
  control: Control<ClassValues>;
}

export function ClassFields({
  control,
  taken = 0,
}: Props & { taken?: number }) {
  const t = useText(timetableText);
  const common = useText(commonText);
  const f = useFormats();
  const type = useController({ control, name: 'type' }).field;
  const gender = useController({ control, name: 'gender' });
  const fee = readWon(String(useWatch({ control, name: 'monthlyFee' })));
  const district = useController({ control, name: 'district' });
  const team = type.value === 'team';
  // Text that is refused stays in view after a change of type, or nothing would say why saving fails.
  const asksDistrict =
    team || (district.fieldState.invalid && Boolean(district.field.value));
  const seatHints = [
    type.value === 'private' && t('privateSeats'),
    taken > 0 && t('taken', { count: taken }),
  ];
  return (
    <>
      <FormField control={control} name="title" label={t('title')} />
      <Labelled label={t('type')}>
        <Segmented
          label={t('type')}
          options={CLASS_TYPES.map(value => ({ value, label: common(value) }))}
          value={type.value}
          onChange={type.onChange}
        />
      </Labelled>
      <When control={control} />
      {type.value !== 'private' && (
        <>
          <Grades control={control} />
          <Labelled label={t('gender')}>
            <Segmented
              label={t('gender')}
              options={(['M', 'F', 'mixed'] as const)
                .filter(value => !team || value !== 'mixed')
                .map(value => ({ value, label: common(value) }))}
              value={gender.field.value}
              onChange={gender.field.onChange}
            />
            {team && <FieldError error={gender.fieldState.error?.message} />}
          </Labelled>
        </>
      )}
      {asksDistrict && <DistrictField control={control} name="district" />}
      <Pair>
        <FormField
          control={control}
          name="capacity"
          label={t('capacity')}
          hint={seatHints.filter(Boolean).join(' · ')}
          inputMode="numeric"
        />
        <FormField
          control={control}
          name="monthlyFee"
          label={t('fee')}
          hint={fee ? f.won(fee) : t('feeHint')}
          inputMode="numeric"
        />
      </Pair>
    </>
  );
}

function When({ control }: Props) {
  const t = useText(timetableText);
  const f = useFormats();
  const { field: weekday, fieldState } = useController({
    control,
    name: 'weekday',
  });
  const [typed, length] = useWatch({
    control,
    name: ['startTime', 'durationMin'],
  });
  // The hint shows how the time was understood.
  const start = readTime(typed);
  const minutes = readCount(String(length));
  const understood = start && minutes ? f.timeSpan(start, minutes) : start;
  return (
    <>
      <Labelled label={t('weekday')}>
        <Row gap={4} role="radiogroup" aria-label={t('weekday')}>
          {WEEK.map(day => (
            <Cell
              key={day}
              role="radio"
              label={f.weekday(day)}
              name={f.longWeekday(day)}
              chosen={day === weekday.value}
              onPress={() => weekday.onChange(day)}
            />
          ))}
        </Row>
        <FieldError error={fieldState.error?.message} />
      </Labelled>
      <Pair>
        <FormField
          control={control}
          name="startTime"
          label={t('startTime')}
          hint={understood ?? t('timeHint')}
          inputMode="numeric"
        />
        <FormField
          control={control}
          name="durationMin"
          label={t('duration')}
          inputMode="numeric"
        />
      </Pair>
    </>
  );
}

function Grades({ control }: Props) {
  const t = useText(timetableText);
  const f = useFormats();
  const range = useRange(control, 'gradeMin', 'gradeMax');
  return (
    <Labelled label={t('grades')}>
      <GradeGrid several label={t('grades')} cell={range.cell} />
      <Text variant="secondary">
        {t('gradesHint', { grades: f.grades(range.first, range.last) })}
      </Text>
    </Labelled>
  );
}

const Labelled = ({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}) => (
  <Stack gap={6}>
    <Text variant="label" aria-hidden>
      {label}
    </Text>
    {children}
  </Stack>
);

const Pair = ({ children }: { children: [ReactNode, ReactNode] }) => (
  <Row gap={space.gap} align="flex-start">
    <Stack grow>{children[0]}</Stack>
    <Stack grow>{children[1]}</Stack>
  </Row>
);
