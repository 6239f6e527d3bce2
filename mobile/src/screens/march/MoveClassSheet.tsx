import {
  childNames,
  type Class,
  type ClassPlan,
  type Formats,
  groupsOf,
  type Input,
  marchApi,
} from '@hoopbell/domain';
import { useState } from 'react';
import { useQuote } from '../../api/useQuote';
import { useWrite } from '../../api/useWrite';
import {
  Callout,
  Menu,
  MenuRow,
  Segmented,
  Sheet,
  SheetLayer,
  useToast,
  Text,
} from '../../components';
import { useFormats, useText } from '../../i18n';
import { enrollmentText } from '../../i18n/enrollment';
import { marchText } from '../../i18n/march';
import { termText } from '../../i18n/term';
import { slotAndFee } from '../term/ChangeClassScreen';
import { EffectsSheet } from '../term/EffectsSheet';
import { MoveLines } from '../term/MoveLines';
import { outgrownIn } from './plan';
import type { PlanSheetProps } from './RaiseGradesSheet';

/** Chooses who moves and where to, and then says what that does. */
export function MoveClassSheet({
  plan,
  classes,
  firstDay,
  onClose,
}: PlanSheetProps & { classes: Class[] }) {
  const t = useText(marchText);
  const catalog = useText(enrollmentText);
  const f = useFormats();
  const [who, setWho] = useState<'outgrown' | 'everyone'>('outgrown');
  const [target, setTarget] = useState<Class>();
  const groups = { outgrown: outgrownIn(plan), everyone: plan.pupils };
  const all = groups[who].length;
  const options = classes
    .map(each => ({
      each,
      suited: groups[who].filter(
        pupil => !pupil.unpaid && pupil.suitableIds?.includes(each.id),
      ).length,
    }))
    .filter(({ suited }) => suited > 0)
    .map(option => ({
      ...option,
      fits: option.suited <= option.each.seatsLeft,
    }))
    .sort((a, b) => Number(b.fits) - Number(a.fits) || b.suited - a.suited);

  return (
    <SheetLayer>
      {target ? (
        <ConfirmMove
          move={{ id: plan.id, classId: target.id, firstDay, who }}
          title={target.title}
          onDone={onClose}
          onClose={() => setTarget(undefined)}
        />
      ) : (
        <Sheet title={t('move')} onClose={onClose}>
          {groups.outgrown.length < groups.everyone.length && (
            <Segmented
              label={t('who')}
              options={(['outgrown', 'everyone'] as const).map(value => ({
                value,
                label: t(value, { count: groups[value].length }),
              }))}
              value={who}
              onChange={setWho}
            />
          )}
          {options.length > 0 && (
            <Menu>
              {options.map(({ each, suited, fits }) => (
                <MenuRow
                  key={each.id}
                  title={each.title}
                  hint={`${slotAndFee(each, f)}\n${
                    fits
                      ? `${t('suitsCount', { suited, all })} · ${catalog('seatsLeft', { count: each.seatsLeft })}`
                      : t('tooFew', { needed: suited, left: each.seatsLeft })
                  }`}
                  onPress={fits ? () => setTarget(each) : undefined}
                />
              ))}
            </Menu>
          )}
          {!options.some(option => option.fits) && (
            <Callout tone="warning" text={t('noTarget')} />
          )}
        </Sheet>
      )}
    </SheetLayer>
  );
}

interface ConfirmProps {
  move: Input<typeof marchApi.moveEffects>;
  title: string;
  onDone(): void;
  onClose(): void;
}

function ConfirmMove({ move, title, onDone, onClose }: ConfirmProps) {
  const t = useText(marchText);
  const term = useText(termText);
  const f = useFormats();
  const toast = useToast();
  const read = useQuote(marchApi.moveEffects, move);
  const save = useWrite(marchApi.move, {
    onSuccess() {
      toast(t('movedDone'));
      onDone();
    },
  });
  return (
    <EffectsSheet
      read={read}
      title={term('moveTitle', { title })}
      message={t('moveMessage', { date: f.date(move.firstDay) })}
      confirmLabel={
        read.data
          ? t('confirmMove', { count: read.data.moves.length })
          : t('move')
      }
      action={save}
      onConfirm={shownEffects => save.run({ ...move, shownEffects })}
      onClose={onClose}
    >
      {effects => <MoveLines {...effects} />}
    </EffectsSheet>
  );
}

/** A line for each class and day that children move to. */
export const movesText = (moves: ClassPlan['moves'], f: Formats) =>
  groupsOf(moves, move => move.classTitle + move.firstDay)
    .map(
      group =>
        `${group[0].classTitle} · ${f.shortDate(group[0].firstDay)}: ${childNames(group)}`,
    )
    .join('\n');

export function UndoMovesSheet({
  plan: { id, title },
  onClose,
}: PlanSheetProps) {
  const t = useText(marchText);
  const f = useFormats();
  const toast = useToast();
  const undo = useWrite(marchApi.undoMoves, {
    onSuccess() {
      toast(t('movesUndone'));
      onClose();
    },
  });
  return (
    <EffectsSheet
      read={useQuote(marchApi.undoMovesEffects, { id })}
      title={t('undoMoves')}
      message={t('undoMessage', { title })}
      confirmLabel={t('undoMoves')}
      action={undo}
      onConfirm={shownEffects => undo.run({ id, shownEffects })}
      onClose={onClose}
    >
      {({ moves }) => <Text bold>{movesText(moves, f)}</Text>}
    </EffectsSheet>
  );
}
