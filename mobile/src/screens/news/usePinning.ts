import type { ClientEvent } from '@hoopbell/domain';
import { useAction } from '../../api/useWrite';
import { useToast } from '../../components';
import { useText } from '../../i18n';
import { newsText } from '../../i18n/news';
import { useAsk } from './useAsk';

export function usePinning(onDone: () => void) {
  const t = useText(newsText);
  const toast = useToast();
  return useAction<Extract<ClientEvent, { type: 'pin' | 'unpin' }>, void>(
    useAsk(),
    {
      onSuccess(_, { type }) {
        toast(t(`${type}Done`));
        onDone();
      },
    },
  );
}
