import { MEGABYTE, problemText, SHEET_LIMITS } from '@hoopbell/domain';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useRuntime } from '../api/runtime';
import { useToast } from '../components';
import { useLanguage, useText } from '../i18n';
import { commonText } from '../i18n/common';
import type { PickedFile } from '../ports/files';
import type { Dropped } from '../ports/laptop';
import { useLaptop } from './useLaptop';

const MAX_BYTES = SHEET_LIMITS.megabytes * MEGABYTE;

/**
 * Gives a function that opens the file picker, and on a laptop takes a file that is
 * dropped on the screen too. A file that cannot be sent is refused in a toast.
 */
export function usePickSpreadsheet(onPicked: (file: PickedFile) => void) {
  const t = useText(commonText);
  const { ports } = useRuntime();
  const laptop = useLaptop();
  const inFront = useIsFocused();
  const language = useLanguage();
  const toast = useToast();
  const take = (picking: Dropped) =>
    picking.then(
      file => {
        if (file === 'too_large')
          toast(problemText('file_too_large', language), 'failure');
        else if (file === 'several') toast(t('oneFile'), 'failure');
        else if (file) onPicked(file);
      },
      () => toast(problemText('file_not_opened', language), 'failure'),
    );

  const dropped = useEffectEvent(take);
  useEffect(
    () =>
      inFront
        ? laptop?.watchDrops(MAX_BYTES, file => dropped(file))
        : undefined,
    [laptop, inFront],
  );

  return () => take(ports.pickSpreadsheet(MAX_BYTES));
}
