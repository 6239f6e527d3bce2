import type { Input, Output, tuitionApi } from '@hoopbell/domain';
import { useState } from 'react';
import { useRuntime } from '../../api/runtime';
import { useAction, useWrite } from '../../api/useWrite';
import { useToast } from '../../components';
import { useText } from '../../i18n';
import { correctionsText } from '../../i18n/corrections';

type Api = typeof tuitionApi;

/** Asks the server what undoing a record would do, for a sheet to show, and asks again if that has changed. */
export function useUndo<
  P extends Api['undoPreview' | 'undoAdjustmentPreview'],
  U extends Api['undoPayment' | 'undoAdjustment'],
>(previewEndpoint: P, undoEndpoint: U, record: Input<P>) {
  const t = useText(correctionsText);
  const toast = useToast();
  const { call } = useRuntime();
  const [shown, setShown] = useState<Output<P>>();
  const close = () => setShown(undefined);
  const preview = useAction<void, Output<P>>(
    () => call(previewEndpoint, record),
    { onSuccess: answer => setShown(answer) },
  );
  const undo = useWrite(undoEndpoint, {
    onSuccess() {
      toast(t('undone'));
      close();
    },
    onError: error => error.code === 'invoice_changed' && preview.run(),
  });

  function open() {
    undo.reset();
    preview.run();
  }
  return { shown, preview, undo, open, close };
}
