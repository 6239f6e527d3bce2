import { runsApi } from '@hoopbell/domain';
import { nanoid } from '@reduxjs/toolkit';
import { useEffect } from 'react';
import type { ApiError } from '../../api/ApiError';
import { useRuntime } from '../../api/runtime';
import { useToast } from '../../components';
import { useAdminBranchId } from '../../hooks/useAccount';
import { useFormats, useText } from '../../i18n';
import { commonText } from '../../i18n/common';
import { sessionsText } from '../../i18n/sessions';
import { useAppSelector } from '../../store';
import { listShared, sharedListLogged } from '../../store/session';

/** Hands a day's list to the share sheet, as text that reads well in a messenger. */
export function useShareList(date: string) {
  const t = useText(sessionsText);
  const common = useText(commonText);
  const f = useFormats();
  const toast = useToast();
  const id = useAdminBranchId();
  const { ports, store } = useRuntime();
  return (blocks: string[][]) =>
    ports.sharing
      .shareText(
        [
          `${t('shuttleList')} · ${f.day(date)}`,
          ...blocks.map(lines => lines.join('\n')),
        ].join('\n\n'),
      )
      .then(
        () => store.dispatch(listShared({ id, date, key: nanoid() })),
        () => toast(common('cannotShare'), 'failure'),
      );
}

/** A list holds families' numbers and can be shared with no signal, so the audit log is told once there is one. */
export function useSharedListsLogged() {
  const { call, store } = useRuntime();
  const shared = useAppSelector(({ connection, session }) =>
    connection.live && !connection.offline
      ? session.sharedLists?.[0]
      : undefined,
  );

  useEffect(() => {
    if (!shared) return;
    const { key, ...list } = shared;
    const logged = () => store.dispatch(sharedListLogged(key));
    call(runsApi.listShared, list, { idempotencyKey: key }).then(
      logged,
      (error: ApiError) => error.inDoubt || logged(),
    );
  }, [call, store, shared]);
}
