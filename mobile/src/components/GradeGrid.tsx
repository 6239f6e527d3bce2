import { useFormats, useLanguage } from '../i18n';
import { Cell } from './Cell';
import { Row, Stack } from './layout';

const SCHOOLS = [
  [1, 2, 3, 4, 5, 6],
  [7, 8, 9, 10, 11, 12],
];

interface Props {
  /** What is being chosen, for screen readers. */
  label: string;
  /** Several grades can be chosen at once. */
  several?: boolean;
  cell(grade: number): { chosen: boolean; onPress(): void };
}

export function GradeGrid({ label, several, cell }: Props) {
  const f = useFormats();
  const korean = useLanguage() === 'ko';
  return (
    <Stack gap={6} role={several ? 'group' : 'radiogroup'} aria-label={label}>
      {SCHOOLS.map(grades => (
        <Row key={grades[0]} gap={6}>
          {grades.map(grade => (
            <Cell
              key={grade}
              role={several ? 'checkbox' : 'radio'}
              label={korean ? f.grade(grade) : String(grade)}
              name={f.grade(grade)}
              {...cell(grade)}
            />
          ))}
        </Row>
      ))}
    </Stack>
  );
}
