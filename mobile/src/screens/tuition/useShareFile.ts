import type { Input, tuitionApi } from '@hoopbell/domain';
import { useRuntime } from '../../api/runtime';
import { useAction } from '../../api/useWrite';
import { useToast } from '../../components';
import { useText } from '../../i18n';
import { commonText } from '../../i18n/common';

type FileEndpoint = (typeof tuitionApi)['receiptPdf' | 'paymentStatusCsv'];

/** Fetches a file that the server makes, and hands it to the share sheet. */
export function useShareFile<E extends FileEndpoint>(endpoint: E) {
  const t = useText(commonText);
  const toast = useToast();
  const { call, ports } = useRuntime();
  return useAction((input: Input<E>) => call(endpoint, input), {
    onSuccess: file =>
      ports.sharing
        .shareFile(file)
        .catch(() => toast(t('cannotShare'), 'failure')),
    onError: error => toast(error.message, 'failure'),
  });
}
