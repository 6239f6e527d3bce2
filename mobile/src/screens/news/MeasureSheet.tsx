import { type ChatMessage, newsApi } from '@hoopbell/domain';
import { useWrite } from '../../api/useWrite';
import { ConfirmSheet, useToast } from '../../components';
import { useText } from '../../i18n';
import { newsText } from '../../i18n/news';

export type Measure = 'block' | 'mute' | 'remove';

interface Props {
  measure: Measure;
  message: ChatMessage;
  onClose(): void;
}

/** Confirms a measure against a message or its author. */
export function MeasureSheet({ measure, message, onClose }: Props) {
  const t = useText(newsText);
  const toast = useToast();
  const { id, branchId, authorId, authorName: name } = message;
  const action = useWrite(newsApi[measure], {
    onSuccess() {
      toast(t(`${measure}Done`, { name }));
      onClose();
    },
  });
  return (
    <ConfirmSheet
      title={t(`${measure}Title`, { name })}
      message={t(`${measure}Warning`)}
      confirmLabel={t(measure)}
      action={action}
      onConfirm={() =>
        action.run(
          measure === 'mute' ? { id: branchId, memberId: authorId } : { id },
        )
      }
      onClose={onClose}
    />
  );
}
