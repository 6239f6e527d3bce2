import { type ClassPlan, marchApi, monthOf } from '@hoopbell/domain';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import { useState } from 'react';
import { useWrite } from '../../api/useWrite';
import {
  Button,
  Card,
  EmptyState,
  ErrorCallout,
  Footer,
  Loaded,
  Row,
  Screen,
  useToast,
} from '../../components';
import { useFormats, useText } from '../../i18n';
import { marchText } from '../../i18n/march';
import type { ScreenProps } from '../../navigation/routes';
import { ClassSummary } from '../enrollment/ClassSummary';
import { ChangeNote } from '../term/ChangeNote';
import { MoveClassSheet, movesText, UndoMovesSheet } from './MoveClassSheet';
import { Outgrowing } from './Outgrowing';
import { outgrownIn, useSchoolYear } from './plan';
import { RaiseGradesSheet, raisesOf } from './RaiseGradesSheet';

export function ClassPlanScreen({ route }: ScreenProps<'ClassPlan'>) {
  const t = useText(marchText);
  const f = useFormats();
  const toast = useToast();
  const { read, firstDay } = useSchoolYear(route.params.classId);
  const classes = read.data?.items ?? [];
  const plan = classes.find(({ id }) => id === route.params.classId);
  // Each sheet keeps the class as it was on opening, which its own success changes.
  const [sheet, setSheet] = useState<{
    kind: 'raise' | 'move' | 'undo';
    plan: ClassPlan;
  }>();
  // Grades that are raised after 1 March hold at once, so only this screen knows the old ones.
  const [unraised, setUnraised] = useState<ClassPlan>();
  const lower = useWrite(marchApi.setGrades, {
    onSuccess() {
      toast(t('raiseUndone'));
      setUnraised(undefined);
    },
  });
  const month = monthOf(firstDay);
  const before = plan?.nextGrades ? plan : unraised;
  const opened = sheet && {
    plan: sheet.plan,
    firstDay,
    onClose: () => setSheet(undefined),
  };

  const footer = plan && outgrownIn(plan).length > 0 && (
    <Footer>
      <Row align="stretch" gap={10}>
        {raisesOf(plan).length > 0 && (
          <Button
            kind="secondary"
            flex={1}
            label={t('raise')}
            onPress={() => setSheet({ kind: 'raise', plan })}
          />
        )}
        <Button
          main
          flex={1}
          label={t('move')}
          onPress={() => setSheet({ kind: 'move', plan })}
        />
      </Row>
    </Footer>
  );

  return (
    <Screen
      title={t('title')}
      subtitle={t('on', { date: f.date(firstDay) })}
      read={read}
      footer={footer}
    >
      <Loaded read={read} skeleton={[92, 240]}>
        {() =>
          plan ? (
            <>
              <Card>
                <ClassSummary academyClass={plan} />
              </Card>
              {before && (
                <ChangeNote
                  icon={GraduationCap}
                  tone="success"
                  title={t('raised')}
                  action={{
                    label: t('undoRaise', {
                      grades: f.grades(before.gradeMin, before.gradeMax),
                    }),
                    busy: lower.pending,
                    onPress: () =>
                      lower.run({
                        id: plan.id,
                        month,
                        gradeMin: before.gradeMin,
                        gradeMax: before.gradeMax,
                      }),
                  }}
                />
              )}
              <ErrorCallout error={lower.error} />
              {plan.moves.length > 0 && (
                <ChangeNote
                  icon={ArrowRightLeft}
                  title={t('moving', { count: plan.moves.length })}
                  hint={movesText(plan.moves, f)}
                  action={{
                    label: t('undoMoves'),
                    onPress: () => setSheet({ kind: 'undo', plan }),
                  }}
                />
              )}
              <Outgrowing plan={plan} classes={classes} firstDay={firstDay} />
            </>
          ) : (
            <EmptyState
              icon={GraduationCap}
              title={t('gone')}
              hint={t('goneHint')}
            />
          )
        }
      </Loaded>
      {opened && sheet.kind === 'raise' && (
        <RaiseGradesSheet
          {...opened}
          onRaised={() => setUnraised(sheet.plan)}
        />
      )}
      {opened && sheet.kind === 'move' && (
        <MoveClassSheet {...opened} classes={classes} />
      )}
      {opened && sheet.kind === 'undo' && <UndoMovesSheet {...opened} />}
    </Screen>
  );
}
