import { careApi } from '@hoopbell/domain';
import { useEffect } from 'react';
import { useRead } from '../../api/useRead';
import { Callout, Skeleton } from '../../components';
import { useText } from '../../i18n';
import { careText } from '../../i18n/care';
import { useAppDispatch, useAppSelector } from '../../store';
import { careNoteOpenedOffline } from '../../store/session';
import { useCareNote } from './CareNotes';
import { CareNoteView } from './CareNoteView';

/** For staff: a child's whole note. The kept copy shows at once, and asking for the note logs the look. */
export function CareNoteCard({ childId }: { childId: string }) {
  const t = useText(careText);
  const dispatch = useAppDispatch();
  const offline = useAppSelector(state => state.connection.offline);
  const kept = useCareNote(childId);
  const blank = kept?.revision === 0;
  const { data, error } = useRead(careApi.note, blank ? null : { id: childId });
  const note = data && data.revision >= (kept?.revision ?? 0) ? data : kept;

  const unlogged = offline && Boolean(note?.revision);
  useEffect(() => {
    if (unlogged) dispatch(careNoteOpenedOffline(childId));
  }, [dispatch, childId, unlogged]);

  if (note) return <CareNoteView note={note} />;
  return error ? (
    <Callout tone="warning" text={t('notLoaded')} />
  ) : (
    <Skeleton heights={[48]} />
  );
}
