import { type InvoiceEntry, tuitionApi } from '@hoopbell/domain';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useRead } from '../../api/useRead';
import type { Action } from '../../api/useWrite';

/** A payment whose answer was lost ends on its receipt too, once it turns out to have been made. */
export function useReceiptOnceKnown(
  invoice: InvoiceEntry | undefined,
  pay: Pick<Action<unknown, unknown>, 'pending' | 'succeeded' | 'error'>,
) {
  const navigation = useNavigation();
  const [inDoubt, setInDoubt] = useState<string>();
  if (!inDoubt && invoice && (invoice.checking || pay.error?.inDoubt))
    setInDoubt(invoice.id);
  const paymentId = useRead(
    tuitionApi.invoice,
    inDoubt ? { id: inDoubt } : null,
  ).data?.paymentId;

  useEffect(() => {
    if (paymentId && !pay.pending && !pay.succeeded && navigation.isFocused())
      navigation.dispatch(
        StackActions.replace('Receipt', { paymentId, justPaid: true }),
      );
  });
}
