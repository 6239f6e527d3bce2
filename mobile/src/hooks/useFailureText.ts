import type { ApiError } from '../api/ApiError';
import { useText } from '../i18n';
import { commonText } from '../i18n/common';
import { useAppSelector } from '../store';

/** Why a save failed. It stops saying "You are offline" once that is no longer so. */
export function useFailureText(error: ApiError | null | undefined) {
  const t = useText(commonText);
  const backOnline = useAppSelector(
    state => error?.code === 'offline' && !state.connection.offline,
  );
  return backOnline ? t('backOnline') : error?.message;
}
