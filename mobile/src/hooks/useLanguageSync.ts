import { securityApi } from '@hoopbell/domain';
import { useEffect } from 'react';
import { useRuntime } from '../api/runtime';
import { useLanguage } from '../i18n';
import { useAppSelector } from '../store';
import { accountUpdated } from '../store/session';

/** Keeps pushes, texts and e-mail in the language that the app is read in. */
export function useLanguageSync() {
  const { call, store, reread } = useRuntime();
  const language = useLanguage();
  const live = useAppSelector(state => state.connection.live);

  useEffect(() => {
    if (!live || store.getState().session.parent?.language === language) return;
    call(securityApi.setLanguage, { language })
      .then(parent => store.dispatch(accountUpdated(parent)))
      .then(reread)
      // Tried again at the next connection.
      .catch(() => undefined);
  }, [call, store, reread, language, live]);
}
