import { staffApi } from '@hoopbell/domain';
import { useWrite } from '../api/useWrite';
import { useToast } from '../components';
import { useText } from '../i18n';
import { staffText } from '../i18n/staff';
import { useAppDispatch } from '../store';
import { accountUpdated } from '../store/session';

/** Switches the branch being worked at, which starts the screens afresh. */
export function useWorkplaceSwitch(onFailure?: () => void) {
  const t = useText(staffText);
  const toast = useToast();
  const dispatch = useAppDispatch();
  return useWrite(staffApi.workAt, {
    onSuccess(account, { branchId }) {
      dispatch(accountUpdated(account));
      const here = account.workplaces.find(({ id }) => id === branchId);
      toast(t('switched', { name: here?.name ?? '' }));
    },
    onError({ message }) {
      onFailure?.();
      toast(message, 'failure');
    },
  });
}
