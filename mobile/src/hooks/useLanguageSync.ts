import { securityApi } from '@hoopbell/domain';
import { useEffect } from 'react';
import { useRuntime } from '../api/runtime';
import { useAppSelector } from '../store';
import { accountUpdated, languageSaved } from '../store/session';

/**
 * Saves a language that was chosen while signed in, for pushes, texts and e-mail.
 * The phone's own language is never saved, since the phone may be someone else's.
 */
export function useLanguageSync() {
  const { call, store, reread } = useRuntime();
  const language = useAppSelector(state => state.session.languageToSave);
  const live = useAppSelector(
    ({ connection }) => connection.live && !connection.offline,
  );

  useEffect(() => {
    if (!live || !language) return;
    call(securityApi.setLanguage, { language })
      .then(parent => {
        store.dispatch(accountUpdated(parent));
        store.dispatch(languageSaved(language));
      })
      .then(reread)
      // Tried again at the next connection.
      .catch(() => undefined);
  }, [call, store, reread, language, live]);
}
