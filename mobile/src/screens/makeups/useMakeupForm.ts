import { makeupsApi } from '@hoopbell/domain';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useWhileInView } from '../../api/inView';
import { useRuntime } from '../../api/runtime';
import { pagedQuery } from '../../api/useRead';
import { useWriteForm } from '../../api/useWriteForm';
import type { MakeupsRoutes } from './routes';

/** An absence with its pending request, and the slots of every page read so far. */
function useSlots(absence: MakeupsRoutes['MakeupRequest']) {
  const { call } = useRuntime();
  return useInfiniteQuery({
    ...useWhileInView(pagedQuery(call, makeupsApi.slots, absence)),
    select: ({ pages }) =>
      pages[0] && { ...pages[0], items: pages.flatMap(page => page.items) },
  });
}

/** The slots for an absence, and the form that requests one or moves its pending request. */
export function useMakeupForm(
  absence: MakeupsRoutes['MakeupRequest'],
  onSent: () => void,
) {
  const { ports } = useRuntime();
  const slots = useSlots(absence);
  const request = slots.data?.request;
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
  const [sentSlotId, setSentSlotId] = useState<string>();
  const savedNote = request?.note ?? '';

  useEffect(() => {
    if (!form.getValues('note')) form.setValue('note', savedNote);
  }, [form, savedNote]);

  return {
    ...sending,
    submit() {
      setSentSlotId(slotId);
      return sending.submit();
    },
    /** A refusal is about the slot that was sent, and goes when another is picked. */
    error: slotId === sentSlotId ? sending.error : null,
    slots,
    /** Undefined again if the chosen slot stops being offered. */
    slot: slots.data?.items.find(({ id }) => id === slotId),
    chooseSlot: (id: string) => form.setValue('targetSessionId', id),
    noteEdited: note !== savedNote,
  };
}
