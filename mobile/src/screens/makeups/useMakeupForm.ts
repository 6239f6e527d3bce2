import { makeupsApi } from '@hoopbell/domain';
import { useEffect } from 'react';
import { useRuntime } from '../../api/runtime';
import { useRead } from '../../api/useRead';
import { useWriteForm } from '../../api/useWriteForm';
import type { MakeupsRoutes } from './routes';

/** The slots for an absence, and the form that requests one or moves its pending request. */
export function useMakeupForm(
  absence: MakeupsRoutes['MakeupRequest'],
  onSent: () => void,
) {
  const { ports } = useRuntime();
  const offer = useRead(makeupsApi.slots, absence);
  const request = offer.data?.request;
  const { form, ...sending } = useWriteForm(
    request ? makeupsApi.changeSlot : makeupsApi.request,
    { ...absence, targetSessionId: '', note: '' },
    () => {
      onSent();
      // The parent is now waiting for an answer, which is a good moment to ask.
      void ports.push?.requestPermission();
    },
  );
  const [slotId, note] = form.watch(['targetSessionId', 'note']);
  const savedNote = request?.note ?? '';

  useEffect(() => {
    if (!form.getValues('note')) form.setValue('note', savedNote);
  }, [form, savedNote]);

  return {
    ...sending,
    offer,
    /** Undefined again if the chosen slot stops being offered. */
    slot: offer.data?.items.find(({ id }) => id === slotId),
    chooseSlot: (id: string) => form.setValue('targetSessionId', id),
    noteEdited: note !== savedNote,
  };
}
