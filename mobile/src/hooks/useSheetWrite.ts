import type { Endpoint } from '@hoopbell/domain';
import { useWrite } from '../api/useWrite';
import { useToast } from '../components';

/** A sheet's save, which is acknowledged and closes it. */
export function useSheetWrite<E extends Endpoint>(
  endpoint: E,
  acknowledgement: string,
  onClose: () => void,
) {
  const toast = useToast();
  return useWrite(endpoint, {
    onSuccess() {
      toast(acknowledgement);
      onClose();
    },
  });
}
