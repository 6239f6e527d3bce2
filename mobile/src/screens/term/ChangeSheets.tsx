import {
  type AskingEntry,
  type ChangeRequest,
  changesApi,
  childNames,
  type EnrollmentEntry,
  firstDayOf,
  latestOf,
  type Leave,
  monthOf,
  monthRange,
  monthsBetween,
  sentences,
  shiftMonth,
} from '@hoopbell/domain';
import { useState } from 'react';
import { useQuote } from '../../api/useQuote';
import { useWrite } from '../../api/useWrite';
import { Callout, Chips, useToast } from '../../components';
import { useToday } from '../../hooks/useNow';
import { useFormats, useText } from '../../i18n';
import { termText } from '../../i18n/term';
import { EffectsSheet } from './EffectsSheet';
import { MoveLines } from './MoveLines';
import type { Partner } from './SwapChoice';

export interface ChangeSheetProps {
  entry: AskingEntry;
  /** A family's note, which makes this a request. Without one, a manager makes the change. */
  note?: string;
  onDone(): void;
  onClose(): void;
}

function useAcknowledged(onDone: () => void) {
  const toast = useToast();
  return (text: string) => ({
    onSuccess() {
      toast(text);
      onDone();
    },
  });
}

export function MoveSheet({
  entry,
  note,
  onDone,
  onClose,
  classTitle: title,
  partner,
  ...wish
}: ChangeSheetProps &
  NonNullable<ChangeRequest['move']> & { partner?: Partner }) {
  const t = useText(termText);
  const saying = useAcknowledged(onDone);
  const { id, childName: name } = entry;
  const terms = { ...wish, swapWith: partner?.enrollmentId };
  const swap = partner && {
    name,
    title,
    other: partner.childName,
    own: entry.classTitle,
  };
  const move = useWrite(
    changesApi.move,
    saying(swap ? t('swapped', swap) : t('movedDone', { name, title })),
  );
  const ask = useWrite(changesApi.askToMove, saying(t('sent')));
  const asks = note !== undefined;
  return (
    <EffectsSheet
      read={useQuote(changesApi.moveEffects, { id, ...terms })}
      title={swap ? t('swap') : t('moveTitle', { title })}
      message={sentences(
        swap
          ? t('swapMessage', swap)
          : t('moveMessage', { name, title: entry.classTitle }),
        asks && t('askFirst'),
      )}
      confirmLabel={
        asks ? t('send') : t(swap ? 'swap' : 'confirmMove', { name })
      }
      action={asks ? ask : move}
      onConfirm={shownEffects =>
        asks
          ? ask.run({ id, ...wish, note })
          : move.run({ id, ...terms, shownEffects })
      }
      onClose={onClose}
    >
      {effects => <MoveLines {...effects} />}
    </EffectsSheet>
  );
}

export const dayBackFrom = ({ lastMonth }: Pick<Leave, 'lastMonth'>) =>
  firstDayOf(shiftMonth(lastMonth, 1));

export function LeaveSheet({
  entry,
  note,
  onDone,
  onClose,
  ...months
}: ChangeSheetProps & Omit<Leave, 'id'>) {
  const t = useText(termText);
  const f = useFormats();
  const saying = useAcknowledged(onDone);
  const { id, childName: name, classTitle: title } = entry;
  const grant = useWrite(changesApi.grantLeave, saying(t('leaveDone')));
  const ask = useWrite(changesApi.askForLeave, saying(t('sent')));
  const asks = note !== undefined;
  return (
    <EffectsSheet
      read={useQuote(changesApi.leaveEffects, { id, ...months })}
      title={t('leaveOf', { months: monthRange(months, f) })}
      message={sentences(
        t('leaveMessage', { name, title, date: f.date(dayBackFrom(months)) }),
        asks && t('askFirst'),
      )}
      confirmLabel={t(asks ? 'send' : 'confirmLeave')}
      action={asks ? ask : grant}
      onConfirm={shownEffects =>
        asks
          ? ask.run({ id, ...months, note })
          : grant.run({ id, ...months, shownEffects })
      }
      onClose={onClose}
    />
  );
}

interface UndoProps {
  entry: EnrollmentEntry;
  onClose(): void;
}

/** Undoes the move out of this enrollment or, if there is none, the one into it. */
export function UndoMoveSheet({ entry, onClose }: UndoProps) {
  const t = useText(termText);
  const own = { enrollmentId: entry.id, classTitle: entry.classTitle };
  const [old, other] = entry.movedTo
    ? [own, entry.movedTo]
    : [entry.movedFrom ?? own, own];
  const id = old.enrollmentId;
  const undo = useWrite(
    changesApi.undoMove,
    useAcknowledged(onClose)(t('moveUndone')),
  );
  return (
    <EffectsSheet
      read={useQuote(changesApi.undoMoveEffects, { id })}
      title={t('undoMove')}
      message={t('undoMoveMessage', {
        name: entry.childName,
        title: old.classTitle,
        other: other.classTitle,
      })}
      confirmLabel={t('undoMove')}
      action={undo}
      onConfirm={shownEffects => undo.run({ id, shownEffects })}
      onClose={onClose}
    >
      {({ swappedBack }) =>
        swappedBack.length > 0 && (
          <Callout
            tone="warning"
            text={t('swappedBack', {
              name: childNames(swappedBack),
              title: other.classTitle,
            })}
          />
        )
      }
    </EffectsSheet>
  );
}

export function ComeBackSheet({
  entry,
  leave,
  onClose,
}: UndoProps & { leave: Leave }) {
  const t = useText(termText);
  const f = useFormats();
  const today = useToday();
  const soonest = latestOf(leave.firstMonth, monthOf(today));
  const [backIn, setBackIn] = useState(soonest);
  const wanted = { id: entry.id, leaveId: leave.id, backIn };
  const end = useWrite(
    changesApi.endLeave,
    useAcknowledged(onClose)(t('backDone')),
  );
  const month = f.month(backIn);
  const date = f.date(latestOf(today, firstDayOf(backIn)));
  const options = monthsBetween(soonest, leave.lastMonth).map(value => ({
    value,
    label: f.month(value),
  }));
  return (
    <EffectsSheet
      read={useQuote(changesApi.endLeaveEffects, wanted)}
      title={t('comeBack')}
      message={sentences(
        t('backMessage', { name: entry.childName, date, month }),
        entry.autopay && t('backByCard'),
      )}
      choice={
        options.length > 1 && (
          <Chips
            label={t('backIn')}
            options={options}
            value={backIn}
            onChange={setBackIn}
          />
        )
      }
      confirmLabel={t(
        backIn === leave.firstMonth ? 'callOffLeave' : 'confirmBack',
        { month },
      )}
      action={end}
      onConfirm={shownEffects => end.run({ ...wanted, shownEffects })}
      onClose={onClose}
    />
  );
}
