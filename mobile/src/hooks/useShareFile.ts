import type { Endpoint, Input, sharedFileSchema } from '@hoopbell/domain';
import type { z } from 'zod';
import { useRuntime } from '../api/runtime';
import { useAction } from '../api/useWrite';
import { useToast } from '../components';
import { useText } from '../i18n';
import { commonText } from '../i18n/common';

type FileEndpoint = Endpoint<z.ZodType, typeof sharedFileSchema>;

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
