import {
  daysBetween,
  type EnrollmentEntry,
  hasPlannedMove,
  isOpenOffer,
  type Leave,
  monthOf,
  monthRange,
} from '@hoopbell/domain';
import { useNavigation } from '@react-navigation/native';
import Armchair from 'lucide-react-native/icons/armchair';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Pause from 'lucide-react-native/icons/pause';
import { useState } from 'react';
import { Button, Row } from '../../components';
import { useToday } from '../../hooks/useNow';
import { useFormats, useText } from '../../i18n';
import { termText } from '../../i18n/term';
import { ChangeNote } from './ChangeNote';
import { ComeBackSheet, dayBackFrom, UndoMoveSheet } from './ChangeSheets';
import { RequestNote } from './RequestNote';

/** By then the old class has met without the child, and the way back is another change. */
const UNDO_DAYS = 7;

interface Props {
  entry: EnrollmentEntry;
  byStaff?: boolean;
}

/** An enrollment's moves, leaves and request, and the ways to make or undo them. */
export function TermChanges({ entry, byStaff = false }: Props) {
  const t = useText(termText);
  const f = useFormats();
  const today = useToday();
  const { navigate } = useNavigation();
  // Each sheet keeps the enrollment as it was on opening, which its own success changes.
  const [undoing, setUndoing] = useState<{
    entry: EnrollmentEntry;
    leave?: Leave;
  }>();
  const close = () => setUndoing(undefined);
  const { id: enrollmentId, movedFrom, movedTo, request } = entry;
  const undoMove = {
    label: t('undoMove'),
    onPress: () => setUndoing({ entry }),
  };
  const active = entry.status === 'active';
  const justMoved =
    movedFrom &&
    active &&
    !movedTo &&
    daysBetween(movedFrom.firstDay, today) < UNDO_DAYS;
  const leaves = active
    ? entry.leaves.filter(leave => leave.lastMonth >= monthOf(today))
    : [];

  return (
    <>
      {!byStaff && isOpenOffer(entry) && (
        <ChangeNote
          icon={Armchair}
          tone="success"
          title={t('offered')}
          hint={t('offeredHint')}
        />
      )}
      {movedTo && (movedTo.planned || !active) && (
        <ChangeNote
          icon={ArrowRightLeft}
          tone={movedTo.planned ? 'info' : 'neutral'}
          title={t(movedTo.firstDay > today ? 'movesTo' : 'movedTo', {
            title: movedTo.classTitle,
            date: f.date(movedTo.firstDay),
          })}
          action={movedTo.planned && undoMove}
        />
      )}
      {justMoved && (
        <ChangeNote
          icon={ArrowRightLeft}
          title={t('movedFrom', { title: movedFrom.classTitle })}
          hint={
            movedFrom.autopay &&
            t('autopayFollows', { title: movedFrom.classTitle })
          }
          action={(byStaff || movedFrom.planned) && undoMove}
        />
      )}
      {leaves.map(leave => (
        <ChangeNote
          key={leave.id}
          icon={Pause}
          title={t('leaveOf', { months: monthRange(leave, f) })}
          hint={
            leave.lastMonth !== entry.endMonth &&
            t('backOn', { date: f.date(dayBackFrom(leave)) })
          }
          action={{
            label: t('comeBack'),
            onPress: () => setUndoing({ entry, leave }),
          }}
        />
      ))}
      <RequestNote entry={entry} byStaff={byStaff} />
      {active && request?.declineReason !== null && (
        <Row align="stretch">
          {!hasPlannedMove(entry) && (
            <Button
              small
              kind="secondary"
              flex={1}
              label={t('changeClass')}
              onPress={() => navigate('ChangeClass', { enrollmentId })}
            />
          )}
          <Button
            small
            kind="secondary"
            flex={1}
            label={t('takeLeave')}
            onPress={() => navigate('Leave', { enrollmentId })}
          />
        </Row>
      )}
      {undoing &&
        (undoing.leave ? (
          <ComeBackSheet
            entry={undoing.entry}
            leave={undoing.leave}
            onClose={close}
          />
        ) : (
          <UndoMoveSheet entry={undoing.entry} onClose={close} />
        ))}
    </>
  );
}
