import type { Action } from '../../api/useWrite';
import { Button, ErrorCallout, Footer } from '../../components';
import { useText } from '../../i18n';
import { tuitionText } from '../../i18n/tuition';
import { useCheckout } from './useCheckout';

interface Props {
  amount: number;
  pay: Pick<Action<unknown, unknown>, 'pending' | 'error'>;
  onToken(cardToken: string): void;
  /** Present where auto-pay can be set up. */
  onAutopay?(): void;
}

/** By the time the buttons are back, "still checking" is no longer true. */
export const failureOf = ({ error }: Props['pay']) =>
  error?.code === 'payment_checking' ? null : error;

/** Pay once, or set up auto-pay. */
export function CardFooter({ amount, pay, onToken, onAutopay }: Props) {
  const t = useText(tuitionText);
  const checkout = useCheckout(amount, onToken);
  return (
    <Footer>
      <ErrorCallout error={checkout.error ?? failureOf(pay)} />
      {onAutopay && !pay.pending && (
        <Button
          kind="secondary"
          label={t('setUpAutopay')}
          onPress={onAutopay}
        />
      )}
      <Button
        main
        label={t('payOnce')}
        busy={checkout.pending || pay.pending}
        onPress={checkout.open}
      />
      {checkout.sheet}
    </Footer>
  );
}
