import {
  type Class,
  type ClassPlan,
  LAST_GRADE,
  type PlannedPupil,
} from '@hoopbell/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Callout, Menu, MenuRow, Section } from '../../components';
import { useFormats, useText } from '../../i18n';
import { marchText } from '../../i18n/march';
import { EndEnrollmentSheet } from '../enrollment/EndEnrollmentSheet';
import { outgrownIn } from './plan';

interface Props {
  plan: ClassPlan;
  classes: Class[];
  firstDay: string;
}

/** The children who outgrow a class, each with the classes that would suit them. */
export function Outgrowing({ plan, classes, firstDay }: Props) {
  const t = useText(marchText);
  const f = useFormats();
  const { navigate } = useNavigation();
  const [endingId, setEndingId] = useState<string>();
  const pupils = outgrownIn(plan);

  function nextStep({
    enrollmentId,
    grade,
    unpaid,
    suitableIds = [],
  }: PlannedPupil) {
    if (grade > LAST_GRADE)
      return { hint: t('finishes'), onPress: () => setEndingId(enrollmentId) };
    if (unpaid) return { hint: t('unpaid') };
    const suitable = classes
      .filter(({ id }) => suitableIds.includes(id))
      .sort((a, b) => b.seatsLeft - a.seatsLeft)
      .map(({ title, seatsLeft }) =>
        t('withSeats', { title, count: seatsLeft }),
      );
    return {
      hint:
        suitable.length > 0
          ? t('suitable', { classes: suitable.join(', ') })
          : t('noneSuits'),
      onPress: () => navigate('ChangeClass', { enrollmentId, firstDay }),
    };
  }

  return (
    <>
      {pupils.length === 0 ? (
        <Callout tone="success" text={t('allFit')} />
      ) : (
        <Section title={t('children')}>
          <Menu>
            {pupils.map(pupil => (
              <MenuRow
                key={pupil.enrollmentId}
                title={`${pupil.childName} · ${f.grade(pupil.grade)}`}
                {...nextStep(pupil)}
              />
            ))}
          </Menu>
        </Section>
      )}
      {endingId !== undefined && (
        <EndEnrollmentSheet
          enrollmentId={endingId}
          onClose={() => setEndingId(undefined)}
        />
      )}
    </>
  );
}
