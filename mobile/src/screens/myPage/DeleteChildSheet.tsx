import { type Child, familiesApi, shownDeletion } from '@hoopbell/domain';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useRuntime } from '../../api/runtime';
import { useQuote } from '../../api/useQuote';
import { useWrite } from '../../api/useWrite';
import {
  Callout,
  ConfirmSheet,
  Loaded,
  Sheet,
  SheetLayer,
  useToast,
} from '../../components';
import { useText } from '../../i18n';
import { myPageText } from '../../i18n/myPage';
import { DeletionSums } from './DeletionSums';

interface Props {
  child: Child;
  onDeleted(): void;
  onClose(): void;
}

export function DeleteChildSheet({
  child: { id, name },
  onDeleted,
  onClose,
}: Props) {
  const t = useText(myPageText);
  const toast = useToast();
  const navigation = useNavigation();
  const quote = useQuote(familiesApi.childDeletion, { id });
  const { reread } = useRuntime();

  function onSuccess() {
    toast(t('childDeleted', { name }));
    onClose();
    onDeleted();
  }

  const remove = useWrite(familiesApi.deleteChild, { onSuccess });
  // An earlier try whose answer was lost, or another phone, has done it already.
  const gone = (quote.data ? remove : quote).error?.code === 'not_found';
  const onGone = useEffectEvent(() => {
    void reread();
    onSuccess();
  });
  useEffect(() => {
    if (gone) onGone();
  }, [gone]);
  const deletion = quote.data;
  const enrolled = remove.error?.code === 'child_enrolled';
  const unpaid = deletion?.seats.filter(seat => !seat.active) ?? [];
  const frame = { title: t('deleteChild', { name }), onClose };

  function openEnrollments() {
    onClose();
    navigation.navigate('Enrollments', { childId: id });
  }

  return (
    <SheetLayer>
      {deletion ? (
        <ConfirmSheet
          {...frame}
          message={t('deleteChildEffect')}
          kind={enrolled ? 'primary' : 'danger'}
          confirmLabel={t(enrolled ? 'seeEnrollments' : 'delete')}
          action={remove}
          onConfirm={
            enrolled
              ? openEnrollments
              : () => remove.run({ id, shown: shownDeletion(deletion) })
          }
        >
          {unpaid.length > 0 && (
            <Callout
              tone="neutral"
              text={t('unpaidSeatsGo', {
                classes: unpaid.map(seat => seat.classTitle).join(', '),
              })}
            />
          )}
          {/* An active enrollment must be cancelled first, and that sheet gives its sums. */}
          {unpaid.length === deletion.seats.length && (
            <DeletionSums deletion={deletion} of="Child" />
          )}
        </ConfirmSheet>
      ) : (
        <Sheet {...frame}>
          <Loaded read={quote} skeleton={[64, 48]}>
            {() => null}
          </Loaded>
        </Sheet>
      )}
    </SheetLayer>
  );
}
