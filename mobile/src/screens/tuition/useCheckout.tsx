import { serverApi } from '@hoopbell/domain';
import { useRuntime } from '../../api/runtime';
import { useRead } from '../../api/useRead';
import { useAction } from '../../api/useWrite';

/** Whether both the app and the server have a card provider. If the server cannot be asked, it is left to refuse. */
export function useTakesCards() {
  const { data, error } = useRead(serverApi.capabilities, {});
  return Boolean(useRuntime().ports.CardCheckout && (data?.cards ?? error));
}

/** The card sheet. It opens only online, so that nobody types a card in vain. */
export function useCheckout(
  amount: number,
  onToken: (cardToken: string) => void,
) {
  const { assertOnline, ports } = useRuntime();
  const opening = useAction<void, void>(assertOnline);
  return {
    open: opening.run,
    pending: opening.pending,
    error: opening.error,
    sheet: ports.CardCheckout && opening.succeeded && (
      <ports.CardCheckout
        amount={amount}
        onCancel={opening.reset}
        onToken={cardToken => {
          opening.reset();
          onToken(cardToken);
        }}
      />
    ),
  };
}
