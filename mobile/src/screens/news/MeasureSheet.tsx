import { type ChatMessage, excerptOf, newsApi } from '@hoopbell/domain';
import { useWrite } from '../../api/useWrite';
import { ConfirmSheet, useToast } from '../../components';
import { useText } from '../../i18n';
import { newsText } from '../../i18n/news';
import { Quote } from './Quote';

interface Props {
  measure: 'block' | 'remove';
  message: ChatMessage;
  onClose(): void;
}

/** Confirms removing a message, or blocking its author. */
export function MeasureSheet({ measure, message, onClose }: Props) {
  const t = useText(newsText);
  const toast = useToast();
  const { id, authorName: name } = message;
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
      onConfirm={() => action.run({ id })}
      onClose={onClose}
    >
      {measure === 'remove' && (
        <Quote message={{ ...message, body: excerptOf(message.body) }} />
      )}
    </ConfirmSheet>
  );
}
