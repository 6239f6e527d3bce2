import { changeNoteField, type EnrollmentDetail } from '@hoopbell/domain';
import { type ReactNode, useState } from 'react';
import type { Read } from '../../api/useRead';
import {
  Button,
  Footer,
  HeroCard,
  Loaded,
  Screen,
  TextField,
} from '../../components';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useFormats, useText } from '../../i18n';
import { termText } from '../../i18n/term';
import type { ChangeSheetProps } from './ChangeSheets';
import { useTypedNote } from './useTypedNote';

interface Props {
  title: string;
  read: Read<EnrollmentDetail>;
  /** What is still to be chosen, which the button then says. */
  missing?: string;
  children(entry: EnrollmentDetail): ReactNode;
  renderSheet(props: ChangeSheetProps): ReactNode;
}

/** The screen on which a family asks for a change, or a manager makes it. */
export function ChangeFrame({
  title,
  read,
  missing,
  children,
  renderSheet,
}: Props) {
  const t = useText(termText);
  const f = useFormats();
  const note = useTypedNote(changeNoteField);
  // The sheet keeps the terms that it opened with, whatever a later read does to the choices beneath it.
  const [review, setReview] = useState<Pick<Props, 'renderSheet'>>();
  const guard = useLeaveGuard(note.value.trim() !== '');

  const blocked = missing ?? note.error;

  return (
    <Screen
      title={title}
      read={read}
      footer={
        read.data && (
          <Footer>
            <Button
              main
              label={blocked ?? t('review')}
              disabled={Boolean(blocked)}
              onPress={() => setReview({ renderSheet })}
            />
          </Footer>
        )
      }
    >
      <Loaded read={read} skeleton={[112, 44, 72, 72]}>
        {entry => (
          <>
            <HeroCard
              label={entry.childName}
              title={entry.classTitle}
              detail={`${f.longWeekday(entry.weekday)} ${entry.startTime} · ${f.won(entry.monthlyFee)}`}
            />
            {children(entry)}
            {!entry.byStaff && (
              <TextField multiline label={t('note')} {...note} />
            )}
            {review?.renderSheet({
              entry,
              note: entry.byStaff ? undefined : note.value,
              onClose: () => setReview(undefined),
              onDone() {
                setReview(undefined);
                guard.leave();
              },
            })}
          </>
        )}
      </Loaded>
      {guard.sheet}
    </Screen>
  );
}
